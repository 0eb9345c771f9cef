import { ledgersOf } from '@rollbook/client/dues/accounts';
import { rollSeriesForward } from '@rollbook/client/series/derive';
import { countPending } from '@rollbook/client/sync/unsent';
import { staleDigests } from '@rollbook/client/testing/stale-digests';
import { testClock } from '@rollbook/client/testing/test-store';
import { Random } from '@rollbook/core/sample/random';
import type { Device } from './device';
import { backUp } from './mishaps';
import { Broken, checkSame, checkSameDues, Verdict } from './model/promises';
import { readView } from './model/view';
import type { SimulatedServer } from './server';
import { HAPPENINGS, type Step, type Story } from './story';
import { World } from './world';

export interface Failure {
  promise: string;
  message: string;
  story: string[];
}

const MOST_ROUNDS = 6;
/** Steps, on average. The check costs more than most steps do. */
const DIGESTS_CHECKED_EVERY = 5;

/** Plays a story to its end, lets every device sync in peace, and checks the promises. */
export async function play(server: SimulatedServer, { deviceCount, opening, steps }: Story): Promise<Failure | null> {
  const world = new World(server);
  try {
    await world.open(deviceCount);
    world.story.length = 0;
    for (const step of opening) await take(world, step);
    for (const device of world.devices) await world.sync(device);
    await backUp(world);
    world.story.push(`All ${deviceCount} devices sync, and the server makes backup 0. A and C are the owner's.`);
    for (const step of steps) await take(world, step);
    world.story.push('All sync in turn until nothing changes.');
    await settle(world);
    await judge(world);
    return null;
  } catch (error) {
    const isBroken = error instanceof Broken;
    const message = isBroken ? error.message : [(error as Error).stack, ...server.real.logged.splice(0)].join('\n');
    return { promise: isBroken ? error.promise : String(error), message, story: world.story };
  } finally {
    await world.close();
  }
}

async function take(world: World, { name, device: index, seed }: Step): Promise<void> {
  const device = world.devices[index] as Device;
  if (device.isWiped) return;
  world.story.push(`${device.name}: ${name}`);
  device.ids = new Random(-seed);
  await HAPPENINGS[name]?.[1](world, device, new Random(seed));
  if (!device.isWiped && seed % DIGESTS_CHECKED_EVERY === 0) await checkDigests(device);
}

async function checkDigests({ name, store }: Device): Promise<void> {
  const [stale] = await staleDigests(store);
  if (stale) throw new Broken('Digests are fresh', `on ${name}, ${stale}`);
}

async function settle(world: World): Promise<void> {
  for (const device of world.devices) await device.resume?.();
  const newestWrite = async (): Promise<string> =>
    (await world.server.real.db('clubLogs').where({ clubId: world.clubId }).first('history')).history;
  for (let round = 0; round < MOST_ROUNDS; round++) {
    const before = await newestWrite();
    for (const device of world.devices) if (!device.isWiped) await world.sync(device);
    if (before === (await newestWrite())) return;
  }
  throw new Broken('Sync ends', `the devices still write after ${MOST_ROUNDS} rounds`);
}

async function judge(world: World): Promise<void> {
  const devices = world.devices.filter(({ isWiped }) => !isWiped);
  // All that a new device has, it has from the server.
  const fresh = await world.addDevice('new', world.founder.account, true);
  await world.sync(fresh);
  const view = await fresh.store.read(readView);
  const ledgers = await fresh.store.read(ledgersOf);
  for (const device of devices) {
    const { name, store, clock, account } = device;
    await checkDigests(device);
    if (world.removedUserIds.has(account.user.id)) throw new Broken('A removal stands', `${name} still syncs`);
    if (await store.read(countPending)) throw new Broken('Sync ends', `${name} has entries pending`);
    clock.set(testClock().now());
    await rollSeriesForward(store);
    checkSame(name, await store.read(readView), view);
    checkSameDues(name, await store.read(ledgersOf), ledgers);
  }
  new Verdict(world.model, view, world.overruled, world.setAside).check();
}
