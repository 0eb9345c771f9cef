import { firstWholeDay, HEAD_START_TABLES, regularsDays } from '@rollbook/core/sync/head-start';
import { PULL_PAGE_ROWS } from '@rollbook/core/sync/wire';
import { ALL_TIME, dayOf } from '@rollbook/core/time/days';
import { wallClockAt } from '@rollbook/core/time/zones';
import type { Knex } from 'knex';
import { among } from './club-rows';

/** The counter values that a device has yet to read: those after `cursor`, up to `latest`. */
export interface Unread {
  cursor: number;
  latest: number;
}

interface Page {
  /** The counter value at which it ends. */
  upTo: number;
  rowsOf(table: string): Knex.QueryBuilder;
}

/** The next page of what a roll needs: the roster, the timetable, and the sessions around a moment with their marks. */
export async function headStartPage(
  db: Knex,
  clubId: string,
  moment: number,
  { cursor, latest }: Unread,
): Promise<Page> {
  const sessionIds = await recentSessionIds(db, clubId, moment);

  function rowsUpTo(table: string, upTo: number): Knex.QueryBuilder {
    const rows = db(table).where({ clubId });
    const range = [cursor + 1, upTo] as [number, number];
    // The `+ 0` keeps the database off the counter's index, by which it would walk through the whole history.
    const ofRecent = (column: string): Knex.QueryBuilder =>
      rows.where(among(db, column, sessionIds)).whereRaw('counter + 0 BETWEEN ? AND ?', range);
    if (table === 'sessions') return ofRecent('id');
    if (table === 'attendance') return ofRecent('sessionId');
    // Without its grave, the device would derive a class that was deleted.
    return rows.where(table === 'deletions' ? { tableName: 'sessions' } : {}).whereBetween('counter', range);
  }

  const counters: number[] = [];
  for (const table of [...HEAD_START_TABLES, 'deletions']) {
    const first = rowsUpTo(table, latest).orderByRaw('counter + 0').limit(PULL_PAGE_ROWS);
    counters.push(...(await first.pluck('counter')));
  }
  const upTo = counters.sort((a, b) => a - b)[PULL_PAGE_ROWS - 1] ?? latest;
  return { upTo, rowsOf: (table) => rowsUpTo(table, upTo) };
}

async function recentSessionIds(db: Knex, clubId: string, moment: number): Promise<string[]> {
  const { timeZone } = await db('clubs').where({ clubId }).first('timeZone');
  const today = dayOf(wallClockAt(Math.min(moment, Date.parse(ALL_TIME.to)), timeZone));
  const [from, earlier] = [firstWholeDay(today), regularsDays(today)];
  // One that was moved away from today comes too, or the device would derive it in its old place.
  return db('sessions')
    .where({ clubId })
    .where((recent) =>
      recent
        .where('startsAt', '>=', from)
        .orWhere('plannedFor', '>=', from)
        .orWhereRaw(`coalesce("plannedFor", substr("startsAt", 1, 10)) IN (${earlier.map(() => '?')})`, earlier),
    )
    .pluck('id');
}
