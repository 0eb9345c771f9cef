import { startingBeltOf } from '@rollbook/core/promotions/details';
import type { Promotion, Session } from '@rollbook/core/tables/tables';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { markStudent } from '../attendance/actions';
import { addStudent, editStudent } from '../students/actions';
import { addTestBelts } from '../testing/test-belts';
import { testStore } from '../testing/test-store';
import { correctPromotion, promote, removePromotion } from './actions';
import { currentRanks } from './current-ranks';
import { progressOf } from './progress';
import { historiesOf } from './queries';

const TODAY = '2027-03-15';
const JOINED = '2027-03-01';

/** Ana has a white belt, and had done 7 classes before the records begin. */
async function dojo() {
  const store = await testStore();
  const belts = await addTestBelts(store);
  const start = { ...startingBeltOf(belts.programmeId), rankId: belts.white.id, classesBefore: 7 };
  const ana = await addStudent(store, { firstName: 'Ana', joinedOn: JOINED, belts: [start] });
  async function attend(day: string, details: Partial<Session> = {}) {
    const { id } = await store.write((db) =>
      db.create('sessions', {
        title: 'Class',
        startsAt: `${day}T23:30`,
        endsAt: `${day}T23:59`,
        programmeId: details.programmeId,
      }),
    );
    await markStudent(store, id, ana.id);
    if (details.status) await store.write((db) => db.update('sessions', { id, status: details.status }));
  }
  const progress = async () => (await store.read((db) => progressOf(db, [ana.id])))[ana.id];
  const counts = async () =>
    (await progress())?.ranks.map(({ rank, stripes, atRank, atBelt }) => [
      rank.name,
      stripes,
      atRank.sessions,
      atBelt.sessions,
    ]);
  const latest = async () => (await store.read((db) => historiesOf(db, [ana.id])))[0] as Promotion;
  const step = { studentId: ana.id, toRankId: belts.white.id, stripes: 1, date: TODAY };
  return { store, ...belts, ana, step, attend, progress, counts, latest };
}

test('classes already attended on the day of a promotion count for the rank before', async () => {
  const { store, step, attend, counts } = await dojo();
  for (let visit = 0; visit < 5; visit++) await attend(TODAY);
  expect(await counts()).toEqual([['White', 0, 12, 12]]);
  await promote(store, [step]);
  await attend(TODAY);
  expect(await counts()).toEqual([['White', 1, 1, 13]]);
});

test.each([
  [{ date: '2027-03-16' }, 'date: rankInFuture'],
  [{ date: '2027-02-28' }, 'date: promotedBeforeJoining'],
  [{ stripes: 5 }, 'stripes: tooManyStripes:4'],
  [{ toRankId: 'a47e02d9-15c3-4b6f-9d80-7f31be64c2a5' }, 'toRankId: badId'],
])('%j is refused in a promotion and in a correction', async (fault, reason) => {
  const { store, step, counts, latest } = await dojo();
  await expect(promote(store, [step, { ...step, ...fault }])).rejects.toThrow(reason);
  expect(await counts()).toEqual([['White', 0, 7, 7]]);
  await promote(store, [step]);
  const opened = await latest();
  await expect(correctPromotion(store, opened, { ...opened, ...fault })).rejects.toThrow(reason);
});

test('a lower belt entered later demotes nobody, and each programme has its own rank', async () => {
  const { store, ana, step, blue } = await dojo();
  const judo = await addTestBelts(store, 'Judo');
  await promote(store, [{ ...step, toRankId: blue.id, stripes: 0, date: '2027-03-05' }]);
  await promote(store, [
    { ...step, stripes: 4 },
    { ...step, toRankId: judo.white.id },
  ]);
  expect(await store.read(currentRanks)).toMatchObject({
    [ana.id]: [
      { rank: blue, stripes: 0 },
      { rank: judo.white, stripes: 1 },
    ],
  });
});

test('one Undo takes back a whole grading', async () => {
  const { store, step, white, blue, latest } = await dojo();
  const ben = await addStudent(store, { firstName: 'Ben' });
  const before = await store.read(currentRanks);
  const undo = await promote(
    store,
    [step.studentId, ben.id].map((studentId) => ({ studentId, toRankId: blue.id, date: TODAY })),
  );
  expect(Object.values(await store.read(currentRanks))).toMatchObject(Array(2).fill([{ rank: blue, stripes: 0 }]));
  expect(await latest()).toMatchObject({ fromRankId: white.id, toRankId: blue.id });
  await undo();
  expect(await store.read(currentRanks)).toEqual(before);
});

test('a corrected note keeps the count, a corrected date moves it, and a removal can be undone', async () => {
  const { store, step, attend, counts, latest } = await dojo();
  await attend('2027-03-08');
  await attend('2027-03-10');
  await promote(store, [step]);
  await attend(TODAY);
  const opened = await latest();
  await correctPromotion(store, opened, { ...opened, note: 'Well earned' });
  expect(await counts()).toEqual([['White', 1, 1, 10]]);
  await correctPromotion(store, opened, { ...opened, date: '2027-03-08', stripes: 2 });
  expect(await counts()).toEqual([['White', 2, 2, 10]]);
  const undo = await removePromotion(store, opened.id);
  expect(await counts()).toEqual([['White', 0, 10, 10]]);
  await undo();
  expect(await latest()).toMatchObject({ stripes: 2, note: 'Well earned' });
});

test('a starting belt follows the join date, which may not pass a promotion', async () => {
  const { store, ana, step, attend, counts } = await dojo();
  await attend('2027-02-20');
  expect(await counts()).toEqual([['White', 0, 7, 7]]);
  const moved = await editStudent(store, ana, { joinedOn: '2027-02-20' });
  expect(await counts()).toEqual([['White', 0, 8, 8]]);
  await promote(store, [{ ...step, date: '2027-03-05' }]);
  await expect(editStudent(store, moved, { joinedOn: '2027-03-06' })).rejects.toThrow('joinedOn: joinedAfterPromotion');
});

test('without a belt, sessions count from the join date', async () => {
  const { store, attend, progress, latest } = await dojo();
  await removePromotion(store, (await latest()).id);
  for (const day of ['2027-02-28', JOINED, TODAY]) await attend(day);
  expect(await progress()).toEqual({ ranks: [], sinceJoining: { since: JOINED, sessions: 2 } });
});

const happening = fc.record({
  what: fc.constantFrom('class', 'own class', 'other class', 'cancelled class', 'stripe', 'belt'),
  daysLater: fc.nat(1),
});

test('the counts equal a tally kept by hand as things happen', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(happening, { maxLength: 14, size: 'max' }), async (story) => {
      const { store, programmeId, blue, white, step, attend, counts } = await dojo();
      const judo = await addTestBelts(store, 'Judo');
      let tally = { rank: white, stripes: 0, atRank: 7, atBelt: 7 };
      let dayOfMonth = 1;
      for (const { what, daysLater } of story) {
        dayOfMonth += daysLater;
        const date = `2027-03-${String(dayOfMonth).padStart(2, '0')}`;
        if (what === 'other class') await attend(date, { programmeId: judo.programmeId });
        else if (what === 'cancelled class') await attend(date, { status: 'cancelled' });
        else if (what === 'class' || what === 'own class') {
          await attend(date, what === 'class' ? {} : { programmeId });
          tally = { ...tally, atRank: tally.atRank + 1, atBelt: tally.atBelt + 1 };
        } else if (what === 'belt' ? tally.rank === white : tally.stripes < 4) {
          tally =
            what === 'belt'
              ? { rank: blue, stripes: 0, atRank: 0, atBelt: 0 }
              : { ...tally, stripes: tally.stripes + 1, atRank: 0 };
          await promote(store, [{ ...step, toRankId: tally.rank.id, stripes: tally.stripes, date }]);
        }
      }
      expect(await counts()).toEqual([[tally.rank.name, tally.stripes, tally.atRank, tally.atBelt]]);
    }),
    { seed: 1, numRuns: 60 },
  );
});
