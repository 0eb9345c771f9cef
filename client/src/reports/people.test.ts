import { ALL_TIME } from '@rollbook/core/time/days';
import { beforeAll, expect, test } from 'vitest';
import { mergeStudents } from '../students/merge';
import { sampleStore } from '../testing/sample-store';
import { testStore } from '../testing/test-store';
import { busiestClasses } from './classes';
import { peopleReport } from './people';
import { reportSubjects } from './subjects';

const TODAY = '2027-03-15';
const PERIODS = [ALL_TIME, { from: '2026-11-10', to: '2027-01-20' }];
const TEACHERS = ['José', 'José', 'jose', 'Mia', null];
let store;
let rows;

/** A generated club, with leavers of unknown day, a merged former visitor, a future start and names typed two ways. */
beforeAll(async () => {
  store = await sampleStore('small');
  const [twin, kept] = await store.write(async (db) => {
    for (const [index, { id }] of (await db.rows('sessions', "WHERE status = 'held' ORDER BY startsAt, id")).entries())
      await db.update('sessions', { id, taughtBy: TEACHERS[index % 5], status: index % 23 ? 'held' : 'cancelled' });
    for (const [index, { id }] of (await db.rows('students', 'ORDER BY id')).entries())
      if (index % 4 === 0) await db.update('students', { id, status: 'archived', leftOn: null });
    await db.create('students', { firstName: 'Never', joinedOn: '2026-12-01', status: 'archived' });
    await db.create('students', { firstName: 'Soon', joinedOn: '2027-03-20' });
    const twin = await db.create('students', { firstName: 'Twin', joinedOn: '2026-12-03' });
    await db.create('visitors', { name: 'Twin', studentId: twin.id });
    return [twin, await db.create('students', { firstName: 'Twin', joinedOn: '2026-12-02' })];
  });
  await mergeStudents(store, twin.id, kept.id);
  rows = await store.read(async (db) => ({
    students: (await db.rows('students')).filter(({ id }) => id !== twin.id),
    formerVisitors: [kept.id, ...(await db.rows('visitors')).map(({ studentId }) => studentId)],
    held: await db.rows('sessions', "WHERE status = 'held'"),
    marks: await db.rows('attendance'),
  }));
});

const reportOf = (period) =>
  store.read((db) => peopleReport(db, { period, grain: 'week', weekStart: 1, today: TODAY }));
const heldIn = ({ from, to }) => rows.held.filter(({ startsAt }) => startsAt >= from && startsAt <= `${to}T24`);

test.each(PERIODS)('joined, left and active from $from equal a naive count', async (period) => {
  const starts = new Map(rows.held.map(({ id, startsAt }) => [id, startsAt]));
  const people = rows.students
    .filter(({ joinedOn }) => joinedOn <= TODAY)
    .map(({ id, status, joinedOn, leftOn }) => {
      const visits = rows.marks.filter((mark) => mark.studentId === id).map((mark) => starts.get(mark.sessionId) ?? '');
      const last = leftOn ?? [joinedOn, ...visits].sort().at(-1);
      return { id, joined: joinedOn.slice(0, 7), left: status === 'active' ? '9999' : last.slice(0, 7) };
    });
  const count = (holds) => people.filter(holds).length;
  const naive = (from, to) => ({
    joined: count(({ joined }) => joined >= from && joined <= to),
    visitorsJoined: count(({ id, joined }) => joined >= from && joined <= to && rows.formerVisitors.includes(id)),
    left: count(({ left }) => left >= from && left <= to),
    active: count(({ joined, left }) => joined <= to && left > to),
  });
  const { spans, total } = (await reportOf(period)).membership;
  expect(spans).toMatchObject(spans.map(({ from }) => naive(from.slice(0, 7), from.slice(0, 7))));
  expect(total).toEqual(naive(period.from.slice(0, 7), [period.to, TODAY].sort()[0].slice(0, 7)));
  expect(total.visitorsJoined).toBeGreaterThan(0);
});

test.each(PERIODS)('classes taught from $from equal a naive count', async (period) => {
  const count = (...names) => heldIn(period).filter(({ taughtBy }) => names.includes(taughtBy)).length;
  expect((await reportOf(period)).teachers).toEqual({
    named: [
      { name: 'José', sessions: count('José', 'jose') },
      { name: 'Mia', sessions: count('Mia') },
    ],
    unnamed: count(null),
  });
});

test.each(PERIODS)('the busiest classes from $from equal a naive count', async (period) => {
  const sizes = {};
  for (const { id, startsAt, title } of heldIn(period).filter(({ kind }) => kind === 'training')) {
    const slot = `${new Date(`${startsAt}Z`).getUTCDay() || 7} ${startsAt.slice(11)} ${title}`;
    sizes[slot] = [...(sizes[slot] ?? []), rows.marks.filter(({ sessionId }) => sessionId === id).length];
  }
  const naive = Object.entries(sizes).map(([slot, all]) => [
    slot,
    Math.round((all.reduce((a, b) => a + b) * 10) / all.length) / 10,
  ]);
  const classes = await store.read((db) => busiestClasses(db, period));
  const found = classes.map(({ weekday, time, title, average }) => [`${weekday} ${time} ${title}`, average]);
  expect(new Map(found)).toEqual(new Map(naive));
  expect(found.map(([, average]) => average)).toEqual(naive.map(([, average]) => average).sort((a, b) => b - a));
});

test('a part of Reports appears only once it has something to say', async () => {
  expect(await (await testStore()).read(reportSubjects)).toEqual([]);
  expect(await store.read(reportSubjects)).toEqual(['attendance', 'people', 'money']);
  expect((await reportOf({ from: '1990-01-01', to: '1990-12-31' })).membership).toBeNull();
});
