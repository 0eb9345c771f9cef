import { sumOf } from '../lists';

/**
 * How a column's cells are stored. `text` is what users typed, a `code` is written by Rollbook (a time, an id),
 * and a `number` has a point before its decimals.
 */
export type CellKind = 'text' | 'code' | 'day' | 'number';
export type Cell = string | null;

export interface Heading {
  title: string;
  kind: CellKind;
  /** In characters. */
  width: number;
}

/** Takes rows a batch at a time, so that only the file itself is ever held whole. */
export interface SheetWriter {
  add(rows: readonly (readonly Cell[])[]): void;
  finish(): Uint8Array;
}

export function joinBytes(pieces: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(sumOf(pieces, ({ length }) => length));
  let offset = 0;
  for (const piece of pieces) {
    whole.set(piece, offset);
    offset += piece.length;
  }
  return whole;
}
