import type { Payment, Student } from '../tables/tables';
import type { Day, Month } from '../time/days';
import type { Break, Placement } from './terms';

export type Paid = Pick<
  Payment,
  'id' | 'amountMinor' | 'currency' | 'category' | 'paidOn' | 'periodMonth' | 'months' | 'refundOf'
>;

/** All that one student's dues derive from. The order of each list makes no difference. */
export interface Account extends Pick<Student, 'status' | 'leftOn'> {
  enrolments: readonly Placement[];
  pauses: readonly Break[];
  waivedMonths: readonly Month[];
  payments: readonly Paid[];
  /** The day of each mark at a held training. Only cards and drop-ins need them. */
  visits: readonly Day[];
}
