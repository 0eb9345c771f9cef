import { isFilled, keyOf, textOf } from './cells/words';
import { isGridTitle, titlesAt } from './grid-titles';
import { type Field, type Layout, NAME_FIELDS } from './layout';
import type { Sheet } from './sheet';
import { meaningOf } from './titles';

/**
 * A table may go on below under a header of its own: the same titles again, those in another order, or a grid's next
 * dates. Gives the layout that starts at a row, and null for a row that is no header.
 */
export function blockFinder({ name, rows }: Sheet, layout: Layout): (row: number) => Layout | null {
  const { kind, headerRow, columns } = layout;
  const header = (rows[headerRow - 1] ?? []).map(textOf);
  const keys = new Set(header.map(keyOf));
  const nameAt = columns.findIndex(({ field }) => field && NAME_FIELDS.includes(field));
  const dated = kind === 'attendanceGrid' ? 'gridDay' : kind === 'paymentsGrid' ? 'gridMonth' : null;
  // What a header has where the names are. A grid's names stay put, and its row of totals may start with a title too.
  const starts = new Set((dated ? [header[nameAt] ?? ''] : header.filter(Boolean)).map((title) => title.toLowerCase()));

  function fieldUnder(title: string, at: number): Field | null {
    const isSame = (column?: { title: string }): boolean => keyOf(column?.title ?? '') === keyOf(title);
    const meaning = meaningOf(title);
    const known = isSame(columns[at]) ? columns[at] : title ? columns.find(isSame) : undefined;
    if (known) return known.field;
    if (isGridTitle(title)) return dated;
    return (meaning && columns.find((column) => meaningOf(column.title) === meaning)?.field) ?? null;
  }

  return (row) => {
    const cells = rows[row - 1] ?? [];
    if (headerRow === 0 || !starts.has(textOf(cells[Math.max(0, nameAt)]).toLowerCase())) return null;
    const texts = cells.filter(isFilled).map(textOf);
    const titles = titlesAt(rows, row, name);
    const isHeader = dated
      ? (textOf(cells[nameAt]) ? titles : texts).some(isGridTitle)
      : texts.filter((text) => keys.has(keyOf(text)) || meaningOf(text)).length * 2 > Math.max(texts.length, 1) ||
        (texts.length === 1 && header.filter(Boolean).length === 1);
    if (!isHeader) return null;
    return { kind, headerRow: row, columns: titles.map((title, at) => ({ title, field: fieldUnder(title, at) })) };
  };
}
