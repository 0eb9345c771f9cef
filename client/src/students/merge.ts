import { mergeId } from '@rollbook/core/ids';
import { RuleError } from '@rollbook/core/problems';
import { mergedDetails, survivorOf } from '@rollbook/core/students/merge';
import { linksTo, type Row } from '@rollbook/core/tables/tables';
import { dropIfEmpty } from '../families/actions';
import type { ClubStore } from '../store/club-store';
import type { Editor } from '../store/editor';
import type { Reader } from '../store/reader';
import type { Undo } from '../store/undo';
import { erase, isErased } from './erase';
import { mergePlans } from './merge-plans';
import { moveRows, type Reference, restoreMoved } from './move-rows';

const HISTORY: Reference[] = [
  ...linksTo('students', 'takesAlong').filter(({ child }) => child !== 'merges'),
  { child: 'visitors', field: 'studentId' },
];
const HAS_HISTORY = HISTORY.map(
  ({ child, field }) => `EXISTS (SELECT 1 FROM ${child} WHERE ${child}.${field} = merges.studentId)`,
).join(' OR ');

/** Makes one student of two. The kept one gets both histories, with one mark where both had one. */
export const mergeStudents = (store: ClubStore, duplicateId: string, keptId: string): Promise<Undo> =>
  store.writeWithUndo(async (db) => {
    const [duplicate, kept] = [await db.get('students', duplicateId), await db.get('students', keptId)];
    for (const id of [duplicateId, keptId]) {
      if (duplicateId === keptId || (await db.find('merges', mergeId(id)))) throw new RuleError('gone');
      if (await isErased(db, id)) throw new RuleError('detailsErased');
    }
    await db.create('merges', { id: mergeId(duplicateId), studentId: duplicateId, intoId: keptId });
    await mergePlans(db, duplicate, kept);
    // A family that was dissolved on another device is none.
    const familyId = (await db.find('families', kept.familyId ?? ''))?.id ?? null;
    await db.update('students', { id: keptId, ...mergedDetails({ ...kept, familyId }, duplicate) });
    await moveHistory(db, duplicateId, keptId);
    await dropIfEmpty(db, [duplicate.familyId]);
  });

async function moveHistory(db: Editor, fromId: string, toId: string): Promise<void> {
  await db.update('students', { id: fromId, status: 'archived' });
  for (const reference of HISTORY) await moveRows(db, reference, fromId, { [reference.field]: toId });
}

/** What a merge still needs: to be carried on to `survivorId`, or with none to be called off. */
interface Loose {
  merge: Row<'merges'>;
  survivorId: string | null;
}

async function findLoose(db: Reader): Promise<Loose | undefined> {
  const merges = await db.query<Row<'merges'> & { isUnsent: number; hasLeftovers: number; isActive: number }>(
    `SELECT merges.*, merges.updatedAt IS NULL AS isUnsent, ${HAS_HISTORY} AS hasLeftovers, status = 'active' AS isActive
     FROM merges JOIN students ON students.id = merges.studentId ORDER BY isUnsent DESC, merges.id`,
  );
  if (merges.length === 0) return undefined;
  const mergedInto = new Map(merges.map(({ studentId, intoId }) => [studentId, intoId]));
  const targets = await db.query<{ id: string }>('SELECT id FROM students WHERE id IN (SELECT intoId FROM merges)');
  const erased = new Set((await db.rows('erasures')).map(({ id }) => id));
  for (const merge of merges) {
    const found = survivorOf(merge.studentId, mergedInto);
    const survivorId = targets.some(({ id }) => id === found) ? found : null;
    const isUntidy = merge.hasLeftovers || merge.isActive;
    const needsErasing = !!survivorId && erased.has(survivorId) && !erased.has(merge.studentId);
    if (isUntidy || needsErasing || (!survivorId && (merge.isUnsent || !found))) return { merge, survivorId };
  }
  return undefined;
}

/** For after a whole pull: entries made without knowing of a merge follow it. */
export async function followMerges(store: ClubStore): Promise<void> {
  if (!(await store.read(findLoose))) return;
  await store.write(async (db) => {
    for (let loose = await findLoose(db); loose; loose = await findLoose(db)) {
      const { merge, survivorId } = loose;
      if (!survivorId) {
        await callOff(db, merge);
        continue;
      }
      if (await isErased(db, survivorId)) await erase(db, [merge.studentId]);
      await moveHistory(db, merge.studentId, survivorId);
    }
  });
}

/** A colleague deleted the kept student, or merged the two the other way. What this merge took away comes back. */
async function callOff(db: Editor, { id, studentId, mergedAt }: Row<'merges'>): Promise<void> {
  await db.remove('merges', [id]);
  const [student] = await db.entries('students', [studentId]);
  // One with a day of leaving was archived before the merge.
  if (student?.pending && !student.row?.leftOn) await db.update('students', { id: studentId, status: 'active' });
  for (const reference of HISTORY) await restoreMoved(db, reference, studentId, mergedAt);
}
