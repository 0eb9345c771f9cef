import { isTime, type Time } from '../../time/days';
import { remembering } from './words';

const MINUTES_PER_DAY = 1440;
const CLOCK = /^(\d{1,2})(?:\s?[:.h]?\s?(\d{2})(?::\d{2}(?:[.,]\d+)?)?)?\s*(?:([ap])\.?\s?m?\.?|h|hs|hrs|uhr)?$/;

export const twoDigits = (number: number): string => String(number).padStart(2, '0');

function readClock(text: string): Time | null {
  const [, hours, minutes = '00', half] = CLOCK.exec(text) ?? [];
  if (!hours || (half && Number(hours) > 12)) return null;
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  const time = `${twoDigits(hour)}:${minutes}`;
  return isTime(time) ? time : null;
}

/** A spreadsheet keeps a time as a part of a day. */
export function timeOfFraction(fraction: number): Time {
  const minutes = Math.min(Math.round(fraction * MINUTES_PER_DAY), MINUTES_PER_DAY - 1);
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

/** Reads `18:00`, `6 pm`, `18h30` or `6:00 - 7:30 PM`. */
export const readTimes = remembering((written): { start: Time; end: Time | null } | null => {
  if (/^0[.,]\d{3,}$|^0[.,](5|75)$/.test(written)) {
    return { start: timeOfFraction(Number(written.replace(',', '.'))), end: null };
  }
  const text = written
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^\d{4}-\d\d-\d\dt/, '');
  const [from = '', to] = text.split(/[-–]|\s(?:to|bis|a|à|às)\s/).map((part) => part.trim());
  const start = readClock(from);
  const end = to ? readClock(to) : null;
  if (!start || (to && !end)) return null;
  // "6:00 - 7:30 PM" says its half of the day once.
  const afternoon = to?.includes('p') ? readClock(`${from}pm`) : null;
  return { start: afternoon && end && afternoon < end ? afternoon : start, end };
});
