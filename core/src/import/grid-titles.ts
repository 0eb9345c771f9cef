import { DAY_IN_ENTRY, isWeekday, readDate, readMonth } from './cells/dates';
import { textOf } from './cells/words';
import type { Cell } from './sheet';
import { meaningOf } from './titles';

const DAY_OF_MONTH = /^(?:(\p{L}+)[\s.,]*)?(0?[1-9]|[12]\d|3[01])(?:\.|st|nd|rd|th|er|º)?(?:\s+(\p{L}+)\.?)?$/u;

/** The day in `2`, `2nd` or `Mon 2`. */
function dayNumberIn(text: string): number | null {
  const [, before, day, after] = DAY_OF_MONTH.exec(text) ?? [];
  return day && [before, after].every((word) => !word || isWeekday(word)) ? Number(day) : null;
}

export const isDayNumber = (text: string): boolean => dayNumberIn(text) !== null;
export const isGridTitle = (text: string): boolean => !!(readDate(text) ?? readMonth(text));

const LONGEST_TITLE = 80;
const OF_MONEY: unknown[] = ['amount', 'fee', 'paid'];
const WEEK_OF = /^(?:w\/?c|week(?: of)?|semana(?: del?)?|woche(?: vom)?|semaine(?: du)?)$/i;

/** Parts "14/09 No-Gi" or "Cuota enero" into its day or month, which is empty if it has none, and a class's name. */
export function splitGridTitle(title: string): { when: string; name: string } {
  if (isGridTitle(title)) return { when: title, name: '' };
  if (title.length > LONGEST_TITLE) return { when: '', name: '' };
  const [day] = DAY_IN_ENTRY.exec(title) ?? [];
  if (day && readDate(day)) {
    const name = title.replace(day, ' ').replace(/^[\s(),:–-]+|[\s(),:–-]+$/g, '');
    return { when: day, name: WEEK_OF.test(name) || isWeekday(name) ? '' : name };
  }
  const words = title.split(/\s+/);
  const parts = words.flatMap((_, at) => [words.slice(0, at).join(' '), words.slice(at).join(' ')]);
  const month = parts.find((part) => readMonth(part) && OF_MONEY.includes(meaningOf(title.replace(part, '')))) ?? '';
  return { when: month, name: '' };
}

/** A month within other words, as in "Attendance September 2026". */
function monthWithin(text: string): string | null {
  const words = text.split(/\s+/);
  const withYear = /\p{L}+\.?(?: del?)?[\s/-]+20\d\d\b/u.exec(text)?.[0] ?? '';
  const endings = [3, 2, 1].map((count) => words.slice(-count).join(' '));
  return [text, withYear, ...endings].find(readMonth) ?? null;
}

const WITHIN_REACH = 3;

/**
 * The titles of a header row. A grid may spread a date over the rows around it, with the month in one cell above its
 * days, or the year above its months. Such titles are put together.
 */
export function titlesAt(rows: readonly Cell[][], headerRow: number, sheetName: string | null): string[] {
  const textsOf = (index: number): string[] => (rows[index] ?? []).map(textOf);
  const header = textsOf(headerRow - 1);
  const above = Array.from({ length: WITHIN_REACH }, (_, up) => textsOf(headerRow - 2 - up));
  // A row such as each day's instructor may stand between the dates and the header.
  const dateRow = above.find((row) => row.filter(readDate).length > 1);
  const next = textsOf(headerRow);
  const below = next[0] ? [] : next;
  let month = monthWithin(sheetName ?? '');
  let year: string | undefined;
  let ownMonth = '';
  // "Mar 3" is a Tuesday only among other weekdays.
  const hasWeekdays = header.some((title) => /^\p{L}/u.test(title) && isDayNumber(title) && !readDate(title));
  const isDay = (text: string): boolean => isDayNumber(text) && (hasWeekdays || !readDate(text));

  return Array.from({ length: Math.max(header.length, below.length) }, (_, column) => {
    const title = header[column] ?? '';
    const over = above.map((row) => row[column] ?? '');
    const around = [title, over[0] ?? '', below[column] ?? ''];
    month = [isDay(title) ? '' : title, ...over].map(monthWithin).find(Boolean) ?? month;
    if (over[0]) ownMonth = column > 0 && readMonth(over[0]) ? over[0] : '';
    year = over.find((text) => /^20\d\d$/.test(text)) ?? year;

    const day = around.find(isDay);
    const isPart = !title || isWeekday(title) || isDay(title) || !!readMonth(title);
    if (isPart && day && month) {
      const written = readMonth(month);
      return `${dayNumberIn(day)} ${/^\d/.test(month) && written ? monthText(written) : month}`;
    }
    // Each month has the same columns, such as a date and an amount.
    if (ownMonth && title && header.indexOf(title) !== header.lastIndexOf(title) && meaningOf(title))
      return `${title} ${ownMonth}`;
    if (year && readMonth(title)?.year === null) return `${title} ${year}`;
    const dates = [...around, textOf(dateRow?.[column])];
    return (column > 0 && isPart && !readMonth(title) && dates.find(readDate)) || title;
  });
}

/** By name, so that a day can stand before it without a doubt about their order. */
function monthText({ year, month }: { year: number | null; month: number }): string {
  return `${'JanFebMarAprMayJunJulAugSepOctNovDec'.slice(month * 3 - 3, month * 3)} ${year}`;
}
