import type { PaymentRecord } from '@rollbook/core/import/records';
import { addTo } from '@rollbook/core/lists';
import type { Payment, Visitor } from '@rollbook/core/tables/tables';
import { firstDayOf } from '@rollbook/core/time/days';
import type { Reader } from '../store/reader';
import { forEachOf } from './batches';
import type { Draft } from './draft';
import type { Matchers } from './matchers';
import type { Person } from './people';
import { type Paid, Refundable } from './refundable';

interface Entry {
  payment: Payment;
  person: Person | null;
  visitor: Visitor | null;
  hasMethod: boolean;
}

const ANY = '*';
const keyOf = (paid: Paid, day: string, month: string | null): string =>
  `${paid.studentId ?? paid.visitorId}|${paid.amountMinor}${paid.currency}|${day}|${month}`;

/** The club's payments, each of which can stand for one row of a file, so that two equal rows need two. */
class Ledger {
  readonly ids = new Set<string>();
  private readonly byKey = new Map<string, string[]>();
  private readonly taken = new Set<string>();

  note(paid: Paid): void {
    const { id, paidOn, periodMonth } = paid;
    this.ids.add(id);
    addTo(this.byKey, keyOf(paid, paidOn, periodMonth), id);
    if (!periodMonth) return;
    addTo(this.byKey, keyOf(paid, paidOn, ANY), id);
    addTo(this.byKey, keyOf(paid, ANY, periodMonth), id);
  }

  takeEqual(paid: Paid): boolean {
    return this.take(keyOf(paid, paid.paidOn, paid.periodMonth));
  }

  /** One side may lack the month, and a grid of months lacks the day. */
  takeAlike(paid: Paid): boolean {
    const { paidOn, periodMonth } = paid;
    if (!periodMonth) return this.take(keyOf(paid, paidOn, ANY));
    if (this.take(keyOf(paid, paidOn, null))) return true;
    return paidOn === firstDayOf(periodMonth) && this.take(keyOf(paid, ANY, periodMonth));
  }

  private take(key: string): boolean {
    const ids = this.byKey.get(key) ?? [];
    let id = ids.pop();
    while (id && this.taken.has(id)) id = ids.pop();
    if (id) this.taken.add(id);
    return !!id;
  }
}

export async function draftPayments(
  db: Reader,
  draft: Draft,
  { people, visitors }: Matchers,
  records: readonly PaymentRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const ledger = new Ledger();
  const refundable = new Refundable();
  const refunds = records.filter(({ refunded }) => refunded);
  await forEachOf(
    await db.query<Paid>(
      'SELECT id, studentId, visitorId, amountMinor, currency, paidOn, periodMonth, category, refundOf FROM payments',
    ),
    (paid) => {
      ledger.note(paid);
      if (refunds.length > 0) refundable.note(paid);
    },
  );
  const { summary } = draft;
  const repeats = new Map<string, number>();
  const addedKeys = new Set<string>();

  function entryOf(record: PaymentRecord): Entry {
    const visitor = visitors.of(record);
    const person = visitor ? null : people.inHistory(record);
    const { paidOn, amountMinor, currency, method, refunded } = record;
    const periodMonth = refunded ? null : record.periodMonth;
    const key = [visitor?.id ?? person?.student.id, paidOn, amountMinor, periodMonth].join();
    const repeat = repeats.get(key) ?? 0;
    const id = draft.idFor('payment', key, repeat);
    const payment = draft.checked('payments', {
      id,
      studentId: person?.student.id,
      visitorId: visitor?.id,
      paidOn,
      amountMinor,
      currency,
      category: record.category ?? undefined,
      periodMonth,
      months: (periodMonth && record.months) || undefined,
      // A refund's payment is only looked for if the refund is new.
      refundOf: refunded ? id : null,
      method: method ?? 'other',
      paidAsVisitor: record.paidAsVisitor,
      note: person?.isErased ? null : record.note,
    });
    repeats.set(key, repeat + 1);
    return { payment, person, visitor, hasMethod: !!method };
  }

  // Its id finds a payment that was imported and has been corrected since.
  const isThere = (payment: Payment): boolean => ledger.takeEqual(payment) || ledger.ids.has(payment.id);

  function add({ payment, person, visitor, hasMethod }: Entry): void {
    if (person) people.use(person, payment.paidOn);
    if (visitor) visitors.use(visitor);
    // Rows of one file that look alike are meant, and not an entry made on two devices.
    const keys = [keyOf(payment, payment.paidOn, payment.periodMonth)];
    if (payment.periodMonth) keys.push(keyOf(payment, ANY, payment.periodMonth));
    draft.add('payments', { ...payment, isDistinct: keys.some((key) => addedKeys.has(key)) });
    for (const key of keys) addedKeys.add(key);
    if (refunds.length > 0) refundable.note(payment);
    summary.adds.payments++;
    if (!hasMethod) summary.defaults.methodOther++;
  }

  const unmatched: Entry[] = [];
  await draft.takeEach(
    records.filter(({ refunded }) => !refunded),
    (record) => {
      const entry = entryOf(record);
      if (isThere(entry.payment)) summary.alreadyThere.payments++;
      else unmatched.push(entry);
    },
  );
  await forEachOf(unmatched, (entry) => {
    if (ledger.takeAlike(entry.payment)) summary.alreadyThere.payments++;
    else add(entry);
  });
  await draft.takeEach(refunds, (record) => {
    const { payment, ...payer } = entryOf(record);
    if (isThere(payment)) {
      summary.alreadyThere.payments++;
      return;
    }
    const { id: refundOf, category } = refundable.paymentFor(payer.visitor?.id ?? payer.person?.student.id, record);
    add({ ...payer, payment: { ...payment, refundOf, category } });
  });
}
