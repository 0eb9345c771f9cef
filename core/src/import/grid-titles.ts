import { isWeekday, readDate, readMonth } from './cells/dates';
import { textOf } from './cells/words';
import type { Cell } from './sheet';

export const isDayNumber = (text: string): boolean => /^(?:0?[1-9]|[12]\d|3[01])\.?$/.test(text);
export const isGridTitle = (text: string): boolean => !!(readDate(text) ?? readMonth(text));

/** A month within other words, as in "Attendance September 2026". */
function monthWithin(text: string): string | null {
  const words = text.split(/\s+/);
  return [text, words.slice(-3).join(' '), words.slice(-2).join(' '), words.at(-1) ?? ''].find(readMonth) ?? null;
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

  return Array.from({ length: Math.max(header.length, below.length) }, (_, column) => {
    const title = header[column] ?? '';
    const over = above.map((row) => row[column] ?? '');
    const around = [title, over[0] ?? '', below[column] ?? ''];
    month = [title, ...over].map(monthWithin).find(Boolean) ?? month;
    year = over.find((text) => /^20\d\d$/.test(text)) ?? year;

    const day = around.find(isDayNumber);
    const isPart = !title || isWeekday(title) || isDayNumber(title) || !!readMonth(title);
    if (isPart && day && month) {
      const written = readMonth(month);
      return `${Number.parseInt(day, 10)} ${/^\d/.test(month) && written ? monthText(written) : month}`;
    }
    if (year && readMonth(title)?.year === null) return `${title} ${year}`;
    return (column > 0 && isPart && !readMonth(title) && around.find(readDate)) || title;
  });
}

/** By name, so that a day can stand before it without a doubt about their order. */
function monthText({ year, month }: { year: number | null; month: number }): string {
  return `${'JanFebMarAprMayJunJulAugSepOctNovDec'.slice(month * 3 - 3, month * 3)} ${year}`;
}
