import { Refusal } from '@rollbook/core/sync/wire';
import type { Clock } from '../ports';
import type { Call } from '../server/requests';
import type { ClubStore } from '../store/club-store';
import { noteLastSync } from './last-sync';
import { runSync } from './run';
import { countSetAside } from './set-aside';
import { readSyncState } from './state';
import { INITIAL_STATUS, nextStatus, type SyncEvent, type SyncStatus } from './status';
import { countPending } from './unsent';

const POLL_MS = 60_000;
const FIRST_RETRY_MS = 1000;

/** Decides when a club syncs, one run at a time, and tells the screens how that is going. */
export class Syncer {
  status: SyncStatus = INITIAL_STATUS;
  private readonly listeners = new Set<() => void>();
  private current: Promise<void> = Promise.resolve();
  private queued: Promise<void> | null = null;
  private retries = 0;
  private cancelTimer?: () => void;
  private stopWatching?: () => void;

  constructor(
    private readonly store: ClubStore,
    private readonly call: Call,
    private readonly clock: Clock,
  ) {}

  /** Syncs now, after each save, and at least once a minute. */
  start(): void {
    this.stopWatching ??= this.store.subscribe(({ by }) => {
      void this.count();
      if (by === 'user') void this.sync();
    });
    void this.count();
    void this.sync();
  }

  /** Starts no more runs by itself. One that is under way fails harmlessly if the store is then closed. */
  stop(): void {
    this.stopWatching?.();
    this.stopWatching = undefined;
    this.cancelTimer?.();
  }

  /** Resolves once a run that began after this call has ended. It never rejects: `status` says how it went. */
  sync(): Promise<void> {
    this.queued ??= this.current.then(() => {
      this.queued = null;
      return this.run();
    });
    this.current = this.queued;
    return this.queued;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private async run(): Promise<void> {
    this.cancelTimer?.();
    this.dispatch({ type: 'started' });
    let outcome: SyncEvent;
    let delay = POLL_MS;
    try {
      await runSync({ store: this.store, call: this.call }, (fraction) =>
        this.dispatch({ type: 'progressed', fraction }),
      );
      await noteLastSync(this.store);
      outcome = { type: 'succeeded', at: this.clock.now() };
      this.retries = 0;
    } catch (error) {
      outcome = { type: 'failed', error };
      const askedFor = error instanceof Refusal ? (error.retryAfterSeconds ?? 0) * 1000 : 0;
      delay = Math.min(POLL_MS, Math.max(askedFor, FIRST_RETRY_MS * 2 ** this.retries++));
    }
    await this.count();
    if (this.stopWatching) this.cancelTimer = this.clock.after(delay, () => void this.sync());
    this.dispatch(outcome);
  }

  private async count(): Promise<void> {
    try {
      const counts = await this.store.read(async (db) => ({
        pending: await countPending(db),
        setAside: await countSetAside(db),
        isComplete: (await readSyncState(db)).isComplete,
      }));
      this.dispatch({ type: 'counted', ...counts });
    } catch {
      // The store is closed or failing. The run that meets the same fault reports it.
    }
  }

  private dispatch(event: SyncEvent): void {
    this.status = nextStatus(this.status, event);
    for (const listener of [...this.listeners]) listener();
  }
}
