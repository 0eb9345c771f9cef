import { afterAll, beforeAll, expect, test } from 'vitest';
import { runSeed } from './run-seed';
import { SimulatedServer } from './server';
import { HAPPENINGS, storyOf } from './story';

const SEEDS = Array.from({ length: 200 }, (_, index) => index + 1);

let server;
beforeAll(async () => {
  server = await SimulatedServer.start();
});
afterAll(() => server.real.close());

test('these seeds take every action and meet every mishap', () => {
  const taken = new Set(SEEDS.flatMap((seed) => storyOf(seed).steps.map(({ name }) => name)));
  expect([...taken].sort()).toEqual(Object.keys(HAPPENINGS).sort());
});

test.each(SEEDS)('seed %i keeps every promise', async (seed) => {
  const report = await runSeed(server, seed);
  expect(report === null, report ?? '').toBe(true);
});
