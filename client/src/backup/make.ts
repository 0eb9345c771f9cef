import { EXTENSION, MIME_TYPE, type Section } from '@rollbook/core/backup/format';
import { BackupWriter } from '@rollbook/core/backup/write';
import type { ExportedFile } from '@rollbook/core/export/formats';
import { fromColumns } from '@rollbook/core/tables/columns';
import { type AnyRow, linksFrom, TABLE_NAMES, type TableName } from '@rollbook/core/tables/tables';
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

async function* batchesOf(db: Reader, { section, sql, firstPosition }: Source): AsyncGenerator<AnyRow[]> {
  for (let after = firstPosition; ; ) {
    const rows = await db.query<AnyRow & { position: number | string }>(
      `SELECT * FROM (${sql}) WHERE position > ? ORDER BY position LIMIT ${ROWS_AT_ONCE}`,
      [after],
    );
    const last = rows.at(-1);
    if (!last) return;
    after = last.position;
    yield rows.map((row) => fromColumns(section.table, row.isUnsent ? { ...row, updatedAt: null } : row));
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
    for await (const rows of batchesOf(db, source)) {
      writer.add(rows);
      done += rows.length;
      onProgress(done / total);
    }
  }
  const fileName = `${await exportName(db, subject, ALL_TIME)}.${EXTENSION}`;
  return { name: fileName, mimeType: MIME_TYPE, bytes: writer.finish(), mark };
}
