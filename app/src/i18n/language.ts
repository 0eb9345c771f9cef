import { type Language, localeOf, matchLanguage } from '@rollbook/core/languages';
import { deviceLanguages } from '../platform/device-languages';
import { declareLanguage } from '../platform/page-language';
import { ports } from '../platform/ports';
import { createFormat } from './format';
import { i18n } from './i18n';
import { loadWords } from './load-words';
import { currentFormat } from './use-format';

const CHOSEN = 'language';

export const currentLanguage = (): Language => matchLanguage([i18n.language]);

async function speak(language: Language): Promise<void> {
  const words = await loadWords(language);
  // i18next writes the numbers within a sentence by its own language, so it is given the whole locale.
  const locale = localeOf(language, deviceLanguages());
  for (const [namespace, texts] of Object.entries(words))
    i18n.addResourceBundle(locale, namespace, texts, false, false, { skipCopy: true });
  await i18n.changeLanguage(locale);
  currentFormat.set(createFormat(locale, i18n.t));
  declareLanguage(language);
}

/** The chosen language, or else the device's. It never fails: the app must start, if need be in English. */
export async function restoreLanguage(): Promise<void> {
  const chosen = await ports.settings.get(CHOSEN).catch(() => null);
  await speak(matchLanguage(chosen ? [chosen] : deviceLanguages())).catch(() => speak('en'));
}

/** Choosing the device's own language goes back to following the device. */
export async function chooseLanguage(language: Language): Promise<void> {
  if (language === matchLanguage(deviceLanguages())) await ports.settings.remove(CHOSEN);
  else await ports.settings.set(CHOSEN, language);
  await speak(language);
}
