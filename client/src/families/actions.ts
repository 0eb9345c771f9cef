import type { FamilyDetails } from '@rollbook/core/families/forms';
import { splitPayment } from '@rollbook/core/families/split';
import { RuleError } from '@rollbook/core/problems';
import type { Family, Payment } from '@rollbook/core/tables/tables';
import { acceptOwnRepeats } from '../payments/doubts';
import type { ClubStore } from '../store/club-store';
import type { Editor } from '../store/editor';
import { patchSince } from '../store/patch';
import { IN_LIST, list } from '../store/reader';
import type { Undo } from '../store/undo';
import { membersOf, studentsOfFamily } from './queries';

export interface FamilyPayment
  extends Pick<Payment, 'amountMinor' | 'method'>,
    Partial<Pick<Payment, 'paidOn' | 'note'>> {
  familyId: string;
  /** Those who share it, if not all the members. */
  studentIds?: readonly string[];
}

/** Call it with the families that an action took students from: one that has nobody left goes too. */
export async function dropIfEmpty(db: Editor, familyIds: readonly (string | null)[]): Promise<void> {
  for (const { id } of await db.rows('families', `WHERE id ${IN_LIST}`, [list(familyIds)])) {
    if ((await studentsOfFamily(db, id)).length === 0) await db.remove('families', [id]);
  }
}

async function move(db: Editor, studentIds: readonly string[], familyId: string | null): Promise<void> {
  const before = await db.rows('students', `WHERE id ${IN_LIST}`, [list(studentIds)]);
  await db.updateAll(
    'students',
    studentIds.map((id) => ({ id, familyId })),
  );
  await dropIfEmpty(
    db,
    before.map((student) => student.familyId),
  );
}

export const startFamily = (
  store: ClubStore,
  details: FamilyDetails,
  studentIds: readonly [string, ...string[]],
): Promise<Family> =>
  store.write(async (db) => {
    const family = await db.create('families', details);
    await move(db, studentIds, family.id);
    return family;
  });

export const joinFamily = (store: ClubStore, studentId: string, familyId: string): Promise<Undo> =>
  store.writeWithUndo(async (db) => move(db, [studentId], (await db.get('families', familyId)).id));

export const leaveFamily = (store: ClubStore, studentId: string): Promise<Undo> =>
  store.writeWithUndo((db) => move(db, [studentId], null));

/** Writes only what differs from `opened`, so a colleague's change that arrived while the form was open survives. */
export const editFamily = (store: ClubStore, opened: Family, details: FamilyDetails): Promise<Family> =>
  store.write((db) => db.update('families', patchSince(opened, details)));

/** One fee for each member who gets a part. Unless told otherwise, it is paid today. */
export const recordFamilyPayment = (
  store: ClubStore,
  { familyId, studentIds, amountMinor, ...details }: FamilyPayment,
): Promise<Undo> =>
  store.writeWithUndo(async (db) => {
    if (!Number.isSafeInteger(amountMinor) || amountMinor <= 0) throw new RuleError('amountNotPositive', 'amount');
    const today = await db.today();
    const members = await membersOf(db, (await db.get('families', familyId)).id);
    const sharing = members.filter(({ id }) => studentIds?.includes(id) ?? true);
    const shared = { ...details, paidOn: details.paidOn ?? today, splitId: db.context.newId() };
    const parts = await db.createAll(
      'payments',
      splitPayment(amountMinor, sharing, today).map((part) => ({ ...shared, ...part })),
    );
    await acceptOwnRepeats(
      db,
      parts.map(({ id }) => id),
    );
  });
