import type { AnySchema, Schema } from 'yup';
import type { Money } from '../money/totals';
import { type Problem, RuleError } from '../problems';
import { FieldCheck } from '../tables/field-check';
import { textProblem } from '../tables/fields';
import {
  addMonthsToDay,
  type Day,
  isDay,
  type Month,
  monthOf,
  monthsBetween,
  type Time,
  type WallClock,
  yearOf,
} from '../time/days';
import type { YesOrNo } from './cells/choices';
import { orderShownBy, readDate, readMonth } from './cells/dates';
import { minorUnitsOf, readCurrency, readWrittenAmount } from './cells/money';
import { readCount } from './cells/people';
import { twoDigits } from './cells/times';
import { isPlaceholder, remembering, textOf } from './cells/words';
import { clubClockIn } from './club-clock';
import type { Conventions } from './conventions';
import type { Heading } from './headings';
import type { Field, Layout } from './layout';
import type { Default, Question, Reading, ReadingOptions, Skip } from './reading';
import type { RowProblem } from './records';
import type { Cell } from './sheet';

const SHOWN_CHARACTERS = 60;
const NO_COLUMN = -1;
const NO_COLUMNS: readonly number[] = [];
const isKnownDay = remembering(isDay);

/**
 * Reads the cells of one row after another. A cell that cannot be read gives null and is noted, and `keep` then leaves
 * its record out. Throwing would cost seconds in a long file whose every row is at fault.
 */
export class RowReader {
  row = 0;
  cells: readonly Cell[] = [];
  /** The last one above this row. */
  heading: Heading = {};
  /** Rollbook's own export is taken at its word: no name is turned round, and "None" may be a note. */
  readonly isExport: boolean;
  private fault: RowProblem | 'waiting' | null = null;
  private applied: Default[] = [];
  private readonly columns = new Map<Field | null, number[]>();
  private readonly checks = new Map<AnySchema, FieldCheck>();
  private readonly dateOrder: Reading['dateOrder'];
  private readonly titleYear: number | null;
  private readonly clubClock?: ReturnType<typeof clubClockIn>;

  constructor(
    readonly layout: Layout,
    readonly conventions: Conventions,
    readonly options: ReadingOptions,
    readonly reading: Reading,
  ) {
    layout.columns.forEach(({ field }, at) => {
      this.columns.set(field, [...this.all(field), at]);
    });
    this.isExport = this.columns.has('studentId');
    this.dateOrder = conventions.dateOrder();
    this.titleYear = conventions.titleYear(layout.headerRow);
    if (options.timeZone) this.clubClock = clubClockIn(options.timeZone);
  }

  start(row: number, cells: readonly Cell[]): void {
    this.row = row;
    this.cells = cells;
    this.fault = null;
    this.applied = [];
  }

  /** Adds a record unless one of its cells was at fault or waits on a question, and says whether it did. */
  keep<Kept>(list: Kept[], record: Kept | null): boolean {
    const { defaults, records } = this.reading;
    if (this.fault && this.fault !== 'waiting') records.problems.push(this.fault);
    const isKept = !!record && !this.fault;
    if (isKept) {
      list.push(record);
      for (const name of this.applied) defaults[name] = (defaults[name] ?? 0) + 1;
    }
    this.start(this.row, this.cells);
    return isKept;
  }

  skip(why: Skip): void {
    this.reading.skipped[why] = (this.reading.skipped[why] ?? 0) + 1;
  }

  apply(name: Default): void {
    if (!this.applied.includes(name)) this.applied.push(name);
  }

  /** Hands over what was assumed so far, for whoever applies it to other records. */
  takeDefaults(): Default[] {
    return this.applied.splice(0);
  }

  refuse(problem: Problem, at = NO_COLUMN, text = textOf(this.cells[at])): null {
    if (this.fault && this.fault !== 'waiting') return null;
    const column = this.layout.columns[at]?.title;
    this.fault = { row: this.row, problem, ...(column && text && { column, value: text.slice(0, SHOWN_CHARACTERS) }) };
    return null;
  }

  ask(about: Question['about'], example: string): null {
    const { questions } = this.reading;
    if (!questions.some((asked) => asked.about === about)) questions.push({ about, example, row: this.row });
    this.fault ??= 'waiting';
    return null;
  }

  all(field: Field | null): readonly number[] {
    return this.columns.get(field) ?? NO_COLUMNS;
  }

  at(field: Field): number {
    return this.columns.get(field)?.[0] ?? NO_COLUMN;
  }

  textAt(at: number): string {
    const cell = at === NO_COLUMN ? '' : this.cells[at];
    if (cell === '' || cell === undefined) return '';
    if (this.isExport) return String(cell).trim();
    const text = textOf(cell);
    return isPlaceholder(text) ? '' : text;
  }

  text(field: Field, most: number, text = this.textAt(this.at(field))): string | null {
    const problem = textProblem(text, most);
    return problem ? this.refuse(problem, this.at(field), text) : text || null;
  }

  count(field: Field, rule: AnySchema, given: number | null = null): number | null {
    const at = this.at(field);
    const text = this.textAt(at);
    const count = text ? readCount(text) : given;
    if (count === null) return text ? this.refuse('notWhole', at) : null;
    const check = this.checks.get(rule) ?? new FieldCheck(field, rule as Schema);
    this.checks.set(rule, check);
    try {
      return check.check(count) as number;
    } catch (error) {
      if (error instanceof RuleError) return this.refuse(error.problem, at);
      throw error;
    }
  }

  /** What the columns of a field say together. Any no is a no. */
  says(field: Field, read: (text: string) => YesOrNo | undefined): YesOrNo | null {
    let said: YesOrNo | null = null;
    for (const at of this.all(field)) {
      const text = this.textAt(at);
      const word = text ? (read(text) ?? this.refuse('unknownWord', at)) : null;
      if (word === 'no') return word;
      said = word ?? said ?? (!text && this.conventions.sayingYes.has(at) ? 'no' : null);
    }
    return said;
  }

  day(field: Field): Day | null {
    const at = this.at(field);
    const text = this.textAt(at);
    if (!text) return null;
    if (field === 'birthDate') return this.birthDateIn(text, at);
    const lacksDay =
      (field === 'joinedOn' || field === 'beltSince') &&
      /^\d{4}$|\D\d{4}$|^\d{4}-\d\d$/.test(text) &&
      !readDate(text)?.year;
    if (!lacksDay) return this.dayIn(text, at);
    this.apply('dateWithoutDay');
    const first = this.monthIn(/^\d{4}$/.test(text) ? `${text}-01` : text, at);
    return first && `${first}-01`;
  }

  private birthDateIn(text: string, at: number): Day | null {
    if (readDate(text)?.year === null) {
      this.apply('birthdayWithoutYear');
      return null;
    }
    if (!this.layout.columns[at]?.title) this.apply('untitledBirthDate');
    const day = this.dayIn(text, at, true);
    return day && day > this.options.today ? this.refuse('bornAfterToday', at) : day;
  }

  /** The time written with a date. */
  timeWith(field: Field): Time | null {
    const at = this.at(field);
    const text = this.textAt(at);
    const time = readDate(text)?.time ?? null;
    return time && (this.atClub(text, at)?.slice(11) ?? time);
  }

  dayIn(text: string, at: number, isPast = false): Day | null {
    return this.atClub(text, at, isPast)?.slice(0, 10) ?? this.writtenDay(text, at, isPast);
  }

  /** A day without a year is the one nearest to `near`. */
  dayNear(text: string, at: number, near: Day): Day | null {
    if (readDate(text)?.year !== null) return this.dayIn(text, at);
    const day = this.dayIn(`${text} ${yearOf(near)}`, at);
    return day && addMonthsToDay(day, 12 * Math.round(monthsBetween(monthOf(day), monthOf(near)) / 12));
  }

  /** What the club's clock showed, for a time whose cell or title names its zone. */
  private atClub(text: string, at: number, isPast = false): WallClock | null {
    const date = this.clubClock && readDate(text);
    if (!date?.time || !this.clubClock) return null;
    const ahead = date.minutesAhead ?? (this.layout.columns[at]?.title.includes('UTC') ? 0 : null);
    const day = ahead !== null && this.writtenDay(text, at, isPast);
    if (!day) return null;
    const written = `${day}T${date.time}`;
    const clock = this.clubClock(written, ahead);
    if (clock !== written) this.apply('clubTime');
    return clock;
  }

  private writtenDay(text: string, at: number, isPast: boolean): Day | null {
    if (!text) return null;
    const date = readDate(text);
    if (!date) return this.refuse('unreadableDate', at, text);
    const [first, second] = date.numbers;
    const isOpen = !date.order && first !== second;
    const order = date.order ?? (isOpen ? this.dateOrder?.order : 'dayFirst');
    if (isOpen && this.dateOrder) this.reading.dateOrder = this.dateOrder;
    if (!order) {
      const canBeDay = orderShownBy(date) || Math.max(first, second) <= 12;
      return canBeDay ? this.ask('date-order', text) : this.refuse('noSuchDay', at, text);
    }
    const year = this.fullYear(date.year, text, isPast);
    if (year === null) return null;
    const [day, month] = order === 'dayFirst' ? [first, second] : [second, first];
    const read = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
    return isKnownDay(read) ? read : this.refuse('noSuchDay', at, text);
  }

  /** A month without a year is the one nearest to `near`. */
  monthIn(text: string, at: number, near: Day | null = null): Month | null {
    if (!text) return null;
    const written = readMonth(text);
    if (!written) {
      const day = readDate(text)?.year ? this.dayIn(text, at) : this.refuse('unreadableMonth', at, text);
      return day && monthOf(day);
    }
    const year =
      near && written.year === null
        ? yearOf(near) + Math.round((Number(near.slice(5, 7)) - written.month) / 12)
        : this.fullYear(written.year, text, false);
    if (year === null) return null;
    const month = `${year}-${twoDigits(written.month)}`;
    return isKnownDay(`${month}-01`) ? month : this.refuse('unreadableMonth', at, text);
  }

  private fullYear(year: number | null, text: string, isPast: boolean): number | null {
    if (year === null) {
      const answer = this.options.answers?.year;
      if (!answer && this.titleYear) this.apply('yearFromTitle');
      return answer ?? this.titleYear ?? this.ask('year', text);
    }
    if (year >= 100) return year;
    this.apply('twoDigitYear');
    const latest = yearOf(this.options.today) + (isPast ? 0 : 1);
    return latest - ((latest - year) % 100);
  }

  /** An amount below zero is refused, unless `sign` asks for one. */
  money(cell: Cell, at: number, sign: 1 | -1 = 1): Money | null {
    const text = textOf(cell);
    const written = readWrittenAmount(cell);
    if (!written) return this.refuse('unreadableAmount', at, text);
    if (written.isNegative && sign > 0) return this.refuse('negativeAmount', at, text);
    const inTitle = /[€£]|\b[A-Z]{3}(?=\))/.exec(this.layout.columns[at]?.title ?? '')?.[0];
    const named = this.textAt(this.at('currency'));
    const currency = readCurrency(named || written.sign || inTitle || '', this.options.currency);
    if (!currency)
      return named ? this.refuse('unclearCurrency', this.at('currency')) : this.refuse('unclearCurrency', at, text);
    const { figure } = written;
    const isPlain = this.isExport || !/[.,]/.test(figure);
    const mark = written.decimalMark ?? (isPlain ? '.' : this.conventions.decimalMark(figure, currency));
    if (!mark) return this.ask('decimal-mark', text);
    const { amountMinor, problem } = minorUnitsOf(figure, currency, mark);
    if (amountMinor !== undefined) return { amountMinor: sign * amountMinor, currency };
    return this.refuse(problem === 'notAnAmount' ? 'unreadableAmount' : problem, at, text);
  }
}
