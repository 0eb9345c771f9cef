import { LONGEST_WAIT_MS } from '@rollbook/core/sync/wire';
import type { Sleepers } from './wake-ups';

export const WAITS_PER_SIGN_IN = 4;

export interface Waiter {
  /** True if the club may have changed, false if the wait ended for another reason. */
  woken: Promise<boolean>;
  end(isWoken: boolean): void;
}

class Groups {
  readonly byKey = new Map<string, Set<Waiter>>();

  add(key: string, waiter: Waiter): Set<Waiter> {
    const group = this.byKey.get(key) ?? new Set();
    this.byKey.set(key, group);
    return group.add(waiter);
  }

  remove(key: string, waiter: Waiter): void {
    const group = this.byKey.get(key);
    if (group?.delete(waiter) && group.size === 0) this.byKey.delete(key);
  }
}

/** The requests of this process that wait for news. Each costs a promise and a timer. */
export class WaitingRoom implements Sleepers {
  isClosed = false;
  private readonly clubs = new Groups();
  private readonly signIns = new Groups();

  enter(clubId: string, signInId: string): Waiter {
    let resolve: (isWoken: boolean) => void;
    const waiter: Waiter = {
      woken: new Promise((settle) => {
        resolve = settle;
      }),
      end: (isWoken) => {
        clearTimeout(timer);
        this.clubs.remove(clubId, waiter);
        this.signIns.remove(signInId, waiter);
        resolve(isWoken);
      },
    };
    const timer = setTimeout(waiter.end, LONGEST_WAIT_MS, false);
    this.clubs.add(clubId, waiter);
    const own = this.signIns.add(signInId, waiter);
    // The oldest gives way: it is most likely a connection that died unnoticed when a phone changed networks.
    const [oldest] = own;
    if (own.size > WAITS_PER_SIGN_IN) oldest?.end(false);
    if (this.isClosed) waiter.end(false);
    return waiter;
  }

  wake(clubId: string): void {
    for (const waiter of this.clubs.byKey.get(clubId) ?? []) waiter.end(true);
  }

  wakeAll(): void {
    this.endAll(true);
  }

  close(): void {
    this.isClosed = true;
    this.endAll(false);
  }

  private endAll(isWoken: boolean): void {
    for (const group of this.clubs.byKey.values()) for (const waiter of group) waiter.end(isWoken);
  }
}
