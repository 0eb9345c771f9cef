import { type Call, createRequester } from '@rollbook/client/server/requests';
import { ClubStore } from '@rollbook/client/store/club-store';
import type { Undo } from '@rollbook/client/store/undo';
import { testClock } from '@rollbook/client/testing/test-store';
import { Random } from '@rollbook/core/sample/random';
import type { SignInAnswer } from '@rollbook/core/sync/wire';
import { Disk } from './disk';
import { Witness } from './model/knowledge';
import type { Trouble } from './network';
import type { SimulatedServer } from './server';

const UNTROUBLED: Trouble = (send) => send();

/** The real store and sync, with a disk, clock and network that a story controls. */
export class Device {
  store!: ClubStore;
  readonly disk = new Disk();
  readonly clock = testClock();
  readonly witness: Witness;
  readonly call: Call;
  undos: Undo[] = [];
  /** Set anew for each step, so that leaving a step out of a story changes no other step's ids. */
  ids = new Random(0);
  network = UNTROUBLED;
  /** Every push and offer so far, any of which the network may deliver again. */
  readonly writes: (() => Promise<Response>)[] = [];
  /** Lets a sync that is held up go on, and waits for its end. */
  resume: (() => Promise<void>) | null = null;
  isWiped = false;

  constructor(
    readonly name: string,
    server: SimulatedServer,
    readonly account: SignInAnswer,
    private readonly clubId: string,
    isOwner: boolean,
  ) {
    this.witness = new Witness(name, isOwner);
    const request = createRequester({
      serverUrl: server.real.url,
      clock: this.clock,
      fetch: (url, init) => {
        const send = (): Promise<Response> => server.fetch(url, { ...init, signal: null });
        if (/\/sync\/(push|offer)/.test(url)) this.writes.push(send);
        return this.network(send);
      },
    });
    this.call = (method, path, body) => request(method, path, { body, token: account.token });
  }

  async start(): Promise<void> {
    await this.disk.recover();
    this.undos = [];
    const { clubId, clock } = this;
    this.store = await ClubStore.open(this.disk, {
      clubId,
      clock,
      userId: this.account.user.id,
      newId: () => this.ids.id(),
    });
  }

  mendNetwork(): void {
    this.network = UNTROUBLED;
  }
}
