import { digitsOf } from '../money/currencies';
import { readAttended, readPaid, readPassed } from './cells/choices';
import { DAY_IN_ENTRY, orderShownBy, readDate } from './cells/dates';
import { type DecimalMark, readWrittenAmount } from './cells/money';
import { listsSeveralNames } from './cells/people';
import { isFilled, textOf } from './cells/words';
import { splitGridTitle } from './grid-titles';
import type { Field, Layout } from './layout';
import type { DateOrder, Reading, ReadingOptions } from './reading';
import type { Cell, Sheet } from './sheet';

const DATE_FIELDS: unknown[] = [
  'birthDate',
  'beltSince',
  'beltDate',
  'joinedOn',
  'leftOn',
  'date',
  'endDate',
  'paidOn',
  'periodMonth',
] satisfies Field[];
const AMOUNT_FIELDS: unknown[] = ['amount', 'methodAmount', 'fee', 'gridMonth'] satisfies Field[];
const YES_OR_NO: Partial<Record<Field, typeof readPaid>> = {
  attended: readAttended,
  paymentStatus: readPaid,
  passed: readPassed,
};
/** Three numbers, so that a left-out column of scores or versions is not taken for dates. */
const WHOLE_DATE = /^\D{0,12}\d\d?([./-])\d\d?\1(?:\d\d|\d{4})(?:$|\s)/;

/** How a sheet writes things, learnt from all of its cells before any row is read. */
export class Conventions {
  /** Columns that hold something. */
  readonly filled = new Set<number>();
  /** Columns that say yes somewhere, where a blank therefore says no. */
  readonly sayingYes = new Set<number>();
  /** Whether a cell of names holds a whole class. */
  listsNames = false;
  /** Whether a grid marks those present with a P. */
  marksWithP = false;
  private readonly rowCounts = { dated: 0, undated: 0 };
  /** The first date that shows each order, and the first dotted one. */
  private readonly examples: Partial<Record<DateOrder | 'dotted', string>> = {};
  private readonly decimalMarks = new Set<DecimalMark>();
  private readonly dateAt: number;

  constructor(
    private readonly sheet: Sheet,
    private readonly layout: Layout,
    private readonly options: ReadingOptions,
  ) {
    for (const { title, field } of layout.columns)
      if (field?.startsWith('grid')) this.learnDate(splitGridTitle(title).when);
    this.dateAt = layout.kind === 'attendance' ? layout.columns.findIndex(({ field }) => field === 'date') : -1;
  }

  learn(row: readonly Cell[]): void {
    if (this.dateAt >= 0 && row.some(isFilled)) this.rowCounts[isFilled(row[this.dateAt]) ? 'dated' : 'undated']++;
    this.layout.columns.forEach(({ field }, at) => {
      const cell = row[at];
      if (cell === undefined || cell === '') return;
      if (!this.filled.has(at) && isFilled(cell)) this.filled.add(at);
      if (typeof cell === 'string') {
        if (field === 'gridDay') this.marksWithP ||= cell === 'P' || cell === 'p';
        if (field === 'fullName') this.listsNames ||= listsSeveralNames(cell);
        const canBeDate = field === null || field === 'gridDay';
        const [day] = (field === 'gridMonth' && DAY_IN_ENTRY.exec(cell)) || [];
        if (day) this.learnDate(day);
        else if (canBeDate ? WHOLE_DATE.test(cell) : DATE_FIELDS.includes(field)) this.learnDate(textOf(cell));
        const mark = AMOUNT_FIELDS.includes(field) && !day && readWrittenAmount(cell)?.decimalMark;
        if (mark) this.decimalMarks.add(mark);
      }
      if (field && YES_OR_NO[field]?.(textOf(cell)) === 'yes') this.sayingYes.add(at);
    });
  }

  /** Whether a class's date is written once, above its other names. A few missing dates are only missing. */
  get datesOnce(): boolean {
    return this.rowCounts.undated >= Math.max(2, this.rowCounts.dated);
  }

  private learnDate(text: string): void {
    const date = readDate(text);
    if (!date || date.order) return;
    const shown = orderShownBy(date);
    if (shown) this.examples[shown] ??= text;
    if (date.isDotted) this.examples.dotted ??= text;
  }

  /** Null where the file shows neither order, or both. */
  dateOrder(): Reading['dateOrder'] {
    const { dayFirst, monthFirst, dotted } = this.examples;
    const answer = this.options.answers?.['date-order'];
    if (answer) return { order: answer, source: 'answer', example: this.examples[answer] ?? '' };
    if (dayFirst && monthFirst) return null;
    if (dayFirst) return { order: 'dayFirst', source: 'dayOver12', example: dayFirst };
    if (monthFirst) return { order: 'monthFirst', source: 'dayOver12', example: monthFirst };
    for (const { title } of this.layout.columns) {
      if (/\b(dd|tt|jj)\W?mm/i.test(title)) return { order: 'dayFirst', source: 'title', example: title };
      if (/(^|[\s(])mm\W?dd/i.test(title)) return { order: 'monthFirst', source: 'title', example: title };
    }
    return dotted ? { order: 'dayFirst', source: 'dotted', example: dotted } : null;
  }

  /** For a figure such as 1.200, whose mark could be either. */
  decimalMark(figure: string, currency: string): DecimalMark | null {
    const [shown, other] = this.decimalMarks;
    const known = this.options.answers?.['decimal-mark'] ?? (other ? undefined : shown);
    if (known) return known;
    // Too many decimals for the currency, and the way that the user writes thousands: both say the same.
    const usual = this.usualMark();
    return digitsOf(currency) < 3 && !figure.includes(usual) ? usual : null;
  }

  private localeMark?: DecimalMark;

  usualMark(): DecimalMark {
    this.localeMark ??= new Intl.NumberFormat(this.options.locale).format(1.5).includes(',') ? ',' : '.';
    return this.localeMark;
  }

  /** The year in the sheet's name or above its header. That of a whole date there may be the day it was printed. */
  titleYear(headerRow: number): number | null {
    const { rows } = this.sheet;
    // A grid's later block may have a title of its own, alone in its row.
    const near = headerRow > this.layout.headerRow ? rows.slice(Math.max(0, headerRow - 3), headerRow - 1) : [];
    const own = near.filter((row) => row.filter(isFilled).length === 1);
    const above = [...own, ...rows.slice(0, Math.max(0, this.layout.headerRow - 1))].flat();
    const titles = [...above.map(textOf), this.sheet.name ?? ''].filter((text) => !/\d[./-]\d\d?[./-]\d/.test(text));
    const year = /\b20\d\d\b/.exec(titles.join(' '));
    return year && Number(year[0]);
  }
}
