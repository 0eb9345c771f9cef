import type { Money } from '../money/totals';
import { fullName, type Named } from '../students/names';
import { isId, LENGTHS } from '../tables/fields';
import { promotions } from '../tables/people';
import { readFlag, readPassed, readStatus } from './cells/choices';
import {
  hasLetter,
  isEmail,
  isSentence,
  namesTwoPeople,
  SEVERAL,
  splitBelt,
  splitGroups,
  splitName,
  tidyName,
} from './cells/people';
import { textOf } from './cells/words';
import { meaningOf, meanTheSame } from './matching/belt-names';
import type { PromotionRecord, StudentRecord, Who } from './records';
import type { RowReader } from './row-reader';
import { beltInTitle, isLastNameFirst } from './titles';

function namesIn(reader: RowReader): Named {
  // "Null" and "None" are names too, so these cells are read as they stand.
  const [first = '', middle, firstLast = '', secondLast, whole = ''] = (
    ['firstName', 'middleName', 'lastName', 'secondLastName', 'fullName'] as const
  ).map((field) => {
    const at = reader.at(field);
    if (at < 0) return '';
    if (reader.isExport) return reader.textAt(at);
    const text = textOf(reader.cells[at]);
    return /^[-–—?.]*$|^n\/a$/i.test(text) ? '' : tidyName(text);
  });
  const last = secondLast ? `${firstLast} ${secondLast}`.trim() : firstLast;
  if (first) return { firstName: middle ? `${first} ${middle}` : first, lastName: last || null };
  if (!whole) return { firstName: last, lastName: null };
  const isTurned = !whole.includes(',') && isLastNameFirst(reader.layout.columns[reader.at('fullName')]?.title ?? '');
  return splitName(isTurned && !/^\p{Lu}{3}/u.test(whole) ? whole.replace(/ (?=\S+$)/, ', ') : whole);
}

/** Phones and addresses, as many as the field has room for. */
function contactIn(reader: RowReader): string | null {
  let contact = '';
  for (const at of reader.all('contact')) {
    const text = reader.textAt(at);
    for (const part of reader.isExport ? [text] : text.split(SEVERAL).map((value) => value.trim())) {
      const longer = contact ? `${contact}, ${part}` : part;
      if (contact.includes(part)) continue;
      if (!contact || longer.length <= LENGTHS.line) contact = longer;
      else reader.apply('contactShortened');
    }
  }
  return reader.text('contact', LENGTHS.line, contact);
}

export function readWho(reader: RowReader, { firstName, lastName } = namesIn(reader)): Who {
  const field = reader.at('fullName') < 0 || reader.textAt(reader.at('firstName')) ? 'firstName' : 'fullName';
  if (!firstName) reader.refuse('rowWithoutName');
  else if (!reader.isExport && (!hasLetter(firstName) || isEmail(firstName) || isSentence(`${firstName} ${lastName}`)))
    reader.refuse('notAName', reader.at(field));
  const isVisitor = reader.says('visitor', readFlag) === 'yes';
  const studentId = reader.textAt(reader.at('studentId'));
  return {
    row: reader.row,
    firstName: reader.text(field, isVisitor ? LENGTHS.visitorName : LENGTHS.name, firstName) ?? '',
    lastName: reader.text(field === 'fullName' ? field : 'lastName', LENGTHS.name, lastName ?? ''),
    studentId: isStudentId(studentId) ? studentId : null,
    isVisitor,
    contact: contactIn(reader),
  };
}

const isStudentId = (text: string): boolean => text !== '' && isId(text);

/** Several columns of notes keep their titles, so that "Yes" still says something. */
export function notesIn(reader: RowReader): string | null {
  const columns = reader.all('notes');
  const lines = columns.flatMap((at, index) => {
    const text = reader.textAt(at);
    const title = index > 0 && reader.layout.columns[at]?.title;
    return text ? [title ? `${title}: ${text}` : text] : [];
  });
  return reader.text('notes', LENGTHS.notes, lines.join('\n'));
}

function rankIn(
  reader: RowReader,
): Pick<PromotionRecord, 'programme' | 'stripes' | 'classesSoFar'> & { belt: string | null } {
  const own = reader.textAt(reader.at('belt'));
  const text = own || (reader.heading.belt ?? '');
  if (text && !own) reader.apply('fromHeading');
  const { belt, stripes } = reader.isExport ? { belt: text, stripes: null } : splitBelt(text);
  return {
    programme: reader.text('programme', LENGTHS.name),
    belt: reader.text('belt', LENGTHS.name, belt),
    stripes: reader.count('stripes', promotions.fields.stripes, stripes),
    classesSoFar: reader.count('classesSoFar', promotions.fields.classesBefore),
  };
}

function groupsIn(reader: RowReader): string[] {
  const names = reader.all('groups').flatMap((at) => {
    const text = reader.textAt(at);
    return reader.isExport ? text.split('; ') : splitGroups(text);
  });
  const { group } = reader.heading;
  if (group && names.length === 0) {
    reader.apply('fromHeading');
    names.push(group);
  }
  return [...new Set(names)].filter((name) => reader.text('groups', LENGTHS.name, name));
}

function ownPriceIn(reader: RowReader): Money | null {
  const at = reader.at('ownPrice');
  const text = reader.textAt(at);
  // No payment is ever of nothing, but a price can be.
  if (/^\D*0[0.,]*\D*$/.test(text)) return { amountMinor: 0, currency: reader.options.currency };
  return text ? reader.money(reader.cells[at] ?? '', at) : null;
}

function feesIn(reader: RowReader): Partial<StudentRecord> {
  const plan = reader.text('plan', LENGTHS.name);
  const payerName = reader.text('payerName', LENGTHS.visitorName);
  const leftOn = reader.day('leftOn');
  return {
    ...(leftOn && { leftOn }),
    ...(plan && {
      plan,
      ownPrice: ownPriceIn(reader),
      priceReason: reader.text('priceReason', LENGTHS.line),
      isPaused: reader.says('feesPaused', readFlag) === 'yes',
    }),
    ...(payerName && { payerName, payerContact: reader.text('payerContact', LENGTHS.line) }),
  };
}

function statusIn(reader: RowReader): StudentRecord['status'] {
  if (reader.says('left', readFlag) === 'yes') return 'archived';
  const word = reader.textAt(reader.at('status'));
  const status = (word ? readStatus(word) : reader.heading.status) ?? null;
  if (word && !status) reader.apply('statusActive');
  if (!word && status) reader.apply('fromHeading');
  return status;
}

/** From a roster that has a column of dates for each belt. */
const promotionsIn = (reader: RowReader, who: Who, programme: string | null = null): PromotionRecord[] =>
  reader.all('beltDate').flatMap((at) => {
    const date = reader.dayIn(reader.textAt(at), at);
    if (!date) return [];
    const { belt, stripes } = splitBelt(beltInTitle(reader.layout.columns[at]?.title ?? ''));
    const name = belt ? reader.text('beltDate', LENGTHS.name, belt) : reader.refuse('rowWithoutBelt', at);
    return name ? { ...who, programme, belt: name, stripes, date } : [];
  });

/** Where the present belt has a date in its own column, that promotion gives it, and it is no starting belt. */
function startsFrom(student: StudentRecord, promoted: readonly PromotionRecord[]): StudentRecord {
  const { belt, stripes, beltSince, classesSoFar } = student;
  const awarded = belt && promoted.findLast((step) => meanTheSame(meaningOf(step.belt), meaningOf(belt)));
  if (!awarded) return student;
  if ((stripes ?? 0) > (awarded.stripes ?? 0)) return { ...student, beltSince: beltSince ?? awarded.date };
  awarded.classesSoFar = classesSoFar;
  return { ...student, belt: null, stripes: null, beltSince: null, classesSoFar: null };
}

export function readStudent(reader: RowReader): void {
  const [who, rank] = [readWho(reader), rankIn(reader)];
  if (!reader.isExport && namesTwoPeople(fullName({ lastName: null, ...who }))) reader.refuse('twoPeople');
  const promoted = promotionsIn(reader, who, rank.programme);
  const student = Object.assign(who, rank, feesIn(reader), {
    birthDate: reader.day('birthDate'),
    groups: groupsIn(reader),
    beltSince: reader.day('beltSince'),
    joinedOn: reader.day('joinedOn'),
    status: statusIn(reader),
    alert: reader.text('alert', LENGTHS.line),
    notes: notesIn(reader),
  });
  if (!student.joinedOn) reader.apply('joinedAtEarliestRecord');
  const { records } = reader.reading;
  if (reader.keep(records.students, startsFrom(student, promoted))) records.promotions.push(...promoted);
}

export function readPromotion(reader: RowReader): void {
  if (reader.says('passed', readPassed) === 'no') {
    reader.skip('notPassed');
    return;
  }
  const who = readWho(reader);
  const rank = rankIn(reader);
  const belt = rank.belt ?? reader.refuse('rowWithoutBelt');
  const date = reader.textAt(reader.at('date')) ? reader.day('date') : reader.refuse('rowWithoutDate');
  const rest = { note: notesIn(reader), isStart: reader.says('isStart', readFlag) === 'yes' };
  reader.keep(reader.reading.records.promotions, belt && date ? Object.assign(who, rank, rest, { belt, date }) : null);
}
