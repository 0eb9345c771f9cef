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
