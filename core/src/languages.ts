/** Each language, named in itself. Its words are in the folder of the same tag under app/src/i18n. */
export const LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  'pt-BR': 'Português (Brasil)',
};

export type Language = keyof typeof LANGUAGE_NAMES;
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** "de" of "de-CH". */
export const baseOf = (tag: string): string => tag.replace(/[-_].*/, '').toLowerCase();

/** The first of the wanted languages that Rollbook speaks, whatever its region, or else English. */
export const matchLanguage = (wanted: readonly string[]): Language =>
  wanted.flatMap((tag) => LANGUAGES.filter((language) => baseOf(language) === baseOf(tag)))[0] ?? 'en';

/** Bare English writes dates the American way, which few countries share. */
const ABROAD: Partial<Record<Language, string>> = { en: 'en-GB' };

/** The locale for dates and numbers: the language as the device's region writes it, where that region has a way. */
export function localeOf(language: Language, deviceTags: readonly string[]): string {
  const base = baseOf(language);
  const tag = deviceTags.find((each) => baseOf(each) === base) ?? deviceTags[0];
  const region = tag?.match(/-([A-Z]{2}|\d{3})\b/)?.[1];
  if (!region) return language;
  const regional = `${base}-${region}`;
  const isKnown = new Intl.DateTimeFormat(regional).resolvedOptions().locale.startsWith(regional);
  return isKnown ? regional : (ABROAD[language] ?? language);
}
