import { BELT_COLORS } from '@rollbook/core/belts/colors';
import { CREATE, LEAVE_OUT } from '@rollbook/core/import/matching/questions';
import { TABLE_NAMES } from '@rollbook/core/tables/tables';
import { addDays } from '@rollbook/core/time/days';
import { startTestServer } from '@rollbook/server/testing/test-server';
import { beforeEach, describe, expect, test } from 'vitest';
import { listRanks } from '../belts/queries';
import { deriveOccurrences } from '../series/derive';
import { addStudent, deleteStudent } from '../students/actions';
import { eraseStudent } from '../students/erase';
import { mergeStudents } from '../students/merge';
import { addTestBelts } from '../testing/test-belts';
import { startTestClub } from '../testing/test-club';
import { testStore } from '../testing/test-store';
import { planImport } from './plan';
import { runImport } from './run';

let store;
beforeEach(async () => {
  store = await testStore();
});

const DEFAULTS = {
  students: { groups: [] },
  attendance: { date: '2027-03-01' },
  promotions: { date: '2027-03-01' },
  payments: { paidOn: '2027-03-01', amountMinor: 5000, currency: 'EUR' },
};
const ANA = { firstName: 'Ana', lastName: 'Simões' };
const file = (given) => ({
  ...Object.fromEntries(
    Object.entries(DEFAULTS).map(([kind, usual]) => [
      kind,
      (given[kind] ?? []).map((record, index) => ({ row: index + 2, ...ANA, ...usual, ...record })),
    ]),
  ),
  problems: [],
});
const plan = (given, choices?) => store.read((db) => planImport(db, file(given), choices));
const run = async (given, choices?) => runImport(store, await plan(given, choices));
const all = (table, clause = 'ORDER BY rowid') => store.read((db) => db.rows(table, clause));
const create = (table, row) => store.write((db) => db.create(table, row));
const everything = () => Promise.all(TABLE_NAMES.map((table) => all(table, 'ORDER BY id')));
const causes = ({ problems }) => problems.map(({ row, problem }) => [row, problem]);

const MIXED = {
  students: [{ belt: 'Azul', stripes: 2, groups: ['Adults'] }, { firstName: 'Bia' }],
  attendance: [{}, { firstName: 'Tom', isVisitor: true }, { firstName: 'Tom', isVisitor: true, date: '2027-03-02' }],
  promotions: [{ firstName: 'Bia', belt: 'Roxa' }],
  payments: [{}, {}, { firstName: 'Tom', isVisitor: true }],
};

describe('a whole import', () => {
  test('does what its plan says, adds nothing a second time, and can be undone and done again', async () => {
    const empty = await everything();
    const planned = await plan(MIXED);
    expect(await everything()).toEqual(empty);
    const { adds, undo } = await runImport(store, planned);
    expect(adds).toEqual(planned.adds);
    expect(adds).toMatchObject({ students: 2, visitors: 1, attendance: 3, sessions: 2, payments: 3, ranks: 2 });
    expect(await all('payments')).toHaveLength(3);
    const full = await everything();
    expect(await plan(MIXED)).toMatchObject({ hasChanges: false, problems: [] });
    await undo();
    expect(await everything()).toEqual(empty);
    await run(MIXED);
    expect(await everything()).toEqual(full);
  });

  test('of thousands of rows keeps the indexes and the charts right, and finds a class that has moved', async () => {
    const schema = () => store.read((db) => db.query('SELECT name, sql FROM sqlite_master ORDER BY name'));
    const charted = () =>
      store.read(async (db) => [
        await db.value('SELECT sum(participants) FROM dayTallies'),
        await db.value('SELECT sum(trainings) FROM trainingTallies'),
      ]);
    const rowsOf = (field) =>
      Array.from({ length: 1200 }, (_, at) => ({
        lastName: `Simões ${at % 30}`,
        [field]: addDays('2027-03-01', -Math.floor(at / 30)),
      }));
    const given = { attendance: rowsOf('date'), payments: rowsOf('paidOn') };
    await run({ attendance: [{ firstName: 'Rui' }] });
    const [before, indexes] = [await everything(), await schema()];
    const { undo } = await run(given);
    expect([await charted(), await schema()]).toEqual([[1201, 1201], indexes]);
    expect(await all('payments', "JOIN pending USING (id) WHERE kind = 'save'")).toHaveLength(1200);
    const [{ id }] = await all('sessions', 'ORDER BY startsAt');
    await store.write((db) => db.update('sessions', { id, startsAt: '2026-06-01T18:00', endsAt: '2026-06-01T19:00' }));
    expect(await plan(given)).toMatchObject({ hasChanges: false, alreadyThere: { attendance: 1200, payments: 1200 } });
    await undo();
    expect([await charted(), await everything()]).toEqual([[1, 1], before]);
  });

  test('leaves nothing behind if it fails midway', async () => {
    const empty = await everything();
    const failLate = (share) => {
      if (share > 0.9) throw new Error('Stopped');
    };
    await expect(runImport(store, await plan(MIXED), failLate)).rejects.toThrow('Stopped');
    expect(await everything()).toEqual(empty);
  });

  test('is the owner’s alone, and makes one set of rows when two offline devices import one file', async () => {
    const server = await startTestServer();
    const club = await startTestClub(server);
    const order = { records: file(MIXED), choices: {} };
    await expect(runImport(club.b.store, order)).rejects.toThrow('ownerOnly');
    const laptop = (await club.everywhere()).at(-1);
    await runImport(club.a.store, order);
    await runImport(laptop.store, order);
    await laptop.sync();
    for (const device of await club.everywhere()) {
      const tables = ['students', 'attendance', 'payments', 'promotions', 'ranks', 'groups', 'visitors'] as const;
      const counts = await Promise.all(tables.map(async (table) => (await device.all(table)).length));
      expect(counts).toEqual([3, 3, 3, 2, 2, 1, 1]);
      expect([await device.pending(), await device.notices()]).toEqual([0, []]);
    }
    await server.close();
  });
});

describe('students', () => {
  test('only fills the gaps of one whom the club typed in', async () => {
    await addStudent(store, { ...ANA, contact: 'typed', joinedOn: '2027-01-01' });
    const row = { firstName: 'ANA', lastName: 'simoes', contact: 'file', notes: 'New', status: 'archived' };
    expect(await run({ students: [row], attendance: [{ date: '2026-01-01' }] })).toMatchObject({ completed: 1 });
    expect(await all('students')).toMatchObject([
      { ...ANA, contact: 'typed', notes: 'New', status: 'active', joinedOn: '2027-01-01' },
    ]);
  });

  test('keeps a family and namesakes apart, and never guesses between namesakes', async () => {
    const students = [
      { birthDate: '1980-01-01', contact: 'home' },
      { birthDate: '2012-01-01', contact: 'home' },
      { firstName: 'Rui', contact: 'home' },
    ];
    expect((await run({ students })).adds.students).toBe(3);
    expect((await plan({ students: students.toReversed() })).hasChanges).toBe(false);
    const unsure = await plan({ payments: [{}] });
    expect(causes(unsure)).toEqual([[2, 'whichNamesake']]);
    const [{ key, options, answer }] = unsure.questions;
    expect([answer, options.length]).toEqual([null, 2]);
    await run({ payments: [{}] }, { [key]: options[1].id });
    expect(await all('payments')).toMatchObject([{ studentId: options[1].id }]);
  });

  test('tells namesakes apart by Student ID across files', async () => {
    await run({ payments: [{ studentId: 'a' }] });
    await run({ attendance: [{ studentId: 'b' }] });
    await run({ students: [{ studentId: 'a' }, { studentId: 'b' }] });
    expect(await all('students')).toHaveLength(2);
  });

  test('proposes the one student whom a short or reversed name fits', async () => {
    const { id } = await addStudent(store, ANA);
    const attendance = [{ lastName: 'S.' }, { firstName: 'Simoes', lastName: 'Ana' }, { lastName: 'Costa' }];
    const { questions } = await plan({ attendance });
    expect(questions.map(({ answer }) => answer)).toEqual([id, id, CREATE]);
    expect(causes(await plan({ attendance }, { [questions[2].key]: LEAVE_OUT }))).toEqual([[4, 'nameLeftOut']]);
  });

  test('offers the student whose name is a letter off, and leaves the choice to the user', async () => {
    await run({ students: [{ firstName: 'Dana', lastName: 'Whitlock' }] });
    for (const kind of ['students', 'payments']) {
      const { questions } = await plan({ [kind]: [{ firstName: 'Danna', lastName: 'Whitlock' }] });
      expect(questions).toMatchObject([{ answer: CREATE, options: [{ name: 'Dana Whitlock' }] }]);
    }
  });

  test('brings back neither a corrected name, a merged duplicate nor erased details', async () => {
    const given = { students: [{ contact: 'secret' }, { firstName: 'Anna' }, { firstName: 'Riu' }] };
    await run(given);
    const [ana, anna, riu] = await all('students');
    await store.write((db) => db.update('students', { id: riu.id, firstName: 'Rui' }));
    await mergeStudents(store, anna.id, ana.id);
    await run({ payments: [{ firstName: 'Anna' }] });
    expect(await all('payments')).toMatchObject([{ studentId: ana.id }]);
    expect((await plan(given)).hasChanges).toBe(false);
    await eraseStudent(store, ana.id);
    expect((await plan(given)).hasChanges).toBe(false);
    await run({ payments: [{ studentId: ana.id, note: 'secret', amountMinor: 1 }] });
    expect(JSON.stringify(await everything())).not.toContain('secret');
    await deleteStudent(store, ana.id);
    expect(causes(await plan(given))).toEqual([
      [2, 'erasedBefore'],
      [3, 'erasedBefore'],
    ]);
  });

  test('does not bring back a merged namesake whose birth date was wrong', async () => {
    const given = { students: [{ birthDate: '1990-01-02' }, { birthDate: '1990-02-01' }] };
    await run(given);
    const [kept, duplicate] = await all('students');
    await mergeStudents(store, duplicate.id, kept.id);
    expect(await plan(given)).toMatchObject({ hasChanges: false, problems: [] });
  });

  test('join at their earliest record, also when it comes in a later file', async () => {
    expect((await run({ students: [{ belt: 'White' }] })).defaults.joinedToday).toBe(1);
    expect((await run({ attendance: [{ date: '2026-05-04' }] })).defaults.joinedEarlier).toBe(1);
    expect(await all('students')).toMatchObject([{ joinedOn: '2026-05-04' }]);
    expect(await all('promotions')).toMatchObject([{ date: '2026-05-04', isStart: true }]);
  });
});

describe('belts', () => {
  test('match in any language, new ones find their place, and bad rows are listed', async () => {
    const { white, blue } = await addTestBelts(store);
    const promotions = [
      { belt: 'Faixa azul' },
      { belt: 'Branca', date: '2026-01-01' },
      { belt: 'Gelb', stripes: 5, firstName: 'Bia' },
      { belt: 'Yellow belt', firstName: 'Rui' },
      { belt: 'Blue', stripes: 5, firstName: 'Leo' },
      { belt: 'Black', date: '2028-01-01', firstName: 'Leo' },
    ];
    expect(causes(await run({ promotions }))).toEqual([
      [6, 'stripesOverLimit:4'],
      [7, 'beltInFuture'],
    ]);
    expect(await store.read(listRanks)).toMatchObject([
      { name: 'White' },
      { name: 'Gelb', color: BELT_COLORS.yellow, maxStripes: 5 },
      { name: 'Blue' },
    ]);
    expect(await all('students')).toHaveLength(3);
    expect(await all('promotions', `WHERE toRankId = '${blue.id}'`)).toMatchObject([{ fromRankId: white.id }]);
  });

  test('the promotion that gave an imported starting belt takes its place', async () => {
    await run({ students: [{ belt: 'Blue' }] });
    await run({ promotions: [{ belt: 'Blue' }] });
    expect(await all('promotions')).toMatchObject([{ isStart: false, date: '2027-03-01' }]);
    expect((await plan({ promotions: [{ belt: 'Blue' }] })).hasChanges).toBe(false);
  });
});

describe('attendance', () => {
  const session = (title, time, more = {}) =>
    create('sessions', { title, startsAt: `2027-03-01T${time}`, endsAt: '2027-03-01T21:00', ...more });

  test('holds an untouched occurrence at the time of checking in, until it is undone', async () => {
    const lineageId = store.context.newId();
    const times = { startTime: '18:00', endTime: '19:00', startDate: '2027-03-01', count: 2 };
    await create('series', { id: lineageId, lineageId, rule: 'weekly', weekdays: [1], title: 'Judo', ...times });
    await store.maintain((tx) => deriveOccurrences(tx));
    const { undo } = await run({ attendance: [{ time: '17:52', title: 'Evening class' }] });
    expect(await all('sessions', 'ORDER BY startsAt')).toMatchObject([{ status: 'held' }, { status: 'planned' }]);
    await undo();
    expect(await all('sessions')).toMatchObject([{ status: 'planned' }, { status: 'planned' }]);
  });

  test('lists rows of a cancelled session or a future day, and makes a session for a parallel class', async () => {
    await session('Kids', '18:00', { status: 'cancelled' });
    const attendance = [{ time: '18:00', title: 'kids' }, { time: '18:00', title: 'Adults' }, { date: '2027-03-16' }];
    expect(causes(await run({ attendance }))).toEqual([
      [2, 'attendedCancelled'],
      [4, 'attendedInFuture'],
    ]);
    expect(await all('sessions')).toMatchObject([{ status: 'cancelled' }, { title: 'Adults', status: 'held' }]);
  });

  test('with only a day, goes to the class of the student’s group, or else to a session of its own', async () => {
    const group = await create('groups', { name: 'Kids', color: '#000000' });
    await addStudent(store, { ...ANA, groupIds: [group.id] });
    await session('Adults', '19:00');
    const kids = await session('Kids', '17:00', { groupIds: [group.id] });
    const given = { attendance: [{}, { firstName: 'Rui' }, { firstName: 'Leo' }] };
    expect((await run(given)).defaults).toMatchObject({ sessionHeld: 1, sessionMade: 1 });
    expect(await all('attendance', `WHERE sessionId = '${kids.id}'`)).toHaveLength(1);
    expect((await plan(given)).hasChanges).toBe(false);
  });
});

test('a payment that the club typed or corrected is not added again', async () => {
  const { id } = await addStudent(store, ANA);
  await create('payments', {
    studentId: id,
    amountMinor: 5000,
    method: 'cash',
    paidOn: '2027-03-05',
    periodMonth: '2027-03',
  });
  const given = { payments: [{ periodMonth: '2027-03' }, { periodMonth: '2027-02', paidOn: '2027-02-01' }] };
  expect(await run(given)).toMatchObject({ adds: { payments: 1 }, defaults: { methodOther: 1 } });
  const [, imported] = await all('payments');
  await store.write((db) => db.update('payments', { id: imported.id, amountMinor: 4500 }));
  expect((await plan(given)).hasChanges).toBe(false);
});
