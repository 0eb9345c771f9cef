import { RuleError, withLimit } from '@rollbook/core/problems';
import { timesOf } from '@rollbook/core/series/lineage';
import type { Repeat } from '@rollbook/core/series/recurrence';
import { addMonthsToDay, dayOf } from '@rollbook/core/time/days';
import type { NewSession } from '../sessions/actions';
import type { ClubStore } from '../store/club-store';
import type { Editor } from '../store/editor';
import { reverse, type Undo } from '../store/undo';
import { deriveOccurrences } from './derive';
import { endBefore, placeOf, requireFirstDay, touchedFrom } from './following';

/** A mistyped year would otherwise fill every device with a century of sessions. */
const MOST_YEARS_BACK = 10;

export const planSeries = (store: ClubStore, input: NewSession, repeat: Repeat): Promise<void> =>
  store.write((db) => createSeries(db, input, repeat));

/** Puts a series in the place of a single session, which must have no attendance. */
export const repeatSession = (store: ClubStore, id: string, input: NewSession, repeat: Repeat): Promise<void> =>
  store.write(async (db) => {
    await db.remove('sessions', [id]);
    await createSeries(db, input, repeat);
  });

async function createSeries(db: Editor, { startsAt, endsAt, ...details }: NewSession, repeat: Repeat): Promise<void> {
  if (dayOf(startsAt) < addMonthsToDay(await db.today(), -12 * MOST_YEARS_BACK)) {
    throw new RuleError(withLimit('startsTooEarly', MOST_YEARS_BACK), 'day');
  }
  const { weekStart } = await db.club();
  const startDate = requireFirstDay({ ...repeat, weekStart, startDate: dayOf(startsAt) });
  const id = db.context.newId();
  const times = timesOf({ startsAt, endsAt });
  await db.create('series', { ...details, ...repeat, ...times, id, lineageId: id, weekStart, startDate });
  await deriveOccurrences(db);
}

/** Deletes a session and all that follow it, except those with attendance, which `kept` counts. */
export const deleteFollowing = (store: ClubStore, sessionId: string): Promise<{ kept: number; undo: Undo }> =>
  store.write(async (db) => {
    const { lineage, turn } = await placeOf(db, sessionId);
    const { lineageId } = turn.series;
    const touched = await touchedFrom(db, lineageId, turn.day);
    const unmarked = touched.flatMap(({ session, hasMarks }) => (hasMarks ? [] : session.id));
    await endBefore(db, lineage, turn.day);
    await db.remove('sessions', unmarked);
    await deriveOccurrences(db);
    const undo = (): Promise<void> =>
      store.write(async (later) => {
        await reverse(later, db.steps);
        await deriveOccurrences(later);
      });
    return { kept: touched.length - unmarked.length, undo };
  });
