import type { RowProblem } from '@rollbook/core/import/records';

type Counts<Key extends string> = Record<Key, number>;
type RecordKind = 'students' | 'attendance' | 'promotions' | 'payments';

export interface ImportSummary {
  /** `promotions` includes starting belts from a file of promotions, but not those that come with a student. */
  adds: Counts<RecordKind | 'visitors' | 'sessions' | 'programmes' | 'ranks' | 'groups'>;
  /** Rows that the club has, which add nothing. */
  alreadyThere: Counts<RecordKind>;
  /** Students whom the club has, and whose empty details, groups or belt the file fills in. */
  completed: number;
  /** How often each default applies. The preview states those above zero. */
  defaults: Counts<
    | 'joinedAtFirstRecord'
    | 'joinedToday'
    | 'joinedEarlier'
    | 'sessionMade'
    | 'sessionHeld'
    | 'methodOther'
    | 'planStarts'
    | 'planLeftOut'
  >;
  /** Every row that stays out, the reader's included, in the file's order. */
  problems: RowProblem[];
}

const NO_RECORDS = { students: 0, attendance: 0, promotions: 0, payments: 0 };

export const emptySummary = (): ImportSummary => ({
  adds: { ...NO_RECORDS, visitors: 0, sessions: 0, programmes: 0, ranks: 0, groups: 0 },
  alreadyThere: { ...NO_RECORDS },
  completed: 0,
  defaults: {
    joinedAtFirstRecord: 0,
    joinedToday: 0,
    joinedEarlier: 0,
    sessionMade: 0,
    sessionHeld: 0,
    methodOther: 0,
    planStarts: 0,
    planLeftOut: 0,
  },
  problems: [],
});
