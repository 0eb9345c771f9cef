import { LENGTHS } from '../tables/fields';
import { type PaymentMethod, payments } from '../tables/payments';
import { firstDayOf } from '../time/days';
import { readAttended, readCategory, readFlag, readMethod, readPaid, readSessionKind } from './cells/choices';
import { namesListedIn, splitName } from './cells/people';
import { readTimes } from './cells/times';
import { notesIn, readWho } from './read-people';
import type { PaymentRecord, Who } from './records';
import type { RowReader } from './row-reader';

function timesIn(reader: RowReader, field: 'time' | 'endTime'): ReturnType<typeof readTimes> {
  const text = reader.textAt(reader.at(field));
  if (!text) return null;
  const withDate = /^\d{4}-/.test(text) || !readTimes(text) ? reader.timeWith(field) : null;
  return readTimes(withDate ?? text) ?? reader.refuse('unreadableTime', reader.at(field));
}

/** A column of cancellations holds a yes, or the day of each. */
const isCancelled = (reader: RowReader): boolean =>
  reader.all('cancelled').some((at) => reader.textAt(at) && readFlag(reader.textAt(at)) !== 'no');

export function readAttendance(reader: RowReader): void {
  if (isCancelled(reader) || reader.says('attended', readAttended) === 'no') {
    reader.skip('notAttended');
    return;
  }
  const listed = reader.conventions.listsNames ? namesListedIn(reader.textAt(reader.at('fullName'))) : [];
  if (listed.length === 0) readMark(reader, readWho(reader));
  for (const name of listed) readMark(reader, readWho(reader, splitName(name)));
}

function readMark(reader: RowReader, who: Who): void {
  const date = reader.textAt(reader.at('date')) ? reader.day('date') : reader.refuse('rowWithoutDate');
  const times = timesIn(reader, 'time');
  const mark = Object.assign(who, {
    date: date ?? '',
    time: times?.start ?? reader.timeWith('date'),
    endDate: reader.day('endDate'),
    endTime: timesIn(reader, 'endTime')?.start ?? times?.end ?? null,
    title: reader.text('title', LENGTHS.line),
    kind: readSessionKind(reader.textAt(reader.at('kind'))) ?? null,
    location: reader.text('location', LENGTHS.line),
    taughtBy: reader.text('taughtBy', LENGTHS.name),
    programme: reader.text('programme', LENGTHS.name),
  });
  reader.keep(reader.reading.records.attendance, mark);
}

export function methodIn(reader: RowReader): PaymentMethod | null {
  const text = reader.textAt(reader.at('method'));
  const method = text ? readMethod(text) : null;
  if (!method || (method === 'other' && !reader.isExport)) reader.apply('methodOther');
  return method;
}

function purposeIn(reader: RowReader): Pick<PaymentRecord, 'category' | 'months'> {
  const word = reader.textAt(reader.at('category'));
  const category = word ? readCategory(word) : undefined;
  if (word && !category) reader.apply('categoryFees');
  const months = reader.count('months', payments.fields.months);
  return { ...(category && { category }), ...(months && { months }) };
}

function refundedIn(reader: RowReader): PaymentRecord['refunded'] {
  const paidOn = reader.day('refundedOn');
  if (!paidOn) return null;
  const at = reader.at('refundedAmount');
  const money = reader.textAt(at) ? reader.money(reader.cells[at] ?? '', at) : reader.refuse('refundWithoutPayment');
  return money && { paidOn, amountMinor: money.amountMinor };
}

export function readPayment(reader: RowReader): void {
  if (reader.says('paymentStatus', readPaid) === 'no') {
    reader.skip('notPaid');
    return;
  }
  const who = readWho(reader);
  const [amountAt, monthAt] = [reader.at('amount'), reader.at('periodMonth')];
  const refunded = refundedIn(reader);
  const money = reader.textAt(amountAt)
    ? reader.money(reader.cells[amountAt] ?? '', amountAt, refunded ? -1 : 1)
    : reader.refuse('rowWithoutAmount');
  const day = reader.day('paidOn');
  const periodMonth = reader.monthIn(reader.textAt(monthAt), monthAt, day);
  if (!reader.textAt(reader.at('paidOn'))) {
    if (reader.textAt(monthAt)) reader.apply('paidOnFirstOfMonth');
    else reader.refuse('rowWithoutDate');
  }
  const paidOn = day ?? (periodMonth && firstDayOf(periodMonth));
  const rest = {
    method: methodIn(reader),
    periodMonth,
    note: notesIn(reader),
    ...purposeIn(reader),
    ...(refunded && { refunded }),
    ...(reader.says('paidAsVisitor', readFlag) === 'yes' && { paidAsVisitor: true }),
  };
  reader.keep(reader.reading.records.payments, money && paidOn ? Object.assign(who, money, rest, { paidOn }) : null);
}
