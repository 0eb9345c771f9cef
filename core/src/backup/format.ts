import { type InferType, object } from 'yup';
import { memberships } from '../tables/club';
import { integer, LENGTHS, moment, text } from '../tables/fields';
import { fieldsOf } from '../tables/rows';
import type { TableName } from '../tables/tables';

// A backup is gzipped JSON lines: the header, then each section's heading with its rows after it.
// docs/file-formats.md describes it for other programs.

export const FORMAT = 'rollbook-club';
/** A new table or field needs no new version, since sections name their columns. A changed meaning does. */
export const VERSION = 1;
export const EXTENSION = 'rollbook';
/** Under a type that they know, browsers and share sheets would change the extension. */
export const MIME_TYPE = 'application/octet-stream';

export const MOST_FILE_MEGABYTES = 100;
export const MOST_UNPACKED_BYTES = 500_000_000;
/** Several times the longest row that the tables allow. */
export const LONGEST_LINE = 250_000;

export const header = object({
  name: text(LENGTHS.name),
  madeAt: moment(),
  madeBy: memberships.fields.displayName,
  /** In all sections together. */
  rows: integer(1, MOST_UNPACKED_BYTES),
});
export type Header = InferType<typeof header>;

export interface Section {
  table: TableName;
  /** Its rows are only the ids of what was deleted. */
  deleted?: boolean;
}

/** `updatedAt` is kept because it decides between two series that start on one day. */
export const columnsIn = ({ table, deleted }: Section): string[] =>
  deleted ? ['id'] : ['id', ...fieldsOf(table), 'updatedAt'];

/** In these columns `{}` stands for the value in the row above. Phones compress slowly, so less text is less waiting. */
export const REPEATING_COLUMNS = ['sessionId', 'markedBy', 'recordedBy'];
