import { Temporal } from 'temporal-polyfill';
import type { WallClock } from './days';

/** What the club's clock shows at a moment (milliseconds since 1970). */
export const wallClockAt = (moment: number, timeZone: string): WallClock =>
  Temporal.Instant.fromEpochMilliseconds(moment)
    .toZonedDateTimeISO(timeZone)
    .toPlainDateTime()
    .toString({ smallestUnit: 'minute' });

export function isTimeZone(name: string): boolean {
  // Temporal also takes offsets and whole date-times, which are not zones.
  if (!/^[A-Za-z][\w+\-/]*$/.test(name)) return false;
  try {
    wallClockAt(0, name);
    return true;
  } catch {
    return false;
  }
}
