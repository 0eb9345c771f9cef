import { ALL_TIME } from '@rollbook/core/time/days';
import { startTestServer } from '@rollbook/server/testing/test-server';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { restoreDeleted } from '../deleted/restore';
import { putOnPlan } from '../plans/enrolments';
import { addPlan } from '../plans/plans';
import { startTestClub } from '../testing/test-club';
import { correctPayment, deletePayment, keepAsDistinct, recordPayment } from './actions';
import { paymentsIn, recentDoubts } from './queries';
import { correctRefund, recordRefund } from './refunds';

let server, club, a, b;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  club = await startTestClub(server);
  ({ a, b } = club);
});

const MARCH = { amountMinor: 5000, method: 'cash', paidOn: '2027-03-01', periodMonth: '2027-03' } as const;
const pay = (device, details = {}) => recordPayment(device.store, { ...MARCH, payerId: club.student.id, ...details });

/** Newest first, on every device, and in the banner too. */
async function expectDoubts(doubts) {
  for (const { store } of await club.everywhere()) {
    const flagsOf = async (query) => (await store.read(query)).map(({ doubt }) => doubt);
    expect(await flagsOf((db) => paymentsIn(db, ALL_TIME))).toEqual(doubts);
    expect(await flagsOf((db) => recentDoubts(db, '2027-03-15'))).toEqual(doubts.filter(Boolean));
  }
}

async function syncedPayment() {
  const payment = await pay(a);
  await club.everywhere();
  return payment;
}

test('one payment entered on two devices is kept twice and flagged, until one is deleted or both are kept', async () => {
  await pay(a);
  const { id } = await pay(b, { paidOn: '2027-03-03', method: 'transfer' });
  await expectDoubts(['double', 'double']);
  const undo = await deletePayment(a.store, id);
  await expectDoubts([null]);
  await undo();
  await expectDoubts(['double', 'double']);
  await keepAsDistinct(b.store, id);
  await expectDoubts([null, null]);
});

test.each([
  ['no month, on the same day', { periodMonth: null }, 'double'],
  ['no month, on another day', { periodMonth: null, paidOn: '2027-03-02' }, null],
  ['another month, on the same day', { periodMonth: '2027-04' }, null],
  ['another amount', { amountMinor: 4999 }, null],
  ['another category', { category: 'grading', periodMonth: null }, null],
])('a second entry with %s', async (_, details, doubt) => {
  await pay(a);
  await pay(b, details);
  await expectDoubts([doubt, doubt]);
});

test('equal part payments entered on one device are not flagged, and a third from another is', async () => {
  await pay(a);
  await pay(a, { paidOn: '2027-03-08' });
  await expectDoubts([null, null]);
  await pay(b, { paidOn: '2027-03-09' });
  await expectDoubts(['double', null, 'double']);
});

test('drop-ins of one month are flagged only on the same day', async () => {
  const plan = await addPlan(a.store, { name: 'Drop-in', kind: 'dropIn', amountMinor: 5000 });
  await putOnPlan(a.store, [club.student.id], { planId: plan.id, fromMonth: '2027-03' });
  await pay(a);
  await pay(b, { paidOn: '2027-03-08' });
  await expectDoubts([null, null]);
  await pay(a, { paidOn: '2027-03-08' });
  await expectDoubts(['double', 'double', null]);
});

test('two offline refunds that together exceed the payment are flagged', async () => {
  const { id } = await syncedPayment();
  const refund = await recordRefund(a.store, id, { refundedMinor: 3000 });
  await recordRefund(b.store, id, { refundedMinor: 4000 });
  await expectDoubts(['overRefunded', 'overRefunded', null]);
  await correctRefund(a.store, refund, { refundedMinor: 1000 });
  await expectDoubts([null, null, null]);
});

test('a refund is flagged when its payment was changed or deleted meanwhile', async () => {
  const payment = await syncedPayment();
  await correctPayment(a.store, payment, { category: 'seminar' });
  const refund = await recordRefund(b.store, payment.id, { refundedMinor: 1000 });
  await expectDoubts(['strayRefund', null]);
  await correctRefund(b.store, refund, {});
  await expectDoubts([null, null]);
  await deletePayment(a.store, payment.id);
  await recordRefund(b.store, payment.id, { refundedMinor: 500 });
  await expectDoubts(['paymentGone']);
});

test('a colleague restores a deleted payment together with its refunds', async () => {
  const { id } = await syncedPayment();
  const refund = await recordRefund(a.store, id, { refundedMinor: 1000 });
  await club.everywhere();
  await deletePayment(a.store, id);
  await expectDoubts([]);
  await expect(restoreDeleted(b.store, 'payments', refund.id)).rejects.toMatchObject({ problem: 'parentDeleted' });
  await restoreDeleted(b.store, 'payments', id);
  await expectDoubts([null, null]);
});
