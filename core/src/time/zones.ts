import type { WallClock } from './days';

// Temporal's polyfills learn a zone's offset from `formatToParts`, which Hermes on iOS lacks or mislabels.
// So the club's clock is read from the digits of plain `format`.

const DAY = 86_400_000;
const DIGITS = { year: 'numeric', month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' } as const;

const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  const found = formatters.get(key) ?? new Intl.DateTimeFormat('en-US', { ...DIGITS, hourCycle: 'h23', timeZone });
  formatters.set(key, found);
  return found;
}

const asUtc = (clock: WallClock): number => Date.parse(`${clock}Z`);

/** What the club's clock shows at a moment (milliseconds since 1970). */
export function wallClockAt(moment: number, timeZone: string): WallClock {
  const [month, day, year, hour, minute] = (formatterFor(timeZone).format(moment).match(/\d+/g) ?? []).map(Number);
  // Some engines count the hours from 1 to 24, whatever they are asked.
  return new Date(Date.UTC(Number(year), Number(month) - 1, day, Number(hour) % 24, minute)).toISOString().slice(0, 16);
}

/** When the club's clock shows a time: the first of two that it repeats, and an hour on for one that it skips. */
export function momentOf(clock: WallClock, timeZone: string): number {
  const shown = asUtc(clock);
  const byOffsetAt = (moment: number): number => shown - (asUtc(wallClockAt(moment, timeZone)) - moment);
  const beforeChange = byOffsetAt(shown - DAY);
  if (wallClockAt(beforeChange, timeZone) === clock) return beforeChange;
  const afterChange = byOffsetAt(shown + DAY);
  return wallClockAt(afterChange, timeZone) === clock ? afterChange : beforeChange;
}

export function isTimeZone(name: string): boolean {
  // Some engines also take offsets and abbreviations such as "PST", which another device would refuse.
  if (!/^(UTC|GMT|[A-Za-z][\w+\-/]{3,})$/.test(name)) return false;
  try {
    formatterFor(name);
    return true;
  } catch {
    return false;
  }
}
