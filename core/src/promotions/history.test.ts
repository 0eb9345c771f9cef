import fc from 'fast-check';
import { expect, test } from 'vitest';
import { likelyStep } from './details';
import { ranksFromHistory } from './history';

const rank = (id: string, programmeId: string, order: number, retired = false) => ({
  id,
  programmeId,
  name: id,
  color: '#ffffff',
  secondColor: null,
  order,
  maxStripes: 2,
  retired,
});
const RANKS = [
  rank('white', 'bjj', 0),
  rank('green', 'bjj', 1, true),
  rank('blue', 'bjj', 2),
  rank('yellow', 'judo', 0),
  rank('orange', 'judo', 1),
];
const entries = fc.array(
  fc.record({
    toRankId: fc.constantFrom(...RANKS.map(({ id }) => id), 'deleted'),
    stripes: fc.nat(2),
    date: fc.constantFrom('2025-01-01', '2026-06-30', '2027-03-15'),
    isStart: fc.boolean(),
  }),
);

test('the rank is the highest ever given in each programme, whatever the order or dates of the entries', () => {
  fc.assert(
    fc.property(entries, (history) => {
      const steps = RANKS.flatMap((each) => [0, 1, 2].map((stripes) => ({ rank: each, stripes })));
      const given = steps.filter((step) =>
        history.some(({ toRankId, stripes }) => toRankId === step.rank.id && stripes === step.stripes),
      );
      const highest = ['bjj', 'judo'].flatMap((id) => given.filter((step) => step.rank.programmeId === id).slice(-1));
      expect(ranksFromHistory(history, RANKS)).toMatchObject(highest);
      expect(ranksFromHistory([...history].reverse(), RANKS)).toEqual(ranksFromHistory(history, RANKS));
    }),
    { seed: 1 },
  );
});

test.each([
  ['no belt', null, 0, 'white', 0],
  ['room for a stripe', 'white', 1, 'white', 2],
  ['a full belt, past a retired one', 'white', 2, 'blue', 0],
  ['the very top', 'blue', 2, 'blue', 2],
  ['a belt in another programme only', 'orange', 1, 'white', 0],
])('the likely step from %s', (_, fromId, fromStripes, toRankId, stripes) => {
  const held = RANKS.filter(({ id }) => id === fromId).map((each) => ({ rank: each, stripes: fromStripes }));
  expect(likelyStep(held, RANKS, 'bjj')).toEqual({ toRankId, stripes });
});
