import type { Weekday } from '@rollbook/core/time/days';
import { getCalendars } from 'expo-localization';

export function firstWeekday(): Weekday | undefined {
  // Phones count from Sunday, and the club from Monday.
  const fromSunday = getCalendars()[0].firstWeekday;
  return fromSunday ? fromSunday - 1 || 7 : undefined;
}
