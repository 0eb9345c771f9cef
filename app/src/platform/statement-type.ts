import type { SqlValue } from '@rollbook/client/ports';

/** A prepared statement. It has one cursor, so one run must end before the next begins. */
export interface Statement {
  rows<Row>(params: readonly SqlValue[]): Promise<Row[]>;
  finalize(): Promise<void>;
}
