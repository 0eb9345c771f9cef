import { RuleError } from '@rollbook/core/problems';
import { type PushAnswer, Refusal } from '@rollbook/core/sync/wire';
import { isId } from '@rollbook/core/tables/fields';
import {
  type AnyRow,
  DELETION_ORDER,
  linksFrom,
  linksTo,
  mayWrite,
  TABLE_NAMES,
  TABLES,
  type TableName,
} from '@rollbook/core/tables/tables';
import type { Knex } from 'knex';
import { historyLost, requireKnownHistory } from './access';
import type { Author, ClubWrite } from './club-write';
import { brokenLinks, buryWithChildren, holdMarkedSessions, type Incoming, idsIn, receive, wholeRow } from './incoming';
import type { Batch, SyncQuery, TableBatch } from './requests';

export function push(db: Knex, author: Author, query: SyncQuery, batch: Batch): Promise<PushAnswer> {
  return receive(db, author, batch, async (incoming) => {
    const { write } = incoming;
    const earlier = query.pushId && (await earlierAnswer(write, query.pushId));
    if (earlier) return earlier;
    await requireKnownHistory(write.trx, author.clubId, write.log, query.lastPulledAt, query.history);
    await requireUpToDate(incoming, query);

    for (const table of TABLE_NAMES) await saveRows(incoming, table, batch.tables.get(table));
    for (const table of DELETION_ORDER) await deleteRows(incoming, table, batch.tables.get(table));
    await holdMarkedSessions(incoming);

    const history = await write.finish({ pushId: query.pushId, rejected: JSON.stringify(batch.rejected) });
    return { rejected: batch.rejected, history, stamp: write.stamp };
  });
}

async function earlierAnswer({ trx, author }: ClubWrite, pushId: string): Promise<PushAnswer | null> {
  const found = await trx('clubWrites').where({ clubId: author.clubId, pushId }).first('rejected', 'history', 'stamp');
  return found ? { ...found, rejected: JSON.parse(found.rejected) } : null;
}

/** Refuses a push that was made without knowing of a change that bears on it, and settles the stamp of one that was not. */
async function requireUpToDate({ write, batch }: Incoming, { lastPulledAt, stamp }: SyncQuery): Promise<void> {
  if (lastPulledAt === undefined) return;
  const bearing = await versionsBearingOn(write, batch);
  const unseen = bearing.filter(({ counter }) => counter > lastPulledAt);
  // The change may be this very push, taken before a restore and offered back by another device.
  if (stamp && unseen.length > 0 && write.log.lastOfferCounter > lastPulledAt) throw historyLost();
  if (unseen.length > 0) throw new Refusal('pull_first', 'Some of these rows have changed. Pull, then push again.');
  if (stamp && stamp <= write.stamp && bearing.every((version) => version.stamp < stamp)) write.stamp = stamp;
}

async function versionsBearingOn(write: ClubWrite, batch: Batch): Promise<{ counter: number; stamp: number }[]> {
  const rows = [];
  const deletions = [];
  for (const [table, { rows: pushed, deleted }] of batch.tables) {
    const ids = [...pushed.keys(), ...deleted.keys()];
    rows.push(await write.findBy(table, 'id', ids));
    deletions.push([...(await write.findDeletions(table, ids)).values()]);
    for (const link of linksFrom(table)) {
      const parentIds = idsIn([...pushed.values()], link.field).filter(isId);
      deletions.push([...(await write.findDeletions(link.table, parentIds)).values()]);
    }
    for (const link of [...linksTo(table, 'takesAlong'), ...linksTo(table, 'holds')]) {
      rows.push(await write.findBy(link.child, link.field, [...deleted.keys()]));
    }
  }
  return [
    ...rows.flat().map(({ counter, updatedAt }) => ({ counter, stamp: updatedAt })),
    ...deletions.flat().map(({ counter, deletedAt }) => ({ counter, stamp: deletedAt })),
  ];
}

async function saveRows(incoming: Incoming, table: TableName, pushed?: TableBatch): Promise<void> {
  if (!pushed?.rows.size) return;
  const { write, batch, role } = incoming;
  const ids = [...pushed.rows.keys()];
  const { stored, deletions } = await write.findVersions(table, ids);

  const judge = (given: AnyRow): AnyRow | RuleError | null => {
    if (!mayWrite(role, table)) return new RuleError('ownerOnly');
    if (deletions.has(given.id) && !pushed.created.has(given.id)) return new RuleError('gone');
    if (TABLES[table].addOnly && stored.has(given.id)) return null;
    return wholeRow(incoming, table, given, stored.get(given.id));
  };
  const valid: AnyRow[] = [];
  for (const given of pushed.rows.values()) {
    const verdict = judge(given);
    if (verdict instanceof RuleError) batch.reject(table, given.id, verdict.message);
    else if (verdict) valid.push(verdict);
  }

  const orphans = await brokenLinks(table, valid, async (parent, parentIds) => {
    const found = new Set(await write.valuesOf(parent, 'id', parentIds));
    return parentIds.filter((id) => !found.has(id));
  });
  for (const [id, { field }] of orphans) batch.reject(table, id, new RuleError('gone', field).message);
  const accepted = valid.filter(({ id }) => !orphans.has(id));
  await write.save(table, accepted, { stored, deletions });
  const acceptedIds = new Set(accepted.map(({ id }) => id));
  await sendAgain(
    write,
    table,
    ids.filter((id) => !acceptedIds.has(id)),
  );
}

async function deleteRows({ write, batch, role }: Incoming, table: TableName, pushed?: TableBatch): Promise<void> {
  if (!pushed?.deleted.size) return;
  const ids = [...pushed.deleted.keys()];
  const forbidden = TABLES[table].permanent ? 'notDeletable' : !mayWrite(role, table) && 'ownerOnly';
  const kept = forbidden
    ? ids
    : [
        ...(await buryWithChildren(
          write,
          table,
          ids.map((id) => ({ id, deletedAt: write.stamp })),
        )),
      ];
  for (const id of kept) batch.reject(table, id, forbidden || 'hasAttendance');
  await sendAgain(write, table, kept);
}

/** Gives what is stored a new counter value, so that the next pull corrects the device. */
async function sendAgain(write: ClubWrite, table: TableName, ids: readonly string[]): Promise<void> {
  await write.put(table, await write.findBy(table, 'id', ids));
  await write.bury(table, [...(await write.findDeletions(table, ids)).values()]);
}
