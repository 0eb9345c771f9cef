import { type ErrorCode, LONGEST_WAIT_MS, type WaitAnswer } from '@rollbook/core/sync/wire';
import { type Call, isRefusal, REQUEST_TIMEOUT_MS } from '../server/requests';
import { callSync, type Link } from './link';
import { readSyncState } from './state';
import { isSettled } from './status';
import type { Syncer } from './syncer';

const SHORTEST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;
/** Refusals that only a run can act on. */
const FOR_A_RUN: readonly ErrorCode[] = ['membership_removed', 'club_deleted', 'history_lost'];

type Club = Link & { syncer: Syncer };

/** Starts a run whenever the server has news, until the result is called. */
export function listenForNews(club: Club): () => void {
  const listening = new AbortController();
  void listen(club, listening.signal);
  return () => listening.abort();
}

async function listen(club: Club, signal: AbortSignal): Promise<void> {
  const { clock } = club.store.context;
  let failures = 0;
  // While runs fail they keep their own backoff, which news must not hurry.
  while (await settled(club, signal)) {
    const askedAt = clock.now();
    try {
      const hasMoved = await waitAndPull(club, signal);
      failures = 0;
      // Whatever answers at once with nothing is asked once a second at most.
      if (!hasMoved && clock.now() - askedAt < SHORTEST_PAUSE_MS) await pause(club, signal, SHORTEST_PAUSE_MS);
    } catch (error) {
      if (FOR_A_RUN.some((code) => isRefusal(error, code)) && (await settled(club, signal))) await club.syncer.sync();
      await pause(club, signal, Math.min(LONGEST_PAUSE_MS, SHORTEST_PAUSE_MS * 2 ** failures++));
    }
  }
}

/** True if the device has pulled something by the end. */
async function waitAndPull(club: Club, signal: AbortSignal): Promise<boolean> {
  const { store, syncer } = club;
  const readCursor = async (): Promise<number> => (await store.read(readSyncState)).cursor;
  const call: Call = (method, path) =>
    club.call(method, path, undefined, { signal, timeoutMs: LONGEST_WAIT_MS + REQUEST_TIMEOUT_MS });
  const { cursor, history } = await store.read(readSyncState);
  const { latest } = await callSync<WaitAnswer>({ store, call }, 'wait', { lastPulledAt: cursor, history });
  // The news may be this device's own push, which the run that made it pulls anyway.
  if ((await settled(club, signal)) && latest > (await readCursor())) await syncer.sync();
  return (await readCursor()) !== cursor;
}

/** False if listening ends first. */
async function settled({ syncer }: Club, signal: AbortSignal): Promise<boolean> {
  while (!signal.aborted && !isSettled(syncer.status)) await firstOf(signal, syncer.subscribe);
  return !signal.aborted;
}

/** A run that succeeds shows that the server is back, and cuts the pause short. */
function pause({ store, syncer }: Club, signal: AbortSignal, milliseconds: number): Promise<void> {
  const { lastSyncedAt } = syncer.status;
  return firstOf(
    signal,
    (done) => store.context.clock.after(milliseconds, done),
    (done) => syncer.subscribe(() => syncer.status.lastSyncedAt !== lastSyncedAt && done()),
  );
}

/** Each source is handed a callback, and gives back the way to cancel it. */
function firstOf(signal: AbortSignal, ...sources: ((done: () => void) => () => void)[]): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) return resolve();
    const done = (): void => {
      signal.removeEventListener('abort', done);
      for (const cancel of cancels) cancel();
      resolve();
    };
    const cancels = sources.map((source) => source(done));
    signal.addEventListener('abort', done);
  });
}
