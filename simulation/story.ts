import { sumOf } from '@rollbook/core/lists';
import { Random } from '@rollbook/core/sample/random';
import { type Actions, User } from './actions/action';
import { notices } from './actions/notices';
import { SUBJECTS } from './actions/subjects';
import { undo } from './actions/undo';
import { type Happen, type Happenings, MISHAPS, syncing } from './mishaps';

export interface Step {
  name: string;
  device: number;
  /** Decides all within the step, so that it does much the same when others are left out. */
  seed: number;
}

export interface Story {
  deviceCount: number;
  /** What the owner has entered before the trouble starts. */
  opening: Step[];
  steps: Step[];
}

const STEPS = 80;
const CRASH_CHANCE = 0.03;
const OPENING = [
  'addStudent',
  'addStudent',
  'addGroup',
  'applyTemplate',
  'planSession',
  'planSeries',
  'markStudent',
  'recordPayment',
  'promote',
  'joinGroup',
];
/** Only stories about plans or dues open with these, since every row slows each step. */
const DUES_OPENING = ['addPlan', 'putOnPlan', 'putOnPlan', 'startFamily'];

const watched = (actions: Actions): Happenings =>
  Object.fromEntries(
    Object.entries(actions).map(([name, [weight, act]]) => {
      const happen: Happen = (world, device, random) =>
        world.act(device, () => {
          if (!device.resume && random.chance(CRASH_CHANCE)) device.disk.crashAfter(random.integer(0, 15));
          return act(new User(device.store, random, device.undos));
        });
      return [name, [weight, happen]];
    }),
  );

const ACTIONS = SUBJECTS.map(watched);
/** These go with any subject. */
const REMEDIES = watched({ ...undo, ...notices });
export const HAPPENINGS: Happenings = Object.assign({}, syncing, ...MISHAPS, ...ACTIONS, REMEDIES);

function draw(random: Random, sets: readonly Happenings[]): string {
  const weights = sets.flatMap((set) => Object.entries(set)).map(([name, [weight]]) => ({ name, weight }));
  let left = random.between(
    0,
    sumOf(weights, ({ weight }) => weight),
  );
  for (const { name, weight } of weights) {
    left -= weight;
    if (left < 0) return name;
  }
  return 'sync';
}

/** Each story keeps to some subjects and mishaps, which makes its steps meet far more often than an even mix would. */
export function storyOf(seed: number): Story {
  const random = new Random(seed);
  const deviceCount = random.integer(3, 5);
  const actions = [REMEDIES, ...random.some(ACTIONS, random.integer(1, 3))];
  const mishaps = [syncing, ...MISHAPS.filter(() => random.chance(0.7))];
  const step = (name: string, device: number): Step => ({ name, device, seed: random.integer(1, 2 ** 30) });
  const isAboutDues = actions.some((set) => 'putOnPlan' in set || 'settleDebts' in set);
  return {
    deviceCount,
    opening: [...OPENING, ...(isAboutDues ? DUES_OPENING : [])].map((name) => step(name, 0)),
    steps: Array.from({ length: STEPS }, () =>
      step(
        draw(random, random.chance(0.6) ? actions : mishaps),
        random.integer(0, random.chance(0.5) ? 1 : deviceCount - 1),
      ),
    ),
  };
}
