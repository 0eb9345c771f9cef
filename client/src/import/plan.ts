import type { Choices, Question } from '@rollbook/core/import/matching/questions';
import type { Records, RowProblem } from '@rollbook/core/import/records';
import type { Reader } from '../store/reader';

export type Counts<Key extends string> = Record<Key, number>;
export type RecordKind = 'students' | 'attendance' | 'promotions' | 'payments';

export interface ImportSummary {
  /** `promotions` includes starting belts from a file of promotions, but not those that come with a student. */
  adds: Counts<RecordKind | 'visitors' | 'sessions' | 'programmes' | 'ranks' | 'groups'>;
  /** Rows that the club has, which add nothing. */
  alreadyThere: Counts<RecordKind>;
  /** Students whom the club has, and whose empty details, groups or belt the file fills in. */
  completed: number;
  /** How often each default applies. The preview states those above zero. */
  defaults: Counts<
    'joinedAtFirstRecord' | 'joinedToday' | 'joinedEarlier' | 'sessionMade' | 'sessionHeld' | 'methodOther'
  >;
  /** Every row that stays out, the reader's included, in the file's order. */
  problems: RowProblem[];
}

export interface ImportPlan extends ImportSummary {
  questions: Question[];
  /** False when importing would change nothing. */
  hasChanges: boolean;
  records: Records;
  choices: Choices;
}

export declare function planImport(db: Reader, records: Records, choices?: Choices): Promise<ImportPlan>;
