import { randomUUID } from 'node:crypto';
import { type ClubDetails, foundClub } from '../club/found-club';
import { openDatabase } from '../node/ports';
import type { Clock } from '../ports';
import { ClubStore } from '../store/club-store';

export interface TestClock extends Clock {
  set(moment: number | string): void;
  /** Moves time on and fires the timers that fall due. */
  advance(milliseconds: number): void;
}

export function testClock(start: number | string = '2027-03-15T12:00:00Z'): TestClock {
  let now = new Date(start).getTime();
  const timers = new Set<{ dueAt: number; callback: () => void }>();
  return {
    now: () => now,
    after(milliseconds, callback): () => void {
      const timer = { dueAt: now + milliseconds, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    set(moment): void {
      now = new Date(moment).getTime();
    },
    advance(milliseconds): void {
      now += milliseconds;
      for (const timer of [...timers]) if (timer.dueAt <= now && timers.delete(timer)) timer.callback();
    },
  };
}

export const TEST_CLUB: ClubDetails = { name: 'North Dojo', sport: 'Judo', currency: 'EUR', timeZone: 'Europe/Berlin' };

/** A new club in memory, on a device that never syncs. */
export async function testStore(details: Partial<ClubDetails> = {}, clock: Clock = testClock()): Promise<ClubStore> {
  const store = await ClubStore.open(openDatabase(), {
    clubId: randomUUID(),
    userId: randomUUID(),
    clock,
    newId: randomUUID,
  });
  await foundClub(store, { ...TEST_CLUB, ...details });
  return store;
}
