import { type Day, dayOf, type WallClock } from '@rollbook/core/time/days';
import { wallClockAt } from '@rollbook/core/time/zones';
import { useSyncExternalStore } from 'react';
import { clock } from '../../platform/clock';
import { onWake } from '../../platform/wake';

const CHECK_EVERY_MS = 30_000;

function watchClock(check: () => void): () => void {
  const timer = setInterval(check, CHECK_EVERY_MS);
  const unsubscribe = onWake(check);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** Turns over at the zone's midnight, also in an app left open overnight. */
export const useToday = (timeZone: string): Day =>
  useSyncExternalStore(watchClock, () => dayOf(wallClockAt(clock.now(), timeZone)));

/** Changes by the minute. */
export const useWallClock = (timeZone: string): WallClock =>
  useSyncExternalStore(watchClock, () => wallClockAt(clock.now(), timeZone));
