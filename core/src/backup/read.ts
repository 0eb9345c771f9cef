import { check, RuleError, withLimit } from '../problems';
import { isId } from '../tables/fields';
import { parseRow } from '../tables/rows';
import type { WriteContext } from '../tables/table';
import { type AnyRow, isTableName } from '../tables/tables';
import {
  columnsIn,
  FORMAT,
  type Header,
  header,
  MOST_FILE_MEGABYTES,
  REPEATING_COLUMNS,
  type Section,
  VERSION,
} from './format';
import { linesIn } from './lines';

const ROWS_AT_ONCE = 4000;
const CHARACTERS_AT_ONCE = 2_000_000;
const GZIP_MARK = [0x1f, 0x8b];

export type BackupRow = AnyRow & { updatedAt?: number | null };
export interface Batch extends Section {
  rows: BackupRow[];
}
type Heading = Section & { columns: string[]; above?: Record<string, unknown> };

/** To be asked before the file is loaded. */
export function requireBackupSize(bytes: number): void {
  if (bytes > MOST_FILE_MEGABYTES * 1e6) throw new RuleError(withLimit('backupTooLarge', MOST_FILE_MEGABYTES));
}

function parseLine(line: string): Record<string, unknown> | unknown[] | null {
  try {
    const value = JSON.parse(line);
    return typeof value === 'object' ? value : null;
  } catch {
    return null;
  }
}

export function readHeader(file: Uint8Array): Header {
  if (!GZIP_MARK.every((byte, index) => file[index] === byte)) throw new RuleError('notABackup');
  const [line = ''] = linesIn(file);
  const { format, version, ...rest } = { ...parseLine(line) } as Record<string, unknown>;
  if (format !== FORMAT) throw new RuleError('notABackup');
  if (typeof version === 'number' && version > VERSION) {
    // Damage can raise the number too, which the checksum at the end shows.
    for (const _ of linesIn(file));
    throw new RuleError('backupTooNew');
  }
  if (version !== VERSION || !header.isValidSync(rest, { strict: true })) throw new RuleError('backupDamaged');
  return check(header, rest);
}

function headingOf({ table, deleted, columns }: Record<string, unknown>): Heading {
  if (typeof table !== 'string' || !Array.isArray(columns)) throw new RuleError('backupDamaged');
  // Leaving out what this version does not know would lose it silently.
  if (!isTableName(table)) throw new RuleError('backupTooNew');
  const section = { table, deleted: deleted === true };
  const known = columnsIn(section);
  if (!columns.every((column) => known.includes(column))) throw new RuleError('backupTooNew');
  return { ...section, columns };
}

const isAsAbove = (cell: unknown): boolean => typeof cell === 'object' && JSON.stringify(cell) === '{}';

/** Only an id that follows from its row may be left out. */
function refuseMissingId(): never {
  throw new RuleError('backupDamaged');
}

/** Null if it breaks a rule of its table. */
function rowOf(heading: Heading, cells: unknown[], context: WriteContext): BackupRow | null {
  const { table, deleted, columns, above } = heading;
  if (cells.length !== columns.length) return null;
  const given: Record<string, unknown> = {};
  for (const [index, column] of columns.entries()) given[column] = cells[index];
  for (const column of REPEATING_COLUMNS) if (above && isAsAbove(given[column])) given[column] = above[column];
  heading.above = given;
  if (deleted) return isId(given.id) ? { id: given.id } : null;
  const updatedAt = (given.updatedAt ?? null) as number | null;
  if (updatedAt !== null && !(Number.isSafeInteger(updatedAt) && updatedAt > 0)) return null;
  try {
    return Object.assign(parseRow(table, given, context, refuseMissingId), { updatedAt });
  } catch (error) {
    if (error instanceof RuleError) return null;
    throw error;
  }
}

/** The file's rows, each checked. A fault may show only at the end, so nothing may be kept before then. */
export function* readBatches(file: Uint8Array, context: WriteContext): Generator<Batch> {
  let rowsLeft = readHeader(file).rows;
  let heading: Heading | undefined;
  let rows: BackupRow[] = [];
  let characters = 0;
  let lineNumber = 1;
  function* flush(): Generator<Batch> {
    if (heading && rows.length > 0) yield { table: heading.table, deleted: heading.deleted, rows };
    [rows, characters] = [[], 0];
  }

  const lines = linesIn(file);
  const sectionsSeen = new Set<string>();
  lines.next();
  try {
    for (let line = lines.next(); !line.done; line = lines.next()) {
      lineNumber++;
      const value = parseLine(line.value);
      if (value && !Array.isArray(value)) {
        yield* flush();
        heading = headingOf(value);
        const name = `${heading.table} ${heading.deleted}`;
        if (sectionsSeen.has(name)) throw new RuleError('backupDamaged');
        sectionsSeen.add(name);
        continue;
      }
      const row = value && heading && rowOf(heading, value, context);
      if (!row) throw new RuleError(withLimit('backupBadRow', lineNumber));
      if (--rowsLeft < 0) throw new RuleError('backupDamaged');
      rows.push(row);
      characters += line.value.length;
      if (rows.length >= ROWS_AT_ONCE || characters >= CHARACTERS_AT_ONCE) yield* flush();
    }
  } catch (error) {
    // Damage often shows first as a senseless line. If that is the cause, the checksum at the end says so instead.
    while (!lines.next().done);
    throw error;
  }
  if (rowsLeft > 0) throw new RuleError('backupCutShort');
  yield* flush();
}
