import { isWeekday, readDate, readMonth } from './cells/dates';
import { textOf } from './cells/words';
import type { Cell } from './sheet';

const DAY_OF_MONTH = /^(?:(\p{L}+)[\s.,]*)?(0?[1-9]|[12]\d|3[01])(?:\.|st|nd|rd|th|er|º)?(?:\s+(\p{L}+)\.?)?$/u;

/** The day in `2`, `2nd` or `Mon 2`. */
function dayNumberIn(text: string): number | null {
  const [, before, day, after] = DAY_OF_MONTH.exec(text) ?? [];
  return day && [before, after].every((word) => !word || isWeekday(word)) ? Number(day) : null;
}

export const isDayNumber = (text: string): boolean => dayNumberIn(text) !== null;
export const isGridTitle = (text: string): boolean => !!(readDate(text) ?? readMonth(text));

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
  const next = textsOf(headerRow);
  const below = next[0] ? [] : next;
  let month = monthWithin(sheetName ?? '');
  let year: string | undefined;
  // "Mar 3" is a Tuesday only among other weekdays.
  const hasWeekdays = header.some((title) => /^\p{L}/u.test(title) && isDayNumber(title) && !readDate(title));
  const isDay = (text: string): boolean => isDayNumber(text) && (hasWeekdays || !readDate(text));

  return Array.from({ length: Math.max(header.length, below.length) }, (_, column) => {
    const title = header[column] ?? '';
    const over = above.map((row) => row[column] ?? '');
    const around = [title, over[0] ?? '', below[column] ?? ''];
    month = [isDay(title) ? '' : title, ...over].map(monthWithin).find(Boolean) ?? month;
    year = over.find((text) => /^20\d\d$/.test(text)) ?? year;

    const day = around.find(isDay);
    const isPart = !title || isWeekday(title) || isDay(title) || !!readMonth(title);
    if (isPart && day && month) {
      const written = readMonth(month);
      return `${dayNumberIn(day)} ${/^\d/.test(month) && written ? monthText(written) : month}`;
    }
    if (year && readMonth(title)?.year === null) return `${title} ${year}`;
    return (column > 0 && isPart && !readMonth(title) && around.find(readDate)) || title;
  });
}

/** By name, so that a day can stand before it without a doubt about their order. */
function monthText({ year, month }: { year: number | null; month: number }): string {
  return `${'JanFebMarAprMayJunJulAugSepOctNovDec'.slice(month * 3 - 3, month * 3)} ${year}`;
}
