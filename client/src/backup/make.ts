import { columnsIn, EXTENSION, MIME_TYPE, REPEATING_COLUMNS, type Section } from '@rollbook/core/backup/format';
import { BackupWriter } from '@rollbook/core/backup/write';
import type { ExportedFile } from '@rollbook/core/export/formats';
import { columnsOf } from '@rollbook/core/tables/columns';
import { linksFrom, TABLE_NAMES, type TableName } from '@rollbook/core/tables/tables';
import { ALL_TIME } from '@rollbook/core/time/days';
import { listInstructors } from '../club/instructors';
import { exportName } from '../export/file-name';
import type { Reader } from '../store/reader';
import { type BackupMark, markNow } from './last-backup';
import { hasParent } from './parents';

const ROWS_AT_ONCE = 4000;

export interface Backup extends ExportedFile {
  /** For `noteBackup`, once the file has been handed over. */
  mark: BackupMark;
}

interface Source {
  section: Section;
  /** Selects its rows, each with the `position` that orders them. */
  sql: string;
  firstPosition: number | string;
}

function rowsOf(table: TableName): Source {
  const isUnsent = `EXISTS (SELECT 1 FROM pending WHERE tableName = '${table}' AND pending.id = ${table}.id)`;
  // Untouched occurrences are derived anew. A row can be ahead of its parent only in the middle of a sync.
  const conditions = [`(updatedAt IS NOT NULL OR ${isUnsent})`, ...linksFrom(table).map(hasParent)];
  const sql = `SELECT rowid AS position, *, ${isUnsent} AS isUnsent FROM ${table} WHERE ${conditions.join(' AND ')}`;
  return { section: { table }, sql, firstPosition: 0 };
}

/** Without these, a series would bring its deleted occurrences back. */
const DELETED_SESSIONS: Source = {
  section: { table: 'sessions', deleted: true },
  sql: `SELECT id AS position, id FROM graves
        WHERE tableName = 'sessions' AND NOT EXISTS (SELECT 1 FROM sessions WHERE sessions.id = graves.id)`,
  firstPosition: '',
};

const SOURCES = [...TABLE_NAMES.map(rowsOf), DELETED_SESSIONS];

function cellOf(table: TableName, name: string): string {
  if (name === 'updatedAt') return 'iif(isUnsent, NULL, updatedAt)';
  // A student's mark has a derived id, which would be half of the compressed file.
  if (table === 'attendance' && name === 'id') return 'iif(studentId IS NULL, id, NULL)';
  if (REPEATING_COLUMNS.includes(name)) return `iif(${name} = ${name}Above, json_object(), ${name})`;
  const kind = columnsOf(table).find((column) => column.name === name)?.kind;
  if (kind === 'flag') return `json(CASE "${name}" WHEN 1 THEN 'true' WHEN 0 THEN 'false' END)`;
  return kind === 'json' ? `json("${name}")` : `"${name}"`;
}

interface Batch {
  lines: string;
  count: number;
  last: number | string;
}

/** SQLite writes the lines, since making an object of each row was nearly half of the work. */
async function* batchesOf(db: Reader, { section, sql, firstPosition }: Source): AsyncGenerator<Batch> {
  const cells = columnsIn(section).map((name) => cellOf(section.table, name));
  const above = columnsIn(section)
    .filter((name) => REPEATING_COLUMNS.includes(name))
    .map((name) => `lag(${name}) OVER (ORDER BY position) AS ${name}Above`);
  for (let after = firstPosition; ; ) {
    const [batch] = await db.query<Batch>(
      `SELECT group_concat(json_array(${cells}), char(10) ORDER BY position) AS lines,
         count(*) AS count, max(position) AS last
       FROM (SELECT ${['*', ...above]}
         FROM (SELECT * FROM (${sql}) WHERE position > ? ORDER BY position LIMIT ${ROWS_AT_ONCE}))`,
      [after],
    );
    if (!batch?.count) return;
    after = batch.last;
    yield batch;
  }
}

/** The whole club, unsent entries included. It is one read, so no sync or tap lands between two tables. */
export async function makeBackup(db: Reader, subject: string, onProgress: (fraction: number) => void): Promise<Backup> {
  const mark = await markNow(db);
  const counts = SOURCES.map(({ sql }) => `(SELECT count(*) FROM (${sql}))`);
  const total = Number(await db.value(`SELECT ${counts.join(' + ')}`));
  const maker = (await listInstructors(db)).find(({ userId }) => userId === db.context.userId);
  const { name } = await db.club();
  const writer = new BackupWriter({ name, madeAt: mark.madeAt, madeBy: maker?.displayName ?? null, rows: total });
  let done = 0;
  for (const source of SOURCES) {
    writer.startSection(source.section);
    for await (const { lines, count } of batchesOf(db, source)) {
      writer.add(lines);
      done += count;
      onProgress(done / total);
    }
  }
  const fileName = `${await exportName(db, subject, ALL_TIME)}.${EXTENSION}`;
  return { name: fileName, mimeType: MIME_TYPE, bytes: writer.finish(), mark };
}
