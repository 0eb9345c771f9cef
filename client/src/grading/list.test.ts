import {
  beltsToBuy,
  inSections,
  isDue,
  isReady,
  shownCandidates,
  stepsOpenTo,
} from '@rollbook/core/grading/candidates';
import { expect, test } from 'vitest';
import { progressOf } from '../promotions/progress';
import { beltTimeline } from '../promotions/timeline';
import { sampleStore } from '../testing/sample-store';
import { addTestBelts } from '../testing/test-belts';
import { testStore } from '../testing/test-store';
import { promoteCandidates } from './actions';
import { certificatesOf } from './certificates';
import { countDue, gradingList } from './list';

const TODAY = '2027-03-15';
const everyone = { query: '', programmeId: null, groupId: null };

test('a club with no requirements finds people by name, and promotes all of them or none', async () => {
  const store = await testStore();
  const { white } = await addTestBelts(store);
  await store.write((db) =>
    db.createAll('students', [
      { firstName: 'Mara', joinedOn: '2026-01-01' },
      { firstName: 'Marek', joinedOn: '2027-03-10' },
      { firstName: 'Marit', joinedOn: '2026-01-01', status: 'archived' },
    ]),
  );
  const before = await store.read(gradingList);
  expect(shownCandidates(before.candidates, everyone, () => false)).toEqual([]);
  const found = shownCandidates(before.candidates, { ...everyone, query: 'mar' }, () => false);
  expect(beltsToBuy(found, before.ranks)).toMatchObject([{ rank: white, count: 2 }]);

  await expect(promoteCandidates(store, found, '2027-03-01')).rejects.toThrow('promotedBeforeJoining');
  expect(await store.read(gradingList)).toEqual(before);

  const undo = await promoteCandidates(store, found, TODAY);
  const { awards } = await store.read((db) => certificatesOf(db, TODAY));
  expect(awards.map(({ firstName }) => firstName)).toEqual(['Mara', 'Marek']);
  const { candidates, ranks } = await store.read(gradingList);
  expect(beltsToBuy(candidates, ranks)).toEqual([]);
  expect(stepsOpenTo(candidates[0], ranks).map(({ stripes }) => stripes)).toEqual([1, 2, 3, 4, 0, 1, 2, 3, 4]);

  await undo();
  expect(await store.read(gradingList)).toEqual(before);
  await expect(store.read((db) => certificatesOf(db, TODAY))).rejects.toThrow('nobodyPromoted');
});

test('in a generated club, everyone due stands once, and a timeline ends at the belt that is worn', async () => {
  const store = await sampleStore('small');
  const { candidates, programmes, groups } = await store.read(gradingList);
  const due = candidates.filter(isDue);
  expect(due.some(isReady)).toBe(true);
  expect(await store.read(countDue)).toBe(new Set(due.map(({ studentId }) => studentId)).size);
  const listed = inSections(due, programmes, groups).flatMap((section) => section.candidates);
  expect(listed.map(({ key }) => key).sort()).toEqual(due.map(({ key }) => key).sort());

  for (const { studentId } of due) {
    const worn = (await store.read((db) => beltTimeline(db, studentId))).filter(({ until }) => !until);
    const { ranks } = (await store.read((db) => progressOf(db, [studentId])))[studentId];
    expect(worn).toEqual(ranks.map(({ rank, stripes, atBelt }) => ({ rank, stripes, until: null, ...atBelt })));
  }
});
