import type { Weekday } from '@rollbook/core/time/days';
import { getLocales } from 'expo-localization';

// expo-localization gives no weekday in browsers, and not every browser has this method.
type Locale = Intl.Locale & { getWeekInfo?(): { firstDay: Weekday } };

export function firstWeekday(): Weekday | undefined {
  const locale: Locale = new Intl.Locale(getLocales()[0].languageTag);
  return locale.getWeekInfo?.().firstDay;
}
