import { markId } from '@rollbook/core/ids';
import { addDays } from '@rollbook/core/time/days';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { promote } from '../promotions/actions';
import { addTestBelts } from '../testing/test-belts';
import { testStore } from '../testing/test-store';
import { readinessOf } from './readiness';

const TODAY = '2027-03-15';
const ago = (days) => addDays(TODAY, -days);

async function whiteBelt(asks, { birthDate = null, stripes = 0, since = '2026-03-15' } = {}) {
  const store = await testStore();
  const belts = await addTestBelts(store);
  const { id } = await store.write(async (db) => {
    await db.update('ranks', { id: belts.white.id, ...asks });
    return db.create('students', { firstName: 'Mara', birthDate, joinedOn: '2020-01-01' });
  });
  await promote(store, [{ studentId: id, toRankId: belts.white.id, stripes, date: since }]);
  const progress = async () => (await store.read((db) => readinessOf(db, [id])))[id]?.[0];
  return { store, id, progress, ...belts };
}

test('classes and training days agree with a naive count', async () => {
  const visit = fc.record({
    daysAgo: fc.integer({ min: 0, max: 14 }),
    status: fc.constantFrom('held', 'held', 'held', 'cancelled'),
    programme: fc.constantFrom('own', 'none', 'other'),
  });
  const story = fc.record({
    visits: fc.array(visit, { maxLength: 40, size: 'max' }),
    needed: fc.integer({ min: 1, max: 12 }),
    countsDays: fc.boolean(),
    stripes: fc.integer({ min: 1, max: 4 }),
    stripeDaysAgo: fc.integer({ min: 0, max: 11 }),
  });
  await fc.assert(
    fc.asyncProperty(story, async ({ visits, needed, countsDays, stripes, stripeDaysAgo }) => {
      const asks = { stripeClasses: needed, beltClasses: needed, countsDays };
      const { store, id, white, programmeId, progress } = await whiteBelt(asks, { since: ago(12) });
      const programmes = { own: programmeId, none: null, other: (await addTestBelts(store, 'Kids')).programmeId };
      await promote(store, [{ studentId: id, toRankId: white.id, stripes, date: ago(stripeDaysAgo) }]);
      await store.write(async (db) => {
        for (const { daysAgo, status, programme } of visits) {
          const times = { startsAt: `${ago(daysAgo)}T09:00`, endsAt: `${ago(daysAgo)}T10:00` };
          const session = { title: 'Class', status, programmeId: programmes[programme], ...times };
          const { id: sessionId } = await db.create('sessions', session);
          await db.create('attendance', { id: markId(id, sessionId), sessionId, studentId: id });
        }
      });

      const from = stripes === 4 ? 12 : stripeDaysAgo;
      const counted = visits.filter((v) => v.status === 'held' && v.programme !== 'other' && v.daysAgo <= from);
      const reached = countsDays ? new Set(counted.map((v) => v.daysAgo)).size : counted.length;
      const short = reached / needed >= 0.8 ? 'near' : 'notYet';
      expect(await progress()).toMatchObject({
        readiness: reached >= needed ? 'ready' : short,
        requirements: [{ measure: countsDays ? 'days' : 'classes', needed, reached }],
      });
    }),
    { numRuns: 30, seed: 1 },
  );
});

test.each([
  ['nothing is asked', {}, {}, 'unknown'],
  ['the months are up today', { stripeMonths: 12 }, {}, 'ready'],
  ['a day is missing', { stripeMonths: 12 }, { since: '2026-03-16' }, 'near'],
  ['over a fifth of the time is missing', { stripeMonths: 16 }, {}, 'notYet'],
  ['the birthday is today', { stripeAge: 16 }, { birthDate: '2011-03-15' }, 'ready'],
  ['the birthday is next month', { stripeAge: 16 }, { birthDate: '2011-04-15' }, 'near'],
  ['the birthday is in December', { stripeAge: 16 }, { birthDate: '2011-12-15' }, 'notYet'],
  ['age goes by the year', { stripeAge: 16, agesByYear: true }, { birthDate: '2011-12-15' }, 'ready'],
  ['only an unknown age is asked', { stripeAge: 16 }, {}, 'unknown'],
  ['all but an unknown age is met', { stripeAge: 16, stripeMonths: 1 }, {}, 'near'],
  ['one of two is far off', { stripeClasses: 10, stripeMonths: 1 }, {}, 'notYet'],
  ['the stripes are full', { stripeClasses: 10, beltMonths: 1 }, { stripes: 4 }, 'ready'],
])('when %s', async (_, asks, student, readiness) => {
  expect((await (await whiteBelt(asks, student)).progress()).readiness).toBe(readiness);
});

test('a retired belt is skipped, and the top of the ladder has no next step', async () => {
  const { store, blue, programmeId, progress } = await whiteBelt({}, { stripes: 4 });
  await store.write((db) => db.update('ranks', { id: blue.id, retired: true }));
  expect(await progress()).toBeUndefined();
  await store.write((db) => db.create('ranks', { programmeId, name: 'Purple', color: '#66329b', order: 2 }));
  expect((await progress()).next).toMatchObject({ rank: { name: 'Purple' }, stripes: 0 });
});
