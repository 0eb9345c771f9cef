import { RuleError } from '@rollbook/core/problems';
import type { Role } from '@rollbook/core/tables/club';
import { parseRow, pickFields } from '@rollbook/core/tables/rows';
import type { WriteContext } from '@rollbook/core/tables/table';
import { type AnyRow, type Link, linksFrom, linksTo, type TableName, tableOf } from '@rollbook/core/tables/tables';
import type { Knex } from 'knex';
import { requireMember } from './access';
import type { Deletion, StoredRow } from './club-rows';
import { type Author, ClubWrite } from './club-write';
import type { Batch } from './requests';

// The steps that a push and an offer share.

export interface Incoming {
  write: ClubWrite;
  batch: Batch;
  role: Role;
  context: WriteContext;
}

export async function receive<Answer>(
  db: Knex,
  author: Author,
  batch: Batch,
  take: (incoming: Incoming) => Promise<Answer>,
): Promise<Answer> {
  const { clubId, userId, now } = author;
  // Asked before the lock, so that a stranger cannot hold it, and again under it, so that no removal is missed.
  await requireMember(db, clubId, userId);
  return db.transaction(async (trx) => {
    const write = await ClubWrite.begin(trx, author);
    const { role } = await requireMember(trx, clubId, userId);
    const { currency } = await trx('clubs').where({ clubId }).first('currency');
    return take({ write, batch, role, context: { userId, now, currency } });
  });
}

/** The whole row that results from laying `given` over what is stored, or the reason why it is not valid. */
export function wholeRow({ context }: Incoming, table: TableName, given: AnyRow, stored?: AnyRow): AnyRow | RuleError {
  if (table === 'clubs' && !stored) return new RuleError('otherClub', 'id');
  try {
    return parseRow(
      table,
      stored ? { ...stored, ...given, ...pickFields(stored, tableOf(table).setByServer) } : given,
      context,
    );
  } catch (error) {
    if (error instanceof RuleError) return error;
    throw error;
  }
}

/** For each row that names a parent which `lacks` picks out, the link to that parent. */
export async function brokenLinks(
  table: TableName,
  rows: readonly AnyRow[],
  lacks: (parent: TableName, ids: string[]) => Promise<Iterable<string>>,
): Promise<Map<string, Link>> {
  const broken = new Map<string, Link>();
  for (const link of linksFrom(table)) {
    const lacking = new Set<unknown>(await lacks(link.table, idsIn(rows, link.field)));
    for (const row of rows) if (lacking.has(row[link.field])) broken.set(row.id, link);
  }
  return broken;
}

export const idsIn = (rows: readonly AnyRow[], field: string): string[] => [
  ...new Set(rows.flatMap((row) => (row[field] as string | null) ?? [])),
];

/** Deletes rows and what they take along. Returns those that were kept because other rows hold them. */
export async function buryWithChildren(
  write: ClubWrite,
  table: TableName,
  deletions: Omit<Deletion, 'counter'>[],
): Promise<Set<string>> {
  const deletedAt = new Map(deletions.map((deletion) => [deletion.id, deletion.deletedAt]));
  const held = new Set<string>();
  for (const { child, field } of linksTo(table, 'holds')) {
    for (const id of idsIn(await write.findBy(child, field, [...deletedAt.keys()]), field)) held.add(id);
  }
  for (const id of held) deletedAt.delete(id);
  await write.bury(
    table,
    deletions.filter(({ id }) => !held.has(id)),
  );
  for (const { child, field } of linksTo(table, 'takesAlong')) {
    const children = await write.findBy(child, field, [...deletedAt.keys()]);
    await write.bury(
      child,
      children.map((row) => ({ id: row.id, deletedAt: deletedAt.get(row[field] as string) as number })),
    );
  }
  return held;
}

/** A planned session with marks is held, whichever of the two arrived last. */
export async function holdMarkedSessions({ write, batch }: Incoming): Promise<void> {
  const pushed = (table: TableName): string[] => [...(batch.tables.get(table)?.rows.keys() ?? [])];
  const ids = [...pushed('sessions'), ...(await write.valuesOf('attendance', 'sessionId', pushed('attendance')))];
  const planned = [...(await write.find('sessions', ids)).values()].filter(({ status }) => status === 'planned');
  const marked = new Set(idsIn(await write.findBy('attendance', 'sessionId', idsIn(planned, 'id')), 'sessionId'));
  await write.put(
    'sessions',
    planned.filter(({ id }) => marked.has(id)).map((session): StoredRow => ({ ...session, status: 'held' })),
  );
}
