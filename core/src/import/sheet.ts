/**
 * A cell as its file holds it. A workbook's numbers stay numbers, so that no decimal mark is guessed for them, and
 * its dates are written `2027-03-15` or `2027-03-15T18:00`. An empty cell is `''`.
 */
export type Cell = string | number;

/** One table of a user's file. Empty rows are kept, so that `rows[0]` is the spreadsheet's row 1. */
export interface Sheet {
  /** The tab's name in a workbook. */
  name: string | null;
  rows: Cell[][];
}

const SHARED_TEXTS = 20_000;

/** A long file repeats few names and dates. The result gives the same copy of each, so that the others can be let go. */
export function sharingTexts(): <Value extends Cell>(cell: Value) => Value {
  const known = new Map<Cell, Cell>();
  return (cell) => {
    const same = known.get(cell) as typeof cell | undefined;
    if (same !== undefined) return same;
    if (known.size >= SHARED_TEXTS) known.clear();
    // A part cut from a text keeps all of that text in memory, and a copy does not.
    const copy = typeof cell === 'string' ? JSON.parse(JSON.stringify(cell)) : cell;
    known.set(copy, copy);
    return copy;
  };
}
