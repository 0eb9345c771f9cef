import { LENGTHS } from '../tables/fields';
import { type PaymentMethod, payments } from '../tables/payments';
import { firstDayOf } from '../time/days';
import { readAttended, readCategory, readFlag, readMark, readMethod, readPaid, readSessionKind } from './cells/choices';
import { readDate } from './cells/dates';
import { readWrittenAmount } from './cells/money';
import { namesListedIn, splitName } from './cells/people';
import { readTimes } from './cells/times';
import { isFilled } from './cells/words';
import { type Field, NAME_FIELDS } from './layout';
import { notesIn, readWho } from './read-people';
import type { PaymentRecord, Who } from './records';
import type { RowReader } from './row-reader';
import type { Cell } from './sheet';

function timesIn(reader: RowReader, field: 'time' | 'endTime'): ReturnType<typeof readTimes> {
  const text = reader.textAt(reader.at(field));
  if (!text) return null;
  const withDate = /^\d{4}-/.test(text) || !readTimes(text) ? reader.timeWith(field) : null;
  return readTimes(withDate ?? text) ?? reader.refuse('unreadableTime', reader.at(field));
}

/** A column of cancellations holds a yes, a day or the amount given back. A part of it is neither yes nor no. */
function isCancelled(reader: RowReader): boolean {
  return reader.all('cancelled').some((at) => {
    const text = reader.textAt(at);
    const figure = readFlag(text) || readDate(text)?.year ? undefined : readWrittenAmount(text)?.figure;
    if (figure === undefined) return text !== '' && readFlag(text) !== 'no';
    const paid = readWrittenAmount(reader.textAt(reader.at('amount')))?.figure;
    if (figure !== paid && /[1-9]/.test(figure)) reader.refuse('unknownWord', at);
    return figure === paid;
  });
}

/** The columns that say which class it was. */
const OF_CLASS: Field[] = ['date', 'time', 'endTime', 'title', 'location', 'taughtBy'];

export function attendanceReader(reader: RowReader): () => void {
  if (!reader.conventions.datesOnce) return () => readAttendance(reader);
  let above: readonly Cell[] = [];
  return () => {
    const own = reader.cells;
    if (reader.textAt(reader.at('date'))) above = own;
    else {
      const cells = [...own];
      for (const at of OF_CLASS.flatMap((field) => reader.all(field)))
        if (!isFilled(own[at])) cells[at] = above[at] ?? '';
      reader.start(reader.row, cells);
      reader.apply('dateFromAbove');
    }
    // A date may also stand over its names, in a row of its own.
    if (above !== own || NAME_FIELDS.some((field) => reader.textAt(reader.at(field)))) readAttendance(reader);
  };
}

/** A grid on its side, with a column for each person. */
function readPeopleColumns(reader: RowReader): void {
  for (const at of reader.all('gridPerson')) {
    const text = reader.textAt(at);
    const said = text ? readMark(text) : 'no';
    if (said === 'no') continue;
    if (!said) reader.refuse('unknownMark', at);
    readVisit(reader, readWho(reader, splitName(reader.layout.columns[at]?.title ?? '')));
  }
}

function readAttendance(reader: RowReader): void {
  if (isCancelled(reader) || reader.says('attended', readAttended) === 'no') reader.skip('notAttended');
  else if (reader.at('gridPerson') >= 0) readPeopleColumns(reader);
  else {
    const listed = reader.conventions.listsNames ? namesListedIn(reader.textAt(reader.at('fullName'))) : [];
    if (listed.length === 0) readVisit(reader, readWho(reader));
    for (const name of listed) readVisit(reader, readWho(reader, splitName(name)));
  }
}

function readVisit(reader: RowReader, who: Who): void {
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
  if (isCancelled(reader) || reader.says('paymentStatus', readPaid) === 'no') {
    reader.skip('notPaid');
    return;
  }
  const byMethod = reader.all('methodAmount').filter((at) => /[1-9]/.test(reader.textAt(at)));
  if (byMethod.length === 0) readAmountAt(reader, reader.at('amount'));
  for (const at of byMethod) readAmountAt(reader, at, readMethod(reader.layout.columns[at]?.title ?? ''));
}

function readAmountAt(reader: RowReader, amountAt: number, method?: PaymentMethod): void {
  const who = readWho(reader);
  const monthAt = reader.at('periodMonth');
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
    method: method ?? methodIn(reader),
    periodMonth,
    note: notesIn(reader),
    ...purposeIn(reader),
    ...(refunded && { refunded }),
    ...(reader.says('paidAsVisitor', readFlag) === 'yes' && { paidAsVisitor: true }),
  };
  reader.keep(reader.reading.records.payments, money && paidOn ? Object.assign(who, money, rest, { paidOn }) : null);
}
