import { closureOn } from '@rollbook/core/closures/rule';
import { type StatusChange, statusAfter, statusAfterMark } from '@rollbook/core/sessions/status';
import type { Session } from '@rollbook/core/tables/tables';
import { dayOf } from '@rollbook/core/time/days';
import { followClosures } from '../closures/follow';
import { deriveOccurrences } from '../series/derive';
import type { ClubStore } from '../store/club-store';
import type { Undo } from '../store/undo';
import { countMarks } from './queries';

export type SessionChanges = Partial<
  Pick<
    Session,
    'title' | 'kind' | 'startsAt' | 'endsAt' | 'location' | 'groupIds' | 'programmeId' | 'taughtBy' | 'notes'
  >
>;
export type NewSession = SessionChanges & Pick<Session, 'title' | 'startsAt' | 'endsAt'>;

export const planSession = (store: ClubStore, input: NewSession): Promise<Session> =>
  store.write((db) => db.create('sessions', { ...input, status: 'planned' }));

/** Takes only what the user changed, so that a colleague's edits to other fields stand. */
export const editSession = (store: ClubStore, id: string, changes: SessionChanges): Promise<Session> =>
  store.write(async (db) => {
    await db.update('sessions', { ...changes, id });
    if (changes.startsAt) await followClosures(db);
    return db.get('sessions', id);
  });

/** Refused while the session has attendance. */
export const deleteSession = (store: ClubStore, id: string): Promise<void> =>
  store.write((db) => db.remove('sessions', [id]));

export const undoDeleteSession = (store: ClubStore, id: string): Promise<void> =>
  store.write(async (db) => {
    await db.restore('sessions', [id]);
    await deriveOccurrences(db, (await db.find('sessions', id))?.lineageId);
  });

const changeStatus =
  (change: StatusChange) =>
  (store: ClubStore, id: string): Promise<Session> =>
    store.write(async (db) => {
      const { status, startsAt } = await db.get('sessions', id);
      const closureId = closureOn(await db.rows('closures'), dayOf(startsAt))?.id ?? null;
      return db.update('sessions', { id, closureId, status: statusAfter(change, status, await countMarks(db, id)) });
    });

export const markHeld = changeStatus('markHeld');
export const reopenSession = changeStatus('reopen');
export const restoreSession = changeStatus('restore');

/** Unlike Restore, its undo remembers that a session with nobody marked had been held. */
export const cancelSession = (store: ClubStore, id: string): Promise<Undo> =>
  store.write(async (db) => {
    const { status, closureId } = await db.get('sessions', id);
    await db.update('sessions', { id, status: 'cancelled', closureId: null });
    return () =>
      store.write(async (later) => {
        if ((await later.get('sessions', id)).status !== 'cancelled') return;
        const isMarked = (await countMarks(later, id)) > 0;
        await later.update('sessions', { id, closureId, status: isMarked ? statusAfterMark(status) : status });
      });
  });
