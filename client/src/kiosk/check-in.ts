import { markId } from '@rollbook/core/ids';
import { RuleError } from '@rollbook/core/problems';
import { markStudent, unmarkStudent } from '../attendance/actions';
import type { ClubStore } from '../store/club-store';

export const TAKE_BACK_MS = 10_000;

/** Takes back one check-in, for a few seconds. It is the kiosk's only way to remove a mark. */
export type TakeBack = () => Promise<void>;

/** Null for someone who was on the roll already: that mark is not this tap's to take back. */
export async function checkIn(store: ClubStore, sessionId: string, studentId: string): Promise<TakeBack | null> {
  if (await store.read((db) => db.find('attendance', markId(studentId, sessionId)))) return null;
  await markStudent(store, sessionId, studentId);
  const { clock } = store.context;
  const until = clock.now() + TAKE_BACK_MS;
  return async () => {
    if (clock.now() > until) throw new RuleError('tooLateToTakeBack');
    await unmarkStudent(store, sessionId, studentId);
  };
}
