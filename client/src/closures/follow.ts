import { underClosures } from '@rollbook/core/closures/rule';
import { statusAfter } from '@rollbook/core/sessions/status';
import type { Session } from '@rollbook/core/tables/tables';
import { type Day, dayOf } from '@rollbook/core/time/days';
import { IS_TOUCHED } from '../series/derive';
import { countMarks } from '../sessions/queries';
import type { ClubStore } from '../store/club-store';
import type { Editor, Patch } from '../store/editor';
import type { Reader } from '../store/reader';

const MAY_BE_OUT_OF_LINE = `WHERE (status = 'cancelled' AND closureId IS NOT NULL
  OR status = 'planned' AND EXISTS (SELECT 1 FROM closures WHERE substr(startsAt, 1, 10) BETWEEN startDate AND endDate))
  AND ${IS_TOUCHED}`;

/**
 * What the closures ask of the sessions that are real rows; the untouched ones are derived. A single session is
 * cancelled only as its day is being closed, since one that is planned for a closed day is meant.
 */
async function closurePatches(
  db: Reader,
  isBeingClosed: (day: Day) => boolean = () => false,
): Promise<Patch<'sessions'>[]> {
  const closures = await db.rows('closures');
  const patches: Patch<'sessions'>[] = [];
  for (const session of await db.rows('sessions', MAY_BE_OUT_OF_LINE)) {
    const { id, status, closureId } = underClosures<Session>(session, closures);
    if (status === session.status) continue;
    if (status !== 'cancelled') {
      patches.push({ id, closureId, status: statusAfter('restore', session.status, await countMarks(db, id)) });
    } else if (session.lineageId || isBeingClosed(dayOf(session.startsAt))) {
      patches.push({ id, closureId, status });
    }
  }
  return patches;
}

export async function followClosures(db: Editor, isBeingClosed?: (day: Day) => boolean): Promise<void> {
  await db.updateAll('sessions', await closurePatches(db, isBeingClosed));
}

/** A colleague may have edited a class without knowing that its day had been closed, or opened again. */
export async function followPulledClosures(store: ClubStore): Promise<void> {
  if ((await store.read(closurePatches)).length > 0) await store.write(followClosures);
}
