import { addDays, addMonths } from '@rollbook/core/time/days';
import { afterEach, expect, test, vi } from 'vitest';
import { DUES } from '../dues/digest';
import { duesList } from '../dues/list';
import { settleDebts } from '../dues/settle';
import { putOnPlan } from '../plans/enrolments';
import { addPlan } from '../plans/plans';
import { Reader } from '../store/reader';
import { deleteStudent } from '../students/actions';
import { eraseStudent } from '../students/erase';
import { sampleStore } from '../testing/sample-store';
import { staleDigests } from '../testing/stale-digests';
import { testClock, testStore } from '../testing/test-store';
import { DIGESTS, fillDigestsWhenQuiet } from './fill';

const DAY_MS = 24 * 60 * 60 * 1000;
const countKept = (store, id = '%') =>
  store.read((db) => db.value('SELECT count(*) FROM digests WHERE studentId LIKE ?', [id]));
afterEach(() => vi.restoreAllMocks());

async function clubOwing(count, clock = testClock()) {
  const store = await testStore({}, clock);
  const rows = Array.from({ length: count }, (_, index) => ({ firstName: `S${index}`, joinedOn: '2027-01-01' }));
  const ids = (await store.write((db) => db.createAll('students', rows))).map(({ id }) => id);
  const { id: planId } = await addPlan(store, { name: 'Monthly', kind: 'recurring', amountMinor: 5000 });
  await putOnPlan(store, ids, { planId, fromMonth: '2027-01' });
  return { store, ids };
}

const earlier = (row) => ({ fromMonth: addMonths(row.fromMonth, -2) });
/** For each table, the order in which its rows matter to today's figures, and an edit that moves them. */
const EDITS = {
  students: ['id', (row) => ({ status: row.status === 'active' ? 'archived' : 'active', leftOn: null })],
  sessions: ["status = 'held' DESC, startsAt DESC", () => ({ status: 'cancelled' })],
  attendance: ['markedAt DESC', () => ({})],
  promotions: ['date DESC', (row) => ({ date: addDays(row.date, -40) })],
  payments: ['paidOn DESC', (row) => ({ amountMinor: row.amountMinor - 100 })],
  enrolments: ['fromMonth DESC', earlier],
  pauses: ['fromMonth DESC', earlier],
  waivers: ['month DESC', (row) => ({ month: addMonths(row.month, -1) })],
  planPrices: ['fromMonth DESC', (row) => ({ amountMinor: row.amountMinor + 100 })],
  feePlans: ['id', (row) => ({ everyMonths: row.everyMonths + 1 })],
  ranks: ['"order"', () => ({ stripeClasses: 3, beltClasses: 3 })],
};

test.each(Object.keys(EDITS))('digests stay right when %s are edited, moved, dropped and put back', async (table) => {
  const store = await sampleStore('small');
  const [order, edit] = EDITS[table];
  const students = await store.read((db) => db.rows('students', "WHERE status = 'active'"));
  await store.maintain(async (tx) => {
    const [{ studentId }, { studentId: otherId }] = await tx.rows('enrolments', 'WHERE planId IS NOT NULL');
    await tx.putRows('waivers', [{ id: 'waiver', studentId, month: '2027-02' }]);
    await tx.putRows('pauses', [{ id: 'pause', studentId: otherId, fromMonth: '2027-02' }]);
  });
  const rows = await store.read((db) => db.rows(table, `ORDER BY ${order} LIMIT 2`));
  expect(await staleDigests(store)).toEqual([]);
  const write = async (work) => {
    await store.maintain(work);
    expect(await staleDigests(store)).toEqual([]);
  };
  for (const row of rows) {
    const moved = row.studentId && { studentId: students.find(({ id }) => id !== row.studentId).id };
    await write((tx) => tx.putRows(table, [{ ...row, ...edit(row), ...moved }]));
    await write((tx) => tx.dropRows(table, [row.id]));
    await write((tx) => tx.putRows(table, [row]));
  }
});

test('the check notices a row that was written behind the store’s back', async () => {
  const { store, ids } = await clubOwing(2);
  await staleDigests(store);
  await store.maintain((tx) => tx.query("UPDATE enrolments SET fromMonth = '2027-02' WHERE studentId = ?", [ids[0]]));
  expect(await staleDigests(store)).toEqual([
    expect.stringContaining(`dues of ${ids[0]}`),
    expect.stringContaining(`charges of ${ids[0]}`),
  ]);
});

test('a payment has one student worked out again, and a new day everyone', async () => {
  const clock = testClock();
  const { store } = await clubOwing(3, clock);
  const [{ debts }] = (await store.read(duesList)).households;
  const workOut = vi.spyOn(DUES, 'workOut');
  await settleDebts(store, debts);
  expect((await store.read(duesList)).households).toHaveLength(2);
  expect(workOut.mock.calls.map(([, ids]) => ids)).toEqual([[debts[0].id]]);
  clock.advance(20 * DAY_MS);
  expect((await store.read(duesList)).households).toHaveLength(3);
});

test('another build of the app works them all out again', async () => {
  const { store, ids } = await clubOwing(3);
  await store.read(duesList);
  const workOut = vi.spyOn(DUES, 'workOut');
  await store.read(duesList);
  expect(workOut).not.toHaveBeenCalled();
  store.context.build = 'next';
  await store.read(duesList);
  expect(workOut.mock.calls[0][1].toSorted()).toEqual(ids.toSorted());
});

test('a save goes ahead of a list that has many students to work out, and the list shows it', async () => {
  const { store, ids } = await clubOwing(120);
  const [{ households }] = await Promise.all([store.read(duesList), deleteStudent(store, ids[0])]);
  expect(households).toHaveLength(119);
});

test('a full device still lists who owes', async () => {
  const { store } = await clubOwing(120);
  const { query } = Reader.prototype;
  vi.spyOn(Reader.prototype, 'query').mockImplementation(function (sql, params) {
    return sql.startsWith('INSERT')
      ? Promise.reject(new Error('database or disk is full'))
      : query.call(this, sql, params);
  });
  expect((await store.read(duesList)).households).toHaveLength(120);
});

test('they are filled once the club is quiet, and go with a student who is erased or deleted', async () => {
  const clock = testClock();
  const store = await sampleStore('small', { clock });
  const [erased, deleted] = await store.read((db) => db.rows('students', "WHERE status = 'active'"));
  const stop = fillDigestsWhenQuiet(store);
  expect(await countKept(store)).toBe(0);
  clock.advance(2000);
  await expect.poll(() => countKept(store, erased.id)).toBe(DIGESTS.length);
  stop();
  await eraseStudent(store, erased.id);
  await deleteStudent(store, deleted.id);
  expect([await countKept(store, erased.id), await countKept(store, deleted.id)]).toEqual([0, 0]);
});
