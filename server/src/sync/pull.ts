import type { StampedRow } from '@rollbook/core/sync/stamps';
import { PACKED_TABLES, PULL_PAGE_ROWS, type PullAnswer, type TableChanges } from '@rollbook/core/sync/wire';
import { fromColumns } from '@rollbook/core/tables/columns';
import { TABLE_NAMES, type TableName } from '@rollbook/core/tables/tables';
import type { Knex } from 'knex';
import { nextStamp, requireKnownHistory, requireSyncingMember } from './access';
import { asJsonLists, columnNames } from './club-rows';
import type { Author } from './club-write';
import type { SyncQuery } from './requests';

export async function pull(db: Knex, author: Author, query: SyncQuery, signInId: string): Promise<PullAnswer> {
  const { clubId, now } = author;
  const cursor = query.lastPulledAt ?? 0;
  // The counter is read first. A row written after this has a greater value, and is left for the next pull.
  const log = await requireSyncingMember(db, author, signInId);
  await requireKnownHistory(db, clubId, log, cursor, query.history);
  const packUpTo = query.packUpTo && query.packUpTo > cursor ? query.packUpTo : undefined;
  const timestamp = Math.min(log.counter, cursor + PULL_PAGE_ROWS, packUpTo ?? Infinity);
  const inPage: InPage = (table) =>
    db(table)
      .where({ clubId })
      .whereBetween('counter', [cursor + 1, timestamp]);
  const page =
    timestamp > cursor
      ? await readPage(inPage, packUpTo ? PACKED_TABLES : [])
      : { changes: noChanges(), deletionStamps: {} };
  return {
    ...page,
    ...(packUpTo && { packed: await packPage(db, inPage) }),
    timestamp,
    hasMore: timestamp < log.counter,
    latest: log.counter,
    history: log.history,
    stamp: nextStamp(log, now),
  };
}

type AllChanges = Record<TableName, TableChanges<StampedRow>>;

function noChanges(): AllChanges {
  const changes: Partial<AllChanges> = {};
  for (const table of TABLE_NAMES) changes[table] = { created: [], updated: [], deleted: [] };
  return changes as AllChanges;
}

type InPage = (table: string) => Knex.QueryBuilder;

async function packPage(db: Knex, inPage: InPage): Promise<PullAnswer['packed']> {
  const packed: PullAnswer['packed'] = {};
  for (const table of PACKED_TABLES) {
    const columns = columnNames(table);
    const { rows } = await inPage(table).first({ rows: asJsonLists(db, columns) });
    packed[table] = { columns, rows };
  }
  return packed;
}

async function readPage(
  inPage: InPage,
  leftOut: readonly TableName[],
): Promise<Pick<PullAnswer, 'changes' | 'deletionStamps'>> {
  const changes = noChanges();
  for (const table of TABLE_NAMES.filter((name) => !leftOut.includes(name))) {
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
