import type { OpenClub } from '@rollbook/client/account/open-club';
import { removeInstructor } from '@rollbook/client/club/instructors';
import { rollSeriesForward } from '@rollbook/client/series/derive';
import type { Random } from '@rollbook/core/sample/random';
import type { Device } from './device';
import { TROUBLES, type Trouble } from './network';
import type { World } from './world';

export type Happen = (world: World, device: Device, random: Random) => Promise<unknown>;
/** Each is drawn as often as its weight says. */
export type Happenings = Record<string, [weight: number, happen: Happen]>;

const DAY_MS = 86_400_000;

/** Most often a sync's second, which is usually its push. */
const aRequest = (random: Random): number => random.pick([1, 2, 2, 2, 3]);

/** A device runs one sync at a time, so one that is held up ends first. */
const afterHeldSync =
  (happen: Happen): Happen =>
  async (world, device, random) => {
    await device.resume?.();
    if (!device.isWiped) await happen(world, device, random);
  };

/** Leaves a request or its answer on its way while the story goes on, until the device next syncs. */
const holdUpSync: Happen = (world, device, random) =>
  new Promise((onHeld, onFailure) => {
    const [at, isAnswerHeld] = [aRequest(random), random.chance(0.6)];
    const wait = (): Promise<void> =>
      new Promise((goOn) => {
        world.note(`${isAnswerHeld ? 'the answer to ' : ''}request ${at} is held up`);
        device.resume = () => {
          world.note(`${device.name}'s held sync goes on`);
          device.resume = null;
          device.witness.syncs++;
          goOn();
          return run;
        };
        onHeld(null);
      });
    const hold: Trouble = async (send) => {
      if (!isAnswerHeld) return wait().then(send);
      const answer = await send();
      const text = await answer.text();
      await wait();
      return new Response(text || null, answer);
    };
    const run = world.sync(device, at, hold);
    run.then(onHeld, onFailure);
  });

export const syncing: Happenings = {
  sync: [10, (world, device) => device.resume?.() ?? world.sync(device)],
};

const badNetwork: Happenings = {
  troubledSync: [
    6,
    afterHeldSync((world, device, random) => {
      const [name, trouble] = random.pick(Object.entries(TROUBLES));
      const at = aRequest(random);
      world.note(`request ${at}: ${name}`);
      return world.sync(device, at, trouble);
    }),
  ],
  heldUpSync: [4, afterHeldSync(holdUpSync)],
  lateDuplicate: [
    1,
    async (_, { writes }, random) => writes.length > 0 && (await random.pick(writes.slice(-3))()).text(),
  ],
  pageBoundary: [1, (world) => world.server.fillPage(world.clubId, world.founder.account.user.id)],
};

const badDevices: Happenings = {
  crashInSync: [
    2,
    afterHeldSync((world, device, random) => {
      device.disk.crashAfter(random.integer(0, 70));
      return world.sync(device);
    }),
  ],
  restart: [1, afterHeldSync((world, device) => world.restart(device))],
  wrongClock: [
    1,
    (world, { clock, store }, random) => {
      const days = random.pick([-400, -30, -1, 1, 30, 400]);
      world.note(`by ${days} days`);
      clock.set(clock.now() + days * DAY_MS);
      return rollSeriesForward(store);
    },
  ],
};

export async function backUp(world: World): Promise<void> {
  const restore = await world.server.real.backUp(world.clubId);
  const forget = world.model.backUp();
  world.backups.push(() => restore().then(forget));
}

const restores: Happenings = {
  backUpServer: [1, backUp],
  restoreServer: [
    2,
    (world, _, random) => {
      const index = random.integer(0, world.backups.length - 1);
      world.note(`to backup ${index}`);
      return (world.backups[index] as () => Promise<void>)();
    },
  ],
};

const removals: Happenings = {
  removeInstructor: [
    0.3,
    async (world, { account, witness }) => {
      const { founder, clubId } = world;
      if (witness.isOwner || world.removedUserIds.has(account.user.id)) return;
      await founder.resume?.();
      world.removedUserIds.add(account.user.id);
      // The sync that follows a removal is left to the story, so that a restore can come first.
      const syncer = { sync: async (): Promise<void> => {} };
      const club = { id: clubId, call: founder.call, store: founder.store, syncer };
      await removeInstructor(club as OpenClub, account.user.id);
    },
  ],
};

export const MISHAPS: Happenings[] = [badNetwork, badDevices, restores, removals];
