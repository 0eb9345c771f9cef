import { createHash } from 'node:crypto';
import { calendarText } from '@rollbook/core/export/calendar';
import type { Club } from '@rollbook/core/tables/tables';
import { type Day, dayOf } from '@rollbook/core/time/days';
import { wallClockAt } from '@rollbook/core/time/zones';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import { feedPeriod, feedSessions } from './sessions';

export interface Calendar {
  etag: string;
  text: string;
}

type Source = Pick<Club, 'id' | 'name' | 'timeZone'> & { history: string };

const MOST_KEPT = 50;

/** The calendars that were asked for last. Until a club is written to or its day ends, a poll costs one query. */
export class Calendars {
  private readonly kept = new LRUCache<string, { version: string; calendar: Promise<Calendar> }>({ max: MOST_KEPT });

  constructor(private readonly context: Pick<Context, 'db' | 'now'>) {}

  async find(token: string): Promise<Calendar | undefined> {
    const { db, now } = this.context;
    const club: Source | undefined = await db('feeds')
      .join('clubs', 'clubs.clubId', 'feeds.clubId')
      .join('clubLogs', 'clubLogs.clubId', 'feeds.clubId')
      .where({ token })
      .first('clubs.id', 'name', 'timeZone', 'history');
    if (!club) return undefined;
    const today = dayOf(wallClockAt(now(), club.timeZone));
    const version = `${club.history} ${today}`;
    const before = this.kept.get(club.id);
    const calendar = before?.version === version ? before.calendar : this.make(club, today, before?.calendar);
    this.kept.set(club.id, { version, calendar });
    return calendar.catch((error: unknown) => {
      this.kept.delete(club.id);
      throw error;
    });
  }

  private async make(club: Source, today: Day, earlier?: Promise<Calendar>): Promise<Calendar> {
    const sessions = await feedSessions(this.context.db, club.id, feedPeriod(today));
    const content = JSON.stringify([club.name, club.timeZone, sessions]);
    // Weak, since the text also holds the moment at which it was made.
    const etag = `W/"${createHash('sha256').update(content).digest('base64url')}"`;
    const before = await earlier;
    return before?.etag === etag ? before : { etag, text: calendarText(club, sessions, this.context.now()) };
  }
}
