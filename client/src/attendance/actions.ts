import { markId } from '@rollbook/core/ids';
import { RuleError } from '@rollbook/core/problems';
import { statusAfterMark } from '@rollbook/core/sessions/status';
import { findReturningVisitor } from '@rollbook/core/sessions/visitors';
import type { Named } from '@rollbook/core/students/names';
import type { Mark, Visitor } from '@rollbook/core/tables/tables';
import { dayOf, earlierOf } from '@rollbook/core/time/days';
import { countMarks } from '../sessions/queries';
import type { ClubStore } from '../store/club-store';
import type { Editor, NewRow } from '../store/editor';
import { madeReal } from '../store/local-changes';
import { IN_LIST, list } from '../store/reader';
import { reverse, type Undo } from '../store/undo';
import { changeGroups, changeStatus } from '../students/actions';
import { moveJoinDate } from '../students/join-date';
import { idOfTarget, knownVisitors, type RollTarget } from './queries';

export interface NewVisitor {
  name: string;
  contact?: string | null;
}

export const markStudent = (store: ClubStore, target: RollTarget, studentId: string): Promise<Mark> =>
  store.write((db) => addMark(db, target, { id: markId(studentId, idOfTarget(target)), studentId }));

export const unmarkStudent = (store: ClubStore, target: RollTarget, studentId: string): Promise<void> =>
  removeMark(store, markId(studentId, idOfTarget(target)), target);

/** Undo takes back only the marks that this added. Anyone who has been deleted meanwhile is passed over. */
export const markStudents = (store: ClubStore, target: RollTarget, studentIds: readonly string[]): Promise<Undo> =>
  withUndoOfMarks(store, target, async (db) => {
    const sessionId = idOfTarget(target);
    const students = await db.query<{ id: string }>(`SELECT id FROM students WHERE id ${IN_LIST}`, [list(studentIds)]);
    if (students.length === 0) return;
    await holdTarget(db, target);
    await db.createAll(
      'attendance',
      students.map(({ id }) => ({ id: markId(id, sessionId), studentId: id, sessionId })),
    );
  });

/** Someone who joins at the door: they are marked, in the class's groups, and a member from its day at the latest. */
export const markNewStudent = (
  store: ClubStore,
  target: RollTarget,
  name: Named,
  id: string = store.context.newId(),
): Promise<Undo> =>
  withUndoOfMarks(store, target, async (db) => {
    await holdTarget(db, target);
    const { id: sessionId, startsAt, groupIds } = await db.get('sessions', idOfTarget(target));
    await db.create('students', { ...name, id, joinedOn: earlierOf(dayOf(startsAt), await db.today()) });
    await changeGroups(db, id, [], groupIds);
    await db.create('attendance', { id: markId(id, sessionId), studentId: id, sessionId });
  });

/** An archived student who is back at the door: they are active again, and marked. */
export const markFormerStudent = (store: ClubStore, target: RollTarget, studentId: string): Promise<Undo> =>
  withUndoOfMarks(store, target, async (db) => {
    await changeStatus(db, studentId, 'active');
    await addMark(db, target, { id: markId(studentId, idOfTarget(target)), studentId });
  });

export const addVisitor = (store: ClubStore, target: RollTarget, input: NewVisitor): Promise<Mark> =>
  store.write(async (db) => {
    const visitor = await visitorFor(db, input);
    const id = markId(visitor.id, idOfTarget(target));
    // Saying nothing would lose the second of two visitors who share a name.
    if (await db.find('attendance', id)) throw new RuleError('alreadyOnRoll', 'name');
    return addMark(db, target, { id, isVisitor: true, visitorId: visitor.id, visitorName: visitor.name });
  });

/** Removing the last mark leaves the session held, unless `target` is a class that nobody planned. */
export const removeMark = (store: ClubStore, id: string, target?: RollTarget): Promise<void> =>
  store.write(async (db) => {
    await db.remove('attendance', [id]);
    if (target) await dropIfUnmarked(db, target);
  });

export const undoRemoveMark = (store: ClubStore, id: string): Promise<void> =>
  store.write(async (db) => {
    await db.restore('attendance', [id]);
    await holdSession(db, (await db.get('attendance', id)).sessionId);
  });

/** Moves joining dates back to a session's day. */
export const joinBySession = (store: ClubStore, sessionId: string, studentIds: readonly string[]): Promise<Undo> =>
  store.writeWithUndo(async (db) => {
    const day = dayOf((await db.get('sessions', sessionId)).startsAt);
    const late = await db.rows('students', `WHERE id ${IN_LIST} AND joinedOn > ?`, [list(studentIds), day]);
    for (const { id } of late) await moveJoinDate(db, id, day);
  });

async function addMark(db: Editor, target: RollTarget, mark: NewRow<'attendance'>): Promise<Mark> {
  await holdTarget(db, target);
  return db.create('attendance', { ...mark, sessionId: idOfTarget(target) });
}

async function holdTarget(db: Editor, target: RollTarget): Promise<void> {
  if (typeof target !== 'string' && !(await db.find('sessions', target.id))) {
    const [restored] = await db.restore('sessions', [target.id]);
    if (!restored) await db.create('sessions', target);
  }
  await holdSession(db, idOfTarget(target));
}

async function dropIfUnmarked(db: Editor, target: RollTarget): Promise<void> {
  if (typeof target !== 'string' && (await countMarks(db, target.id)) === 0) await db.remove('sessions', [target.id]);
}

/** As `writeWithUndo`, but the session stays held if anyone else has been marked since. */
async function withUndoOfMarks(
  store: ClubStore,
  target: RollTarget,
  action: (db: Editor) => Promise<void>,
): Promise<Undo> {
  const steps = await store.write((db) => action(db).then(() => db.steps));
  const sessionId = idOfTarget(target);
  return () =>
    store.write(async (db) => {
      await reverse(db, steps);
      if ((await countMarks(db, sessionId)) > 0) await holdSession(db, sessionId);
    });
}

export async function holdSession(db: Editor, id: string): Promise<void> {
  const session = await db.get('sessions', id);
  const status = statusAfterMark(session.status);
  if (status !== session.status) await db.update('sessions', { id, status });
  // An occurrence that a closure cancelled keeps its status, yet the server needs it to take the mark.
  await db.change('sessions', await db.entries('sessions', [id]), madeReal);
}

async function visitorFor(db: Editor, { name, contact }: NewVisitor): Promise<Visitor> {
  const known = findReturningVisitor(await knownVisitors(db), name, contact);
  if (!known) return db.create('visitors', { name, contact });
  return known.contact ? known : db.update('visitors', { id: known.id, contact });
}
