import { startTestServer } from '@rollbook/server/testing/test-server';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { markStudent } from '../attendance/actions';
import { startTestClub } from '../testing/test-club';
import { applyNotice, discardNotice, reassignNotice } from './fixes';
import { firstPendingEntries } from './kept-entries';
import { addNotices } from './notices';
import { countSetAside, listReviews } from './set-aside';

let server, club, a, b, student, session;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  club = await startTestClub(server);
  ({ a, b, student, session } = club);
});

const reviews = (device) => device.store.read((db) => listReviews(db, 20));
const kinds = ({ fixes }) => fixes.map(({ kind }) => kind);
const pay = (device, studentId) =>
  device.create('payments', { studentId, amountMinor: 5000, method: 'cash', paidOn: '2027-03-01' });

/** Stands for an older app, whose rules let through what the server's do not. */
async function addRefusedStudent() {
  const added = await b.create('students', { firstName: 'Ivo', joinedOn: '2026-01-05', notes: 'Asthma' });
  await b.store.maintain((tx) => tx.putRows('students', [{ ...added, firstName: 'I'.repeat(99) }]));
  return added;
}

test('a refused text is corrected, and a fix that fails keeps the entry', async () => {
  const { id } = await addRefusedStudent();
  await pay(b, id);
  await b.sync();
  const [own, payment] = await reviews(b);
  expect([own.fixes, kinds(payment)]).toEqual([
    [{ kind: 'correct', field: 'firstName' }],
    ['restoreParent', 'reassign'],
  ]);
  await expect(applyNotice(b.store, payment.notice.id)).rejects.toThrow('tooLong');
  expect(await b.store.read(countSetAside)).toBe(2);

  await applyNotice(b.store, own.notice.id, { firstName: 'Ivo' });
  expect((await reviews(b)).map(kinds)).toEqual([['apply', 'reassign']]);
  await applyNotice(b.store, payment.notice.id);
  for (const device of await club.everywhere()) {
    expect(await device.find('students', id)).toMatchObject({ firstName: 'Ivo', notes: 'Asthma' });
    expect(await device.all('payments')).toMatchObject([{ studentId: id }]);
    expect(await reviews(device)).toEqual([]);
  }
});

test('a payment and a mark without their student go to another', async () => {
  const { id } = await addRefusedStudent();
  await pay(b, id);
  await markStudent(b.store, session.id, id);
  await b.sync();
  for (const { notice } of (await reviews(b)).slice(1)) await reassignNotice(b.store, notice.id, student.id);
  for (const device of await club.everywhere()) {
    expect(await device.all('payments')).toMatchObject([{ studentId: student.id, amountMinor: 5000 }]);
    expect(await device.all('attendance')).toMatchObject([{ studentId: student.id }]);
  }
});

test('a student whom a colleague deleted comes back with the edit and the payment', async () => {
  await b.update('students', { id: student.id, notes: 'Left-handed' });
  await pay(b, student.id);
  await a.remove('students', student.id);
  await a.sync();
  await b.sync();
  await applyNotice(b.store, (await reviews(b))[0].notice.id);
  for (const device of await club.everywhere()) {
    expect(await device.all('students')).toMatchObject([{ notes: 'Left-handed' }]);
    expect(await device.all('payments')).toHaveLength(1);
  }
});

test('overruled values replace only their own fields, and Discard can be undone', async () => {
  const row = { ...student, notes: 'Mine', contact: 'stale' };
  await b.store.maintain((tx) => addNotices(tx, [{ kind: 'overruled', table: 'students', row, fields: ['notes'] }]));
  await a.update('students', { id: student.id, notes: 'Theirs', contact: '555' });
  await club.everywhere();
  const [review] = await reviews(b);
  expect([review.row.notes, review.current?.row.notes]).toEqual(['Mine', 'Theirs']);
  const undo = await discardNotice(b.store, review.notice);
  expect(await reviews(b)).toEqual([]);
  await undo();
  await applyNotice(b.store, review.notice.id);
  for (const device of await club.everywhere())
    expect(await device.all('students')).toMatchObject([{ notes: 'Mine', contact: '555' }]);
});

test('what only the owner may change offers an instructor no fix', async () => {
  const row = await a.create('groups', { name: 'Kids', color: '#112233' });
  await b.store.maintain((tx) => addNotices(tx, [{ kind: 'overruled', table: 'groups', row, fields: [] }]));
  expect(await reviews(b)).toMatchObject([{ isOwnersOnly: true, fixes: [] }]);
});

test('the list of pending entries is capped, and their count is not', async () => {
  for (let count = 0; count < 5; count++) await pay(b, student.id);
  const { entries, total } = await b.store.read((db) => firstPendingEntries(db, 3));
  expect([entries.length, total]).toEqual([3, 5]);
});
