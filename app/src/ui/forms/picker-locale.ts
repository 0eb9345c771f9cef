import { en, registerTranslation } from 'react-native-paper-dates';
import { useFormat } from '../../i18n/use-format';

/** The pickers look their words up by exact locale, so the device's is given the app's language. */
export function usePickerLocale(): string {
  const { locale } = useFormat();
  registerTranslation(locale, en);
  return locale;
}
