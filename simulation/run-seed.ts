import { type Failure, play } from './play';
import type { SimulatedServer } from './server';
import { type Story, storyOf } from './story';

/** Null if the seed's story keeps every promise, and otherwise a report with the shortest story found that breaks it. */
export async function runSeed(server: SimulatedServer, seed: number): Promise<string | null> {
  const story = storyOf(seed);
  const failure = await play(server, story);
  if (!failure) return null;
  const { message, story: lines } = await shrink(server, story, failure);
  return [`Seed ${seed} fails. ${message}`, ...lines, `To repeat: npm run fuzz -- 1 ${seed}`]
    .join('\n')
    .replace(/([0-9a-f]{4})[0-9a-f]{4}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g, '$1');
}

/** Leaves out ever smaller runs of steps, for as long as the same promise breaks. */
async function shrink(server: SimulatedServer, story: Story, failure: Failure): Promise<Failure> {
  let shortest = { steps: story.steps, failure };
  for (const size of [16, 8, 4, 2, 1, 1]) {
    for (let end = shortest.steps.length; end > 0; end -= size) {
      const steps = shortest.steps.filter((_, index) => index < end - size || index >= end);
      const found = await play(server, { ...story, steps });
      if (found?.promise === failure.promise) shortest = { steps, failure: found };
    }
  }
  return shortest.failure;
}
