import { markId } from '@rollbook/core/ids';
import { RuleError } from '@rollbook/core/problems';
import { statusAfterMark } from '@rollbook/core/sessions/status';
import { findReturningVisitor } from '@rollbook/core/sessions/visitors';
import type { Mark, Visitor } from '@rollbook/core/tables/tables';
import { dayOf } from '@rollbook/core/time/days';
import type { ClubStore } from '../store/club-store';
import type { Editor, NewRow } from '../store/editor';
import { IN_LIST, list } from '../store/reader';
import type { Undo } from '../store/undo';
import { moveJoinDate } from '../students/join-date';
import { knownVisitors } from './queries';

export interface NewVisitor {
  name: string;
  contact?: string | null;
}

export const markStudent = (store: ClubStore, sessionId: string, studentId: string): Promise<Mark> =>
  store.write((db) => addMark(db, sessionId, { id: markId(studentId, sessionId), studentId }));

export const unmarkStudent = (store: ClubStore, sessionId: string, studentId: string): Promise<void> =>
  removeMark(store, markId(studentId, sessionId));

export const addVisitor = (store: ClubStore, sessionId: string, input: NewVisitor): Promise<Mark> =>
  store.write(async (db) => {
    const visitor = await visitorFor(db, input);
    const id = markId(visitor.id, sessionId);
    // Saying nothing would lose the second of two visitors who share a name.
    if (await db.find('attendance', id)) throw new RuleError('alreadyOnRoll', 'name');
    return addMark(db, sessionId, { id, isVisitor: true, visitorId: visitor.id, visitorName: visitor.name });
  });

/** Removing the last mark leaves the session held. */
export const removeMark = (store: ClubStore, id: string): Promise<void> =>
  store.write((db) => db.remove('attendance', [id]));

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

async function addMark(db: Editor, sessionId: string, mark: NewRow<'attendance'>): Promise<Mark> {
  await holdSession(db, sessionId);
  return db.create('attendance', { ...mark, sessionId });
}

export async function holdSession(db: Editor, id: string): Promise<void> {
  const session = await db.get('sessions', id);
  const status = statusAfterMark(session.status);
  if (status !== session.status) await db.update('sessions', { id, status });
}

async function visitorFor(db: Editor, { name, contact }: NewVisitor): Promise<Visitor> {
  const known = findReturningVisitor(await knownVisitors(db), name, contact);
  if (!known) return db.create('visitors', { name, contact });
  return known.contact ? known : db.update('visitors', { id: known.id, contact });
}
