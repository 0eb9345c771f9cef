import { HEAD_START_TABLES } from '@rollbook/core/sync/head-start';
import type { StampedRow } from '@rollbook/core/sync/stamps';
import { PACKED_TABLES, PULL_PAGE_ROWS, type PullAnswer, type TableChanges } from '@rollbook/core/sync/wire';
import { type ColumnValue, fromColumns } from '@rollbook/core/tables/columns';
import { TABLE_NAMES, type TableName } from '@rollbook/core/tables/tables';
import type { Knex } from 'knex';
import { nextStamp, requireKnownHistory, requireSyncingMember } from './access';
import { tablesChangedSince } from './changed-tables';
import { asJsonLists, columnNames } from './club-rows';
import type { Author } from './club-write';
import { headStartPage, type Unread } from './head-start';
import type { SyncQuery } from './requests';

export async function pull(db: Knex, author: Author, query: SyncQuery, signInId: string): Promise<PullAnswer> {
  const { clubId, now } = author;
  const cursor = query.lastPulledAt ?? 0;
  // The counter is read first. A row written after this has a greater value, and is left for the next pull.
  const log = await requireSyncingMember(db, author, signInId);
  await requireKnownHistory(db, clubId, log, cursor, query.history);
  // A club that fits one page comes whole as soon as its head start would.
  const page =
    query.headStartAt && log.counter > PULL_PAGE_ROWS
      ? await readHeadStart(db, clubId, query.headStartAt, { cursor, latest: log.counter })
      : await readNext(db, clubId, query.packUpTo, { cursor, latest: log.counter });
  return {
    ...page,
    hasMore: page.timestamp < log.counter,
    latest: log.counter,
    history: log.history,
    stamp: nextStamp(log, now),
  };
}

type Rows = Omit<PullAnswer, 'hasMore' | 'latest' | 'history' | 'stamp'>;

async function readNext(db: Knex, clubId: string, packUpTo = 0, { cursor, latest }: Unread): Promise<Rows> {
  const isPacked = packUpTo > cursor;
  const timestamp = Math.min(latest, cursor + PULL_PAGE_ROWS, isPacked ? packUpTo : Infinity);
  const inPage: InPage = (table) =>
    db(table)
      .where({ clubId })
      .whereBetween('counter', [cursor + 1, timestamp]);
  if (!isPacked && timestamp === cursor) return { changes: noChanges(), deletionStamps: {}, timestamp };
  const changed = await tablesChangedSince(db, clubId, cursor);
  if (!isPacked) return { ...(await readPage(inPage, changed)), timestamp };
  const unpacked = changed.filter((table) => !PACKED_TABLES.some((packed) => packed === table));
  return { ...(await readPage(inPage, unpacked)), packed: await packPage(db, inPage), timestamp };
}

async function readHeadStart(db: Knex, clubId: string, moment: number, unread: Unread): Promise<Rows> {
  const { upTo, rowsOf } = await headStartPage(db, clubId, moment, unread);
  return { ...(await readPage(rowsOf, HEAD_START_TABLES)), timestamp: upTo, isHeadStart: true };
}

type AllChanges = Record<TableName, TableChanges<StampedRow>>;

function noChanges(): AllChanges {
  const changes: Partial<AllChanges> = {};
  for (const table of TABLE_NAMES) changes[table] = { created: [], updated: [], deleted: [] };
  return changes as AllChanges;
}

type InPage = (table: string) => Knex.QueryBuilder;

/** Columns that have few different values in a page. Sending each once spares a third of its text. */
const SHARED_COLUMNS: Record<(typeof PACKED_TABLES)[number], string[]> = {
  promotions: ['byUserId', 'updatedBy'],
  sessions: ['status', 'kind', 'updatedBy'],
  attendance: ['isVisitor', 'markedBy', 'updatedBy'],
  payments: ['currency', 'recordedBy', 'updatedBy'],
};

async function packPage(db: Knex, inPage: InPage): Promise<PullAnswer['packed']> {
  const packed: PullAnswer['packed'] = {};
  for (const table of PACKED_TABLES) {
    const sharing = SHARED_COLUMNS[table];
    const columns = columnNames(table).filter((name) => !sharing.includes(name));
    const groups: Record<string, ColumnValue>[] = await inPage(table)
      .select(...sharing, { rows: asJsonLists(db, columns) })
      .groupBy(sharing);
    packed[table] = groups.map(({ rows, ...shared }) => ({ shared, columns, rows: rows as string }));
  }
  return packed;
}

async function readPage(
  inPage: InPage,
  tables: readonly TableName[],
): Promise<Pick<PullAnswer, 'changes' | 'deletionStamps'>> {
  const changes = noChanges();
  for (const table of tables) {
    const rows: Record<string, unknown>[] = await inPage(table).select(columnNames(table));
    // Every live row goes under `updated`, so that no client takes the echo of its own push for a re-creation.
    changes[table].updated = rows.map((row) => fromColumns<StampedRow>(table, row));
  }
  const deletionStamps: PullAnswer['deletionStamps'] = {};
  const deletions: { tableName: TableName; id: string; deletedAt: number }[] = await inPage('deletions').select(
    'tableName',
    'id',
    'deletedAt',
  );
  for (const { tableName, id, deletedAt } of deletions) {
    changes[tableName].deleted.push(id);
    deletionStamps[tableName] ??= {};
    deletionStamps[tableName][id] = deletedAt;
  }
  return { changes, deletionStamps };
}
