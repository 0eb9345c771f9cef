import { membershipId } from '@rollbook/core/ids';
import { RuleError } from '@rollbook/core/problems';
import type { StampedRow } from '@rollbook/core/sync/stamps';
import { fieldsLost, joinVersions, newerOf, outlives } from '@rollbook/core/sync/versions';
import type { OfferAnswer } from '@rollbook/core/sync/wire';
import { toColumns } from '@rollbook/core/tables/columns';
import { DELETION_ORDER, linksTo, mayWrite, TABLE_NAMES, TABLES, type TableName } from '@rollbook/core/tables/tables';
import type { Knex } from 'knex';
import { requireKnownHistory } from './access';
import type { Author } from './club-write';
import { brokenLinks, buryWithChildren, holdMarkedSessions, type Incoming, receive, wholeRow } from './incoming';
import { type Offer, offeredDeletions, offeredRows } from './offered';
import { Overruled } from './overruled';
import type { SyncQuery } from './requests';

/** Takes back what a device had from this server before it was restored. The greater stamps stand, whoever comes first. */
export function takeOffer(db: Knex, author: Author, query: SyncQuery, offer: Offer): Promise<OfferAnswer> {
  return receive(db, author, offer.batch, async (incoming) => {
    const { write, role } = incoming;
    await requireKnownHistory(write.trx, author.clubId, write.log, 0, query.history);
    const overruled = new Overruled();
    const allowed = (table: TableName): boolean => mayWrite(role, table);

    if (role === 'owner') await repeatRemovals(incoming);
    for (const table of TABLE_NAMES.filter(allowed)) await joinRows(incoming, table, overruled);
    for (const table of DELETION_ORDER.filter((name) => allowed(name) && !TABLES[name].permanent)) {
      await joinDeletions(incoming, table, offeredDeletions(incoming, offer, table), overruled);
    }
    await holdMarkedSessions(incoming);

    return {
      rejected: offer.batch.rejected,
      overruled: await overruled.unknowingly(write),
      history: write.hasWritten ? await write.finish({ isOffer: true }) : write.log.history,
    };
  });
}

const isSame = (table: TableName, a: StampedRow, b: StampedRow): boolean =>
  JSON.stringify(toColumns(table, a)) === JSON.stringify(toColumns(table, b));

async function joinRows(incoming: Incoming, table: TableName, overruled: Overruled): Promise<void> {
  const { write, batch } = incoming;
  const ids = [...(batch.tables.get(table)?.rows.keys() ?? [])];
  const stored = await write.find(table, ids);
  const deletions = await write.findDeletions(table, ids);

  const news: StampedRow[] = [];
  for (const offered of offeredRows(incoming, table, stored)) {
    const deletedAt = deletions.get(offered.id)?.deletedAt;
    const kept = stored.get(offered.id);
    if (deletedAt && !outlives(table, offered, deletedAt)) {
      overruled.wholeRow(table, offered, deletedAt);
    } else if (!kept) {
      news.push(offered);
    } else if (!isSame(table, kept, offered)) {
      const mixed = joinVersions(table, kept, offered);
      const joined = wholeRow(incoming, table, mixed, kept) instanceof RuleError ? newerOf(kept, offered) : mixed;
      for (const version of [kept, offered]) overruled.fields(table, version, fieldsLost(table, version, joined));
      if (!isSame(table, kept, joined)) news.push(joined);
    }
  }

  // A parent that is merely unknown is no fault: it may be on its way from another device.
  const orphans = await brokenLinks(table, news, async (parent, parentIds) =>
    (await write.findDeletions(parent, parentIds)).keys(),
  );
  for (const [id, { field }] of orphans) batch.reject(table, id, new RuleError('gone', field).message);
  await write.put(
    table,
    news.filter(({ id }) => !orphans.has(id)),
  );
}

async function joinDeletions(
  { write }: Incoming,
  table: TableName,
  offered: ReadonlyMap<string, number>,
  overruled: Overruled,
): Promise<void> {
  const stored = await write.find(table, [...offered.keys()]);
  const known = await write.findDeletions(table, [...offered.keys()]);
  const news = [...offered]
    .map(([id, deletedAt]) => ({ id, deletedAt }))
    .filter(({ id, deletedAt }) => {
      const row = stored.get(id);
      return row ? !outlives(table, row, deletedAt) : deletedAt > (known.get(id)?.deletedAt ?? 0);
    });

  const victims: { table: TableName; row: StampedRow; takenBy: string }[] = news
    .flatMap(({ id }) => stored.get(id) ?? [])
    .map((row) => ({ table, row, takenBy: row.id }));
  const victimIds = victims.map(({ takenBy }) => takenBy);
  for (const { child, field } of linksTo(table, 'takesAlong')) {
    for (const row of await write.findBy(child, field, victimIds)) {
      victims.push({ table: child, row, takenBy: row[field] as string });
    }
  }
  const held = await buryWithChildren(write, table, news);
  for (const victim of victims.filter(({ takenBy }) => !held.has(takenBy))) {
    overruled.wholeRow(victim.table, victim.row, offered.get(victim.takenBy) as number);
  }
}

/** Only removals are repeated: nobody is put into a club on another's word. */
async function repeatRemovals(incoming: Incoming): Promise<void> {
  const { write, batch } = incoming;
  const offered = offeredRows(incoming, 'memberships', new Map());
  const stored = await write.find('memberships', [...(batch.tables.get('memberships')?.rows.keys() ?? [])]);
  const removals = offered.filter(({ id, userId, status, updatedAt }) => {
    const member = stored.get(id);
    const isNews = !member || (member.role !== 'owner' && member.updatedAt < updatedAt);
    return status === 'removed' && isNews && id === membershipId(userId as string, write.author.clubId);
  });
  if (removals.length === 0) return;
  await write.put(
    'memberships',
    removals.map((row) => ({ ...row, role: 'instructor' })),
  );
  // The restore may have made their used code good again.
  await write.trx('invites').where({ clubId: write.author.clubId, usedBy: null }).delete();
}
