import { underClosures } from '@rollbook/core/closures/rule';
import type { CalendarSession } from '@rollbook/core/export/calendar';
import { compare, groupBy } from '@rollbook/core/lists';
import { horizonOf, occurrenceOf, turnsOf } from '@rollbook/core/series/lineage';
import { fromColumns } from '@rollbook/core/tables/columns';
import type { Row, Session, TableName } from '@rollbook/core/tables/tables';
import { addMonthsToDay, clockRange, type Day, type Period } from '@rollbook/core/time/days';
import type { Knex } from 'knex';
import { among, columnNames, selectDeletions } from '../sync/club-rows';

/** From a month ago to as far ahead as a device's calendar reaches. */
export const feedPeriod = (today: Day): Period => ({ from: addMonthsToDay(today, -1), to: horizonOf(today) });

async function allRows<T extends TableName>(db: Knex, clubId: string, table: T): Promise<Row<T>[]> {
  const rows = await db(table as string)
    .where({ clubId })
    .select(columnNames(table));
  return rows.map((row) => fromColumns<Row<T>>(table, row));
}

/** Devices never send these, so they are derived here as they are there. */
async function untouchedOccurrences(db: Knex, clubId: string, { from, to }: Period): Promise<Session[]> {
  const series = await allRows(db, clubId, 'series');
  const lineages = groupBy(series, ({ lineageId }) => lineageId);
  const occurrences = [...lineages.values()]
    .flatMap((lineage) => turnsOf(lineage, to).filter(({ day }) => day >= from))
    .map(occurrenceOf);
  const ids = occurrences.map(({ id }) => id);
  const stored = await db('sessions')
    .where({ clubId })
    .where(among(db, 'id', ids))
    .select('id');
  const touched = new Set([...stored, ...(await selectDeletions(db, clubId, 'sessions', ids))].map(({ id }) => id));
  return occurrences.filter(({ id }) => !touched.has(id));
}

/** Earliest first. That a class was held is left out, so that taking a roll changes nothing for subscribers. */
export async function feedSessions(db: Knex, clubId: string, period: Period): Promise<CalendarSession[]> {
  const closures = await allRows(db, clubId, 'closures');
  const stored: (CalendarSession & Pick<Session, 'lineageId' | 'closureId'>)[] = await db('sessions')
    .where({ clubId })
    .whereBetween('startsAt', clockRange(period))
    .select('id', 'title', 'startsAt', 'endsAt', 'location', 'status', 'lineageId', 'closureId');
  return [...stored, ...(await untouchedOccurrences(db, clubId, period))]
    .map((session) => (session.lineageId ? underClosures(session, closures) : session))
    .map(
      ({ id, title, startsAt, endsAt, location, status }): CalendarSession => ({
        id,
        title,
        startsAt,
        endsAt,
        location,
        status: status === 'cancelled' ? status : 'planned',
      }),
    )
    .sort((a, b) => compare(a.startsAt, b.startsAt) || compare(a.id, b.id));
}
