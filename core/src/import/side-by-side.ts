import { isFilled, keyOf, textOf } from './cells/words';
import { isNameTitle } from './find-header';
import type { Layout } from './layout';
import type { Cell, Sheet } from './sheet';
import { meaningOf } from './titles';

/**
 * The first column of each further table, where the same titles come again to the right. With nothing between them,
 * "Name, Phone, Name, Phone" may be a child and a parent, and stays one table.
 */
export function tableBreaksIn({ rows }: Sheet, headerRow: number): number[] {
  const titles = (rows[headerRow - 1] ?? []).map((cell) => keyOf(textOf(cell)));
  const first = titles.find(Boolean);
  const starts = titles.flatMap((title, at) => (title === first ? at : []));
  const [own = [], ...others] = starts.map((start, at) => titles.slice(start, starts[at + 1]).filter(Boolean));
  if (!own.some(isNameTitle) || others.some((other) => other.join() !== own.join())) return [];
  const breaks = starts.slice(1);
  const isPersonOnly = own.every((title) => isNameTitle(title) || meaningOf(title) === 'contact');
  return isPersonOnly && breaks.some((start) => titles[start - 1]) ? [] : breaks;
}

/** The sheet once for each table, with the cells of the others blanked, so that rows and columns keep their numbers. */
export function tablesIn(sheet: Sheet, { headerRow, tableBreaks = [] }: Omit<Layout, 'kind' | 'columns'>): Sheet[] {
  if (tableBreaks.length === 0) return [sheet];
  return [0, ...tableBreaks].map((start, table) => {
    const own = (cells: Cell[]): Cell[] => cells.slice(0, tableBreaks[table]).fill('', 0, start);
    // A title above the first table alone is the whole sheet's.
    const rows = sheet.rows.map((cells, at) => (at < headerRow && !own(cells).some(isFilled) ? cells : own(cells)));
    return { ...sheet, rows };
  });
}
