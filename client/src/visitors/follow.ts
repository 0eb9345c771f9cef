import { detailsIn } from '@rollbook/core/students/erasure';
import type { Visitor } from '@rollbook/core/tables/tables';
import type { ClubStore } from '../store/club-store';
import type { Editor } from '../store/editor';
import type { Reader } from '../store/reader';
import { isErased } from '../students/erase';
import { moveRows, type Reference, restoreMoved } from '../students/move-rows';
import { findSignedGraves, forgetVisitorsOf, NO_NAME, unsignGraves } from './nameless';

const MARKS: Reference = { child: 'attendance', field: 'visitorId' };
const PAYMENTS: Reference = { child: 'payments', field: 'visitorId' };

export async function carryOver(db: Editor, visitorId: string, studentId: string): Promise<void> {
  const theirs = { studentId, visitorId: null };
  await moveRows(db, MARKS, visitorId, { ...theirs, isVisitor: false, visitorName: null, visitorContact: null });
  const erased = (await isErased(db, studentId)) && { note: null };
  await moveRows(db, PAYMENTS, visitorId, { ...theirs, ...erased, paidAsVisitor: true });
}

/** Visitors who have joined and still have entries of their own, or still have a name although their student is gone. */
const findLoose = (db: Reader): Promise<Visitor[]> =>
  db.rows(
    'visitors',
    `WHERE studentId IS NOT NULL AND (
       EXISTS (SELECT 1 FROM attendance WHERE visitorId = visitors.id)
       OR EXISTS (SELECT 1 FROM payments WHERE visitorId = visitors.id)
       OR ((name <> ? OR contact IS NOT NULL) AND NOT EXISTS (SELECT 1 FROM students WHERE id = visitors.studentId)))`,
    [NO_NAME],
  );

/** For after a whole pull: entries made without knowing that a visitor has joined follow them. */
export async function followVisitors(store: ClubStore): Promise<void> {
  const isTidy = await store.read(async (db) => (await findLoose(db)).length + (await findSignedGraves(db)).size === 0);
  if (isTidy) return;
  await store.write(async (db) => {
    for (const visitor of await findLoose(db)) {
      const studentId = visitor.studentId as string;
      if (await db.find('students', studentId)) await carryOver(db, visitor.id, studentId);
      else await outliveStudent(db, visitor, studentId);
    }
    await unsignGraves(db);
  });
}

/** Their student is deleted. Entries that the deletion never covered make them a visitor again. */
async function outliveStudent(db: Editor, visitor: Visitor, studentId: string): Promise<void> {
  const { id } = visitor;
  const [entry] = await db.entries('visitors', [id]);
  const wasDeletedMeanwhile = entry?.pending?.changed.includes('studentId') && detailsIn('visitors', visitor).length;
  if (wasDeletedMeanwhile) await restoreMoved(db, MARKS, id);
  const marks = await db.rows('attendance', 'WHERE visitorId = ?', [id]);
  const hasPaid = await db.value('SELECT 1 FROM payments WHERE visitorId = ?', [id]);
  if (await isErased(db, studentId)) {
    // A mark cannot lose its name, and an erasure beats it.
    await db.remove(
      'attendance',
      marks.map((mark) => mark.id),
    );
    await unsignGraves(db);
    if (hasPaid) await db.update('visitors', { id, studentId: null });
  } else if (wasDeletedMeanwhile || marks.length > 0 || hasPaid) {
    const name = visitor.name === NO_NAME ? (marks[0]?.visitorName ?? NO_NAME) : visitor.name;
    await db.update('visitors', { id, studentId: null, name });
  } else await forgetVisitorsOf(db, [studentId]);
}
