import type { Money } from '../money/totals';
import type { Problem } from '../problems';
import type { PaymentCategory, PaymentMethod } from '../tables/payments';
import type { SessionKind } from '../tables/sessions';
import type { Day, Month } from '../time/days';

/** Whom a row is about. What a file does not give is null or left out, here and below. */
export interface Who {
  /** Counts from 1, as a spreadsheet does. */
  row: number;
  firstName: string;
  lastName?: string | null;
  /** Only Rollbook's own exports have it. It tells namesakes apart. */
  studentId?: string | null;
  isVisitor?: boolean;
  contact?: string | null;
}

export interface StudentRecord extends Who {
  birthDate?: Day | null;
  groups: string[];
  programme?: string | null;
  /** The file's own word, until the user matches it. */
  belt?: string | null;
  stripes?: number | null;
  beltSince?: Day | null;
  classesSoFar?: number | null;
  joinedOn?: Day | null;
  status?: 'active' | 'archived' | null;
  leftOn?: Day | null;
  plan?: string | null;
  ownPrice?: Money | null;
  priceReason?: string | null;
  isPaused?: boolean;
  payerName?: string | null;
  payerContact?: string | null;
  alert?: string | null;
  notes?: string | null;
}

export interface AttendanceRecord extends Who {
  date: Day;
  time?: string | null;
  endDate?: Day | null;
  endTime?: string | null;
  title?: string | null;
  kind?: SessionKind | null;
  location?: string | null;
  taughtBy?: string | null;
  programme?: string | null;
}

export interface PromotionRecord extends Who {
  date: Day;
  programme?: string | null;
  belt: string;
  stripes?: number | null;
  note?: string | null;
  isStart?: boolean;
  classesSoFar?: number | null;
}

export interface PaymentRecord extends Who {
  paidOn: Day;
  amountMinor: number;
  currency: string;
  method?: PaymentMethod | null;
  category?: PaymentCategory | null;
  /** Of a refund, the month of the payment that it names. */
  periodMonth?: Month | null;
  months?: number | null;
  /** The payment that a refund gives money back from. A refund's own amount is below zero. */
  refunded?: { paidOn: Day; amountMinor: number } | null;
  paidAsVisitor?: boolean;
  note?: string | null;
}

/** A row that is left out, and why. */
export interface RowProblem {
  row: number;
  problem: Problem;
  /** The column's title and the cell's text, where one cell is at fault. */
  column?: string;
  value?: string;
}

/** What a sheet says, in the club's terms but not yet matched to its students, belts and groups. */
export interface Records {
  students: StudentRecord[];
  attendance: AttendanceRecord[];
  promotions: PromotionRecord[];
  payments: PaymentRecord[];
  problems: RowProblem[];
}
