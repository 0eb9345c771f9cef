import { foldText } from '../../students/names';
import { addDays, type Time } from '../../time/days';
import type { DateOrder } from '../reading';
import { readTimes, timeOfFraction } from './times';
import { remembering, vocabulary } from './words';

/** A year is as written: null, two digits or four. */
export interface WrittenMonth {
  year: number | null;
  month: number;
}

export interface WrittenDate {
  year: number | null;
  /** The day and the month, in the order written. */
  numbers: [number, number];
  /** Null where the text alone does not say which is which. */
  order: DateOrder | null;
  isDotted?: boolean;
  time?: Time | null;
  /** How far its clock is ahead of UTC, where it says so. */
  minutesAhead?: number;
}

const monthNamed = vocabulary<string>({
  1: 'january, jan, janeiro, enero, ene, januar, janner, janvier, janv',
  2: 'february, feb, fevereiro, fev, febrero, februar, fevrier, fevr',
  3: 'march, mar, marco, marzo, marz, maerz, mrz, mars',
  4: 'april, apr, abril, abr, avril, avr',
  5: 'may, maio, mai, mayo',
  6: 'june, jun, junho, junio, juni, juin',
  7: 'july, jul, julho, julio, juli, juillet, juil',
  8: 'august, aug, agosto, ago, aout',
  9: 'september, sep, sept, setembro, set, septiembre, setiembre, septembre',
  10: 'october, oct, outubro, out, octubre, oktober, okt, octobre',
  11: 'november, nov, novembro, noviembre, novembre',
  12: 'december, dec, dezembro, dez, diciembre, dic, dezember, decembre',
});

const wordInDate = vocabulary({
  weekday: `monday, tuesday, wednesday, thursday, friday, saturday, sunday, mon, tue, tues, wed, thu, thur, thurs, fri,
    sat, sun, m, t, w, f, tu, we, th, su, segunda, terca, quarta, quinta, sexta, sabado, domingo, feira, seg, ter, qua,
    qui, sex, sab, dom, lunes, martes, miercoles, jueves, viernes, lun, mar, mie, jue, vie, montag, dienstag, mittwoch,
    donnerstag, freitag, samstag, sonntag, mo, di, mi, do, fr, sa, so, lundi, mardi, mercredi, jeudi, vendredi, samedi,
    dimanche, mer, jeu, ven, sam, dim`,
  filler: 'st, nd, rd, er, o, of, the, at, de, del, den, le, um, as, a, las',
});

export const isWeekday = (text: string): boolean => wordInDate(text) === 'weekday';

const LONGEST_DATE = 60;
const SPREADSHEET_DAY_ZERO = '1899-12-30';
/** Apple's contacts write this year for a birthday that has none. */
const NO_YEAR = 1604;
const TIME_AT_END =
  /(?:\dt|[\s,])(\d{1,2}(?:[:h]\d{2}(?::\d{2}(?:[.,]\d+)?)?\s*(?:[ap]\.?\s?m\.?|uhr|h)?|\s?[ap]m|h))\s*(?:z|utc|gmt)?\s?(?:[+-]\d\d(?::?\d\d)?)?$/;

/** The numbers of a text and the month it names, or null if it has other words too. */
function partsOf(text: string): { numbers: string[]; month: number | null } | null {
  const numbers = text.match(/\d+/g) ?? [];
  const words = foldText(text).match(/[^\d\s.,/()–°年月日]+/g) ?? [];
  if (words.some((word) => !monthNamed(word) && !wordInDate(word))) return null;
  // "mar" is also a Tuesday.
  const isTuesday = words[0] === 'mar' && words.length === 1 && /^mar\W+\d+[/.]\d/.test(text);
  const month = isTuesday ? undefined : words.map(monthNamed).findLast(Boolean);
  return { numbers, month: month ? Number(month) : null };
}

const isShort = (number = ''): boolean => number.length === 1 || number.length === 2;
const isYear = (number = ''): boolean => number.length === 2 || number.length === 4;

function readDay(text: string): WrittenDate | null {
  const parts = partsOf(text.replace(/^(\d{4}|--)(\d\d)(\d\d)$/, '$1-$2-$3'));
  if (!parts) return null;
  const { month, numbers } = parts;
  const isYearFirst = numbers[0]?.length === 4;
  const [first, second, year] = isYearFirst ? [...numbers.slice(1), numbers[0]] : numbers;
  const written = month ? second : year;
  if (numbers.length > (month ? 2 : 3) || !isShort(first) || (written && !isYear(written))) return null;
  const known = written && Number(written) !== NO_YEAR ? Number(written) : null;
  if (month) return { year: known, numbers: [Number(first), month], order: 'dayFirst' };
  if (!isShort(second)) return null;
  return {
    year: known,
    numbers: [Number(first), Number(second)],
    order: isYearFirst || text.startsWith('--') ? 'monthFirst' : null,
    isDotted: /\d\.\s?\d/.test(text),
  };
}

/** A date cell that has lost its format shows the days since 1900. */
function readSerial(text: string): WrittenDate | null {
  const days = Number(text.replace(',', '.'));
  const date = readDay(addDays(SPREADSHEET_DAY_ZERO, Math.floor(days)));
  return date && { ...date, time: days % 1 ? timeOfFraction(days % 1) : null };
}

/** Without a T or seconds, the end of `18:00-19:30` is no offset. */
function minutesAheadIn(text: string): number | undefined {
  const [, zone, sign, hours = 0, minutes = 0] = /(z|utc|gmt)?\s?(?:([+-])(\d\d):?(\d\d)?)?$/.exec(text) ?? [];
  if (!zone && !(sign && /\dt\d|:\d\d:\d\d/.test(text))) return undefined;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

export const readDate = remembering((written): WrittenDate | null => {
  if (written.length > LONGEST_DATE) return null;
  if (/^[1-6]\d{4}(?:[.,]\d+)?$/.test(written)) return readSerial(written);
  const text = written.normalize('NFKC').toLowerCase();
  const clock = TIME_AT_END.exec(text);
  if (!clock) return readDay(text);
  const date = readDay(text.slice(0, clock.index + 1));
  const time = readTimes(clock[1]?.trim() ?? '')?.start;
  if (!date || !time) return null;
  // Programs write midnight where they have no time.
  return time === '00:00'
    ? { ...date, time: null }
    : { ...date, time, minutesAhead: minutesAheadIn(text.slice(clock.index)) };
});

/** Reads `2026-01`, `01/2026`, `Jan-26` or `Januar`. */
export const readMonth = remembering((text): WrittenMonth | null => {
  const parts = text.length > LONGEST_DATE ? null : partsOf(text.toLowerCase());
  if (!parts) return null;
  const { month, numbers } = parts;
  const [first, second] = numbers;
  if (month) {
    const isMonthAlone = !first || (numbers.length === 1 && isYear(first) && !/^\d\d\D/.test(text));
    return isMonthAlone ? { year: first ? Number(first) : null, month } : null;
  }
  const [number, year] = first?.length === 4 ? [second, first] : [first, second];
  const isMonth = numbers.length === 2 && year?.length === 4 && Number(number) >= 1 && Number(number) <= 12;
  return isMonth ? { year: Number(year), month: Number(number) } : null;
});

/** A day among amounts, as `05/01/2026`, `05/01`, `5.1.` or `5-Jan`. Without its last dot, `5.10` is an amount. */
export const DAY_IN_ENTRY =
  /\b(?:\d{4}-\d\d-\d\d|\d\d?(?:([./-])\d\d?\1(?:\d{4}|\d\d)?|\/\d\d?)(?!\d)|\d\d?-\p{L}{3,}(?:-\d+)?)/u;

/** The order that a date's own numbers leave, as in 14/9. */
export function orderShownBy({ numbers: [first, second] }: WrittenDate): DateOrder | null {
  if (first > 12 && first <= 31 && second <= 12) return 'dayFirst';
  return second > 12 && second <= 31 && first <= 12 ? 'monthFirst' : null;
}
