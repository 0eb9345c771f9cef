import { baseOf } from '@rollbook/core/languages';
import * as pickers from 'react-native-paper-dates';
import { useFormat } from '../../i18n/use-format';

/** The library exports its words under each language's tag. */
const WORDS = pickers as unknown as Record<string, typeof pickers.en | undefined>;

/** The pickers look their words up by exact locale, so the app's is given those of its language. */
export function usePickerLocale(): string {
  const { locale } = useFormat();
  pickers.registerTranslation(locale, WORDS[baseOf(locale)] ?? pickers.en);
  return locale;
}
