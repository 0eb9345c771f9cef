import { ALL_TIME, monthPeriod } from '@rollbook/core/time/days';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { receiptFor } from '../documents/receipt';
import { lostWithStudent } from '../students/queries';
import { testClock, testStore } from '../testing/test-store';
import { correctPayment, deletePayment, recordPayment } from './actions';
import { changeCurrency } from './currency';
import { paymentsIn } from './queries';
import { correctRefund, recordRefund, refundsOf } from './refunds';

async function paidInFebruary() {
  const store = await testStore({}, testClock('2027-03-15T12:00:00Z'));
  const ana = await store.write((db) => db.create('students', { firstName: 'Ana', joinedOn: '2026-01-01' }));
  const pay = () => recordPayment(store, { payerId: ana.id, amountMinor: 5000, method: 'card', paidOn: '2027-02-10' });
  const payment = await pay();
  const refund = (refundedMinor, details = {}) => recordRefund(store, payment.id, { refundedMinor, ...details });
  const listed = (period = ALL_TIME) => store.read((db) => paymentsIn(db, period));
  return { store, ana, pay, payment, refund, listed };
}

test('a refund is an entry in its own month, and leaves the payment’s month as it was', async () => {
  const { store, ana, refund, listed } = await paidInFebruary();
  const february = await listed(monthPeriod('2027-02'));
  await refund(2000);
  expect(await listed(monthPeriod('2027-02'))).toEqual(february);
  expect(await listed(monthPeriod('2027-03'))).toMatchObject([{ amountMinor: -2000, method: 'card', doubt: null }]);
  expect((await store.read((db) => lostWithStudent(db, ana.id))).paid).toEqual([
    { amountMinor: 3000, currency: 'EUR' },
  ]);
});

test('a refund is accepted exactly when it fits in what is left', async () => {
  const { store, pay } = await paidInFebruary();
  const attempts = fc.array(fc.integer({ min: 1, max: 6 }), { maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(attempts, async (tens) => {
      const { id } = await pay();
      let left = 5000;
      for (const refundedMinor of tens.map((count) => count * 1000)) {
        const refunding = recordRefund(store, id, { refundedMinor });
        if (refundedMinor > left) await expect(refunding).rejects.toMatchObject({ problem: 'refundTooLarge' });
        else left += (await refunding).amountMinor;
      }
      const refunds = await store.read((db) => refundsOf(db, id));
      expect(refunds.reduce((sum, { amountMinor }) => sum - amountMinor, 0)).toBe(5000 - left);
    }),
    { seed: 7, numRuns: 25 },
  );
});

test('corrections keep a refund within its payment and after it', async () => {
  const { store, payment, refund, listed } = await paidInFebruary();
  const first = await refund(2000);
  await refund(1000);
  const before = await listed();
  const refused = [
    [() => refund(100, { paidOn: '2027-02-09' }), 'refundBeforePayment'],
    [() => recordRefund(store, first.id, { refundedMinor: 1 }), 'refundedPaymentGone'],
    [() => correctRefund(store, first, { refundedMinor: 4001 }), 'refundTooLarge'],
    [() => correctRefund(store, first, { paidOn: '2027-02-09' }), 'refundBeforePayment'],
    [() => correctPayment(store, payment, { amountMinor: 2999 }), 'lessThanRefunded'],
    [() => correctPayment(store, payment, { paidOn: '2027-03-16' }), 'paymentAfterRefund'],
  ] as const;
  for (const [action, problem] of refused) await expect(action()).rejects.toMatchObject({ problem });
  expect(await listed()).toEqual(before);
  expect(await correctRefund(store, first, { refundedMinor: 4000 })).toMatchObject({ amountMinor: -4000 });
});

test('refunds follow their payment’s payer, category and currency, its deletion and its Undo', async () => {
  const { store, payment, refund, listed } = await paidInFebruary();
  const sam = await store.write((db) => db.create('visitors', { name: 'Sam' }));
  await refund(2000);
  await correctPayment(store, payment, { payerId: sam.id, category: 'seminar' });
  await changeCurrency(store, 'JPY');
  const same = { payer: { name: 'Sam' }, category: 'seminar', currency: 'JPY', doubt: null };
  const both = [-20, 50].map((amountMinor) => ({ ...same, amountMinor }));
  expect(await listed()).toMatchObject(both);
  const undo = await deletePayment(store, payment.id);
  expect(await listed()).toEqual([]);
  await undo();
  expect(await listed()).toMatchObject(both);
});

test('any part of a family’s payment gives one receipt, made out to its payer', async () => {
  const { store } = await paidInFebruary();
  const parts = await store.write(async (db) => {
    const { id: familyId } = await db.create('families', { payerName: 'Rui Costa' });
    const children = await db.createAll(
      'students',
      ['Tom', 'Eva'].map((firstName) => ({ firstName, familyId, joinedOn: '2026-01-01' })),
    );
    const shared = { amountMinor: 3000, method: 'cash', paidOn: '2027-03-01', splitId: crypto.randomUUID() } as const;
    return db.createAll(
      'payments',
      children.map(({ id }) => ({ ...shared, studentId: id })),
    );
  });
  const refund = await recordRefund(store, parts[0].id, { refundedMinor: 500 });
  for (const { id } of parts) {
    expect(await store.read((db) => receiptFor(db, id))).toMatchObject({
      payerName: 'Rui Costa',
      lines: [{ name: 'Eva' }, { name: 'Tom' }],
      refunds: [{ name: 'Tom', amountMinor: -500 }],
    });
  }
  expect(await store.read((db) => receiptFor(db, refund.id))).toMatchObject({
    payerName: 'Rui Costa',
    lines: [{ name: 'Tom', amountMinor: -500 }],
    refunded: { amountMinor: 3000 },
  });
});
