import type { Day } from '../time/days';
import type { Field } from './layout';
import type { Records } from './records';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** What the user says where the file does not. Each key is the `about` of its question. */
export interface Answers {
  'date-order'?: DateOrder;
  /** Whether 1.234 is a thousand and more (`,` marks decimals) or one and a bit (`.`). */
  'decimal-mark'?: '.' | ',';
  /** The year of the first date that is written without one. */
  year?: number;
  /** What a tick stands for in a grid of payments, as typed. */
  fee?: string;
}

export interface Question {
  about: keyof Answers;
  /** A cell that raises it, and that cell's row. */
  example: string;
  row: number;
}

export interface ReadingOptions {
  locale: string;
  currency: string;
  today: Day;
  /** The club's. Without it, a time that names its zone is read as it is written. */
  timeZone?: string;
  answers?: Answers;
}

/** What is filled in where the file is silent. */
export type Default =
  | 'paidOnFirstOfMonth'
  | 'methodOther'
  | 'categoryFees'
  | 'joinedAtEarliestRecord'
  | 'birthdayWithoutYear'
  | 'twoDigitYear'
  | 'clubTime'
  | 'dateWithoutDay'
  | 'untitledBirthDate'
  | 'fromHeading'
  | 'dateFromAbove'
  | 'yearFromTitle'
  | 'statusActive'
  | 'contactShortened'
  | 'feeForTick';

/** Why a sound row is not imported. */
export type Skip = 'notAttended' | 'notPassed' | 'notPaid';

export interface Reading {
  /** Rows that wait on a question are in neither the records nor their problems. */
  records: Records;
  questions: Question[];
  /** The fields that the layout needs and lacks. Nothing is read while there are any. */
  missingFields: Field[];
  /** Null where no date depends on it, or while it is asked. */
  dateOrder: { order: DateOrder; source: 'dayOver12' | 'dotted' | 'title' | 'answer'; example: string } | null;
  /** How many records each default was applied to. */
  defaults: Partial<Record<Default, number>>;
  skipped: Partial<Record<Skip, number>>;
  /** The indexes of columns that hold something and are not read. */
  leftOut: number[];
}
