import { foundClub } from '@rollbook/client/club/found-club';
import { rollSeriesForward } from '@rollbook/client/series/derive';
import { isRefusal, Unreachable } from '@rollbook/client/server/requests';
import type { ClubStore } from '@rollbook/client/store/club-store';
import type { Link } from '@rollbook/client/sync/link';
import { listNotices } from '@rollbook/client/sync/notices';
import { runSync } from '@rollbook/client/sync/run';
import { TEST_CLUB } from '@rollbook/client/testing/test-store';
import { RuleError } from '@rollbook/core/problems';
import type { SignInAnswer } from '@rollbook/core/sync/wire';
import { Device } from './device';
import { Crash } from './disk';
import { changesBetween, describeChange } from './model/deeds';
import { Model } from './model/knowledge';
import { Broken } from './model/promises';
import { keyOf, readSight, type Sight } from './model/view';
import type { Trouble } from './network';
import type { SimulatedServer } from './server';

/** A and C are the owner's, so that the owner's rows meet conflicts too. */
const ACCOUNT_OF_DEVICE = { A: 'owner', B: 'first', C: 'owner', D: 'second', E: 'first' };
const MOST_REQUESTS_IN_A_SYNC = 80;

/** One club on the server and its devices, with the model that watches them. */
export class World {
  readonly model = new Model();
  readonly devices: Device[] = [];
  readonly removedUserIds = new Set<string>();
  readonly backups: (() => Promise<void>)[] = [];
  /** Rows of which a user was shown what gave way after a restore. */
  readonly overruled = new Set<string>();
  readonly setAside = new Set<string>();
  readonly story: string[] = [];
  readonly clubId: string;

  constructor(readonly server: SimulatedServer) {
    this.clubId = server.nextClub();
  }

  get founder(): Device {
    return this.devices[0] as Device;
  }

  async open(deviceCount: number): Promise<void> {
    const { real } = this.server;
    const accounts = new Map<string, SignInAnswer>();
    for (const [name, person] of Object.entries(ACCOUNT_OF_DEVICE).slice(0, deviceCount)) {
      const account = accounts.get(person) ?? (await real.signIn(`${person}-${this.clubId}@example.com`));
      const device = await this.addDevice(name, account, person === 'owner');
      if (device === this.founder) await this.act(device, () => foundClub(device.store, TEST_CLUB));
      else if (!accounts.has(person)) await real.addInstructor(this.founder.account, this.clubId, account);
      accounts.set(person, account);
      if (device === this.founder) await this.sync(device);
    }
  }

  async addDevice(name: string, account: SignInAnswer, isOwner: boolean): Promise<Device> {
    const device = new Device(name, this.server, account, this.clubId, isOwner);
    this.devices.push(device);
    await device.start();
    return device;
  }

  note(line: string): void {
    this.story.push(`     ${line}`);
  }

  async restart(device: Device): Promise<void> {
    await device.start();
    await rollSeriesForward(device.store).catch(passRefusal);
  }

  /** Runs a user's action, and tells the model what it did. One that fails must leave no trace. */
  async act(device: Device, action: () => Promise<unknown>): Promise<void> {
    const before = await device.store.read(readSight);
    const failure = await action().then(
      () => null,
      (error: unknown) => (error instanceof Crash ? error : passRefusal(error)),
    );
    if (failure) this.note(failure instanceof Crash ? 'crashes' : `is refused: ${failure.message}`);
    await device.disk.recover();
    const changes = changesBetween(before, await device.store.read(readSight));
    if (failure && changes.length > 0)
      throw new Broken('An action is one transaction', `${changes.map(describeChange)}`);
    for (const change of changes) {
      this.note(describeChange(change));
      this.model.record(device.witness, change);
    }
    if (failure instanceof Crash) await this.restart(device);
  }

  /** One run of sync, in which `trouble` meets the request with the number `at`. */
  async sync(device: Device, at = 0, trouble?: Trouble): Promise<void> {
    const { model } = this;
    const { witness } = device;
    let requests = 0;
    let atLastRequest = { known: model.serverKnows, restores: model.restores };
    witness.syncs++;
    device.network = async (send) => {
      if (++requests > MOST_REQUESTS_IN_A_SYNC) throw new Broken('Sync ends', `${device.name} goes on and on`);
      const watched = (): Promise<Response> => {
        atLastRequest = { known: model.serverKnows, restores: model.restores };
        return send();
      };
      return trouble && requests === at ? trouble(watched) : watched();
    };
    try {
      await runSync(this.watchedLink(device));
      if (atLastRequest.restores === model.restores) model.tellServer(witness);
      witness.hear(atLastRequest.known);
    } catch (error) {
      if (error instanceof Unreachable && error.cause instanceof Broken) throw error.cause;
      if (isRefusal(error, 'membership_removed') && this.removedUserIds.has(device.account.user.id))
        device.isWiped = true;
      else if (error instanceof Crash) await this.restart(device);
      else if (!(error instanceof Unreachable && trouble)) throw error;
      this.note(`${device.name}'s sync breaks off after ${requests} requests`);
    } finally {
      device.mendNetwork();
      await device.disk.recover();
    }
    for (const { kind, table, row } of await device.store.read(listNotices)) {
      if (kind === 'overruled') this.overruled.add(keyOf(table, row.id));
      if (kind === 'setAside') this.setAside.add(keyOf(table, row.id));
    }
  }

  /** What a device does by itself during a sync, such as following a merge, is a deed like any other. */
  private watchedLink({ store, disk, call, witness }: Device): Link {
    const look = (): Promise<Sight> => disk.unharmed(() => store.read(readSight));
    const write: ClubStore['write'] = async (action) => {
      const before = await look();
      const result = await store.write(action);
      witness.syncs++;
      for (const change of changesBetween(before, await look())) {
        this.note(`by itself: ${describeChange(change)}`);
        this.model.record(witness, change);
      }
      witness.syncs++;
      return result;
    };
    return {
      call,
      store: new Proxy(store, { get: (_, name) => (name === 'write' ? write : Reflect.get(store, name)) }),
    };
  }

  async close(): Promise<void> {
    for (const device of this.devices) await device.disk.close();
  }
}

function passRefusal(error: unknown): RuleError {
  if (error instanceof RuleError) return error;
  throw error;
}
