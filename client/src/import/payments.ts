import type { PaymentRecord } from '@rollbook/core/import/records';
import type { Payment, Visitor } from '@rollbook/core/tables/tables';
import { firstDayOf } from '@rollbook/core/time/days';
import type { Reader } from '../store/reader';
import { forEachOf } from './batches';
import type { Draft } from './draft';
import { addTo } from './maps';
import type { Matchers } from './matchers';
import type { Person } from './people';

type Paid = Pick<Payment, 'id' | 'studentId' | 'visitorId' | 'amountMinor' | 'currency' | 'paidOn' | 'periodMonth'>;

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
  await forEachOf(
    await db.query<Paid>('SELECT id, studentId, visitorId, amountMinor, currency, paidOn, periodMonth FROM payments'),
    (paid) => ledger.note(paid),
  );
  const { summary } = draft;
  const repeats = new Map<string, number>();
  const unmatched: { payment: Payment; person: Person | null; visitor: Visitor | null; hasMethod: boolean }[] = [];

  await draft.takeEach(records, (record) => {
    const visitor = visitors.of(record);
    const person = visitor ? null : people.inHistory(record);
    const { paidOn, amountMinor, currency, periodMonth, method } = record;
    const key = [visitor?.id ?? person?.student.id, paidOn, amountMinor, periodMonth].join();
    const repeat = repeats.get(key) ?? 0;
    const payment = draft.checked('payments', {
      id: draft.idFor('payment', key, repeat),
      studentId: person?.student.id,
      visitorId: visitor?.id,
      paidOn,
      amountMinor,
      currency,
      periodMonth,
      method: method ?? 'other',
      note: person?.isErased ? null : record.note,
    });
    repeats.set(key, repeat + 1);
    // Its id finds a payment that was imported and has been corrected since.
    if (ledger.takeEqual(payment) || ledger.ids.has(payment.id)) summary.alreadyThere.payments++;
    else unmatched.push({ payment, person, visitor, hasMethod: !!method });
  });

  await forEachOf(unmatched, ({ payment, person, visitor, hasMethod }) => {
    if (ledger.takeAlike(payment)) {
      summary.alreadyThere.payments++;
      return;
    }
    if (person) people.use(person, payment.paidOn);
    if (visitor) visitors.use(visitor);
    draft.add('payments', payment);
    summary.adds.payments++;
    if (!hasMethod) summary.defaults.methodOther++;
  });
}
