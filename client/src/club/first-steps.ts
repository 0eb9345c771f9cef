import type { ClubStore } from '../store/club-store';
import type { Reader } from '../store/reader';

const HIDDEN_KEY = 'firstStepsHidden';

/** A step is done once its table has a row, however the row got there. */
const STEPS = [
  { step: 'students', table: 'students' },
  { step: 'timetable', table: 'series' },
  { step: 'roll', table: 'attendance' },
] as const;

export type FirstStep = (typeof STEPS)[number]['step'];

export interface StepState {
  step: FirstStep;
  isDone: boolean;
}

/** Until then, a club holds nothing that would be missed. */
export const hasEntries = async (db: Reader): Promise<boolean> =>
  (await db.value(
    'SELECT 1 FROM students UNION ALL SELECT 1 FROM sessions UNION ALL SELECT 1 FROM payments LIMIT 1',
  )) !== null;

/** A new club's checklist. Null once all of it is done, or it was hidden on this device. */
export async function firstSteps(db: Reader): Promise<StepState[] | null> {
  if (await db.meta<boolean>(HIDDEN_KEY)) return null;
  const steps: StepState[] = [];
  for (const { step, table } of STEPS)
    steps.push({ step, isDone: (await db.value(`SELECT 1 FROM ${table} LIMIT 1`)) !== null });
  return steps.every(({ isDone }) => isDone) ? null : steps;
}

export const setFirstStepsHidden = (store: ClubStore, isHidden: boolean): Promise<void> =>
  store.maintain((tx) => tx.setMeta(HIDDEN_KEY, isHidden));
