import type { PaymentRecord } from '@rollbook/core/import/records';
import { sharingTexts } from '@rollbook/core/import/sheet';
import { addTo, remembered } from '@rollbook/core/lists';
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

/** One side may lack the month, and a grid of months lacks the day. */
function keysAlike(paid: Paid): string[] {
  const { paidOn, periodMonth } = paid;
  if (!periodMonth) return [keyOf(paid, paidOn, ANY)];
  const withoutMonth = keyOf(paid, paidOn, null);
  return paidOn === firstDayOf(periodMonth) ? [withoutMonth, keyOf(paid, ANY, periodMonth)] : [withoutMonth];
}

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

  mayHaveAlike(paid: Paid): boolean {
    return keysAlike(paid).some((key) => this.byKey.has(key));
  }

  takeAlike(paid: Paid): boolean {
    return keysAlike(paid).some((key) => this.take(key));
  }

  private take(key: string): boolean {
    const ids = this.byKey.get(key) ?? [];
    let id = ids.pop();
    while (id && this.taken.has(id)) id = ids.pop();
    if (id) this.taken.add(id);
    return !!id;
  }
}

/** Counts each payer's rows that say the same. Payers share their texts, since a long file has few of them. */
class Repeats {
  private readonly byPayer = new Map<string | null | undefined, Map<string, number>>();
  private readonly shared = sharingTexts();

  /** How many such rows came before this one. */
  count(payerId: string | null | undefined, terms: string): number {
    const counts = remembered(this.byPayer, payerId, () => new Map());
    const before = counts.get(terms) ?? 0;
    counts.set(this.shared(terms), before + 1);
    return before;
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
  const inFile = new Repeats();
  const added = new Repeats();

  function entryOf(record: PaymentRecord): Entry {
    const visitor = visitors.of(record);
    const person = visitor ? null : people.inHistory(record);
    const { paidOn, amountMinor, currency, method, refunded } = record;
    const periodMonth = refunded ? null : record.periodMonth;
    const payerId = visitor?.id ?? (person?.student.id as string);
    const payment = draft.checked('payments', {
      id: payerId,
      studentId: person?.student.id,
      visitorId: visitor?.id,
      paidOn,
      amountMinor,
      currency,
      category: record.category ?? undefined,
      periodMonth,
      months: (periodMonth && record.months) || undefined,
      // A refund's payment is only looked for if the refund is new.
      refundOf: refunded ? payerId : null,
      method: method ?? 'other',
      paidAsVisitor: record.paidAsVisitor,
      note: person?.isErased ? null : record.note,
    });
    // Only a row that has passed is counted, so its id comes last.
    const terms = [paidOn, amountMinor, periodMonth].join();
    payment.id = draft.idFor('payment', `${payerId},${terms}`, inFile.count(payerId, terms));
    return { payment, person, visitor, hasMethod: !!method };
  }

  // Its id finds a payment that was imported and has been corrected since.
  const isThere = (payment: Payment): boolean => ledger.takeEqual(payment) || ledger.ids.has(payment.id);

  function add({ payment, person, visitor, hasMethod }: Entry): void {
    if (person) people.use(person, payment.paidOn);
    if (visitor) visitors.use(visitor);
    // Rows of one file that look alike are meant, and not an entry made on two devices.
    const { studentId, visitorId, amountMinor, currency, periodMonth, paidOn } = payment;
    payment.isDistinct = added.count(studentId ?? visitorId, `${amountMinor}${currency}|${periodMonth ?? paidOn}`) > 0;
    draft.add('payments', payment);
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
      else if (ledger.mayHaveAlike(entry.payment)) unmatched.push(entry);
      else add(entry);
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
