import { SESSIONS_LOOKED_AT } from '../sessions/regulars';
import type { Session, TableName } from '../tables/tables';
import { addDays, type Day, dayOf } from '../time/days';

// A new device first fetches what today's roll needs. That moves no cursor: the whole pull brings the same rows again.

/** Of sessions and marks, only those of the days below. */
export const HEAD_START_TABLES: readonly TableName[] = [
  'clubs',
  'memberships',
  'programmes',
  'ranks',
  'groups',
  'feePlans',
  'students',
  'erasures',
  'merges',
  'visitors',
  'studentGroups',
  'promotions',
  'series',
  'closures',
  'sessions',
  'attendance',
];

/** Every session from this day on comes with its marks. Yesterday's class may run past midnight. */
export const firstWholeDay = (today: Day): Day => addDays(today, -1);

/** The earlier days that tell who the regulars of today's classes are. */
export const regularsDays = (today: Day): Day[] =>
  Array.from({ length: SESSIONS_LOOKED_AT }, (_, weeks) => addDays(today, -7 * (weeks + 1)));

/** An earlier session may be on the device without its marks. */
export const opensOnHeadStart = ({ startsAt }: Session, today: Day): boolean => dayOf(startsAt) >= firstWholeDay(today);
