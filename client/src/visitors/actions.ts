import { markId, mergeId, studentIdOfVisitor } from '@rollbook/core/ids';
import { RuleError } from '@rollbook/core/problems';
import type { Visitor } from '@rollbook/core/tables/tables';
import type { Day } from '@rollbook/core/time/days';
import { joinDayOf, splitName, type VisitorDetails } from '@rollbook/core/visitors/joining';
import type { ClubStore } from '../store/club-store';
import type { Editor } from '../store/editor';
import { patchSince } from '../store/patch';
import type { Undo } from '../store/undo';
import { isErased } from '../students/erase';
import { carryOver } from './follow';
import { unsignGraves, visitorIdOf } from './nameless';
import { NAME_ONLY } from './queries';

/** Carries a visitor's visits and payments over to a new student, or to the one that they already are. */
export async function makeStudent(store: ClubStore, visitorId: string, presentStudentId?: string): Promise<Undo> {
  await giveRow(store, visitorId);
  return store.writeWithUndo(async (db) => {
    const visitor = await db.get('visitors', visitorId);
    const studentId = visitor.studentId ?? presentStudentId ?? (await addStudentFrom(db, visitor));
    if (!visitor.studentId) {
      if (await db.find('merges', mergeId(studentId))) throw new RuleError('gone');
      if (await isErased(db, studentId)) throw new RuleError('detailsErased');
      const { contact } = await db.get('students', studentId);
      await db.update('students', { id: studentId, contact: contact ?? visitor.contact });
      await db.update('visitors', { id: visitorId, studentId });
    }
    await carryOver(db, visitorId, studentId);
    await unsignGraves(db);
  });
}

export async function editVisitor(
  store: ClubStore,
  opened: Pick<Visitor, 'id'> & VisitorDetails,
  details: VisitorDetails,
): Promise<Visitor> {
  await giveRow(store, opened.id);
  return store.write((db) => db.update('visitors', patchSince(opened, details)));
}

/** Their marks and payments go too. */
export async function deleteVisitor(store: ClubStore, id: string): Promise<Undo> {
  await giveRow(store, id);
  return store.writeWithUndo((db) => db.remove('visitors', [id]));
}

async function addStudentFrom(db: Editor, { id: visitorId, name, contact }: Visitor): Promise<string> {
  const id = studentIdOfVisitor(visitorId);
  if (await db.find('students', id)) return id;
  const visits = await db.query<{ day: Day }>(
    'SELECT substr(startsAt, 1, 10) AS day FROM attendance JOIN sessions ON sessions.id = sessionId WHERE visitorId = ?',
    [visitorId],
  );
  const days = visits.map(({ day }) => day);
  await db.create('students', { id, ...splitName(name), contact, joinedOn: joinDayOf(days, await db.today()) });
  // Nothing here was typed, so if a colleague has made the same student, all that they have entered since stands.
  await db.change('students', await db.entries('students', [id]), (entry) =>
    entry.pending && !entry.pending.base ? { ...entry, pending: { ...entry.pending, changed: [] } } : entry,
  );
  return id;
}

/** Someone known only by the name on their marks becomes a visitor like any other. Undo has no need to take that back. */
const giveRow = (store: ClubStore, visitorId: string): Promise<void> =>
  store.write(async (db) => {
    const marks = (await db.rows('attendance', `WHERE ${NAME_ONLY}`)).filter(
      (mark) => visitorIdOf(db, mark) === visitorId,
    );
    const [first] = marks;
    if (!first) return;
    if (!(await db.find('visitors', visitorId)))
      await db.create('visitors', { id: visitorId, name: first.visitorName as string, contact: first.visitorContact });
    await db.createAll(
      'attendance',
      marks.map((mark) => ({ ...mark, id: markId(visitorId, mark.sessionId), visitorId })),
    );
    await db.remove(
      'attendance',
      marks.map(({ id }) => id),
    );
    await unsignGraves(db);
  });
