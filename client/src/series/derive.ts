import { firstDifference, underClosures } from '@rollbook/core/closures/rule';
import { horizonOf, type Lineage, occurrenceOf, seriesInForce, turnsOf } from '@rollbook/core/series/lineage';
import { changedFields, fieldsOf, pickFields } from '@rollbook/core/tables/rows';
import type { Closure } from '@rollbook/core/tables/tables';
import { ALL_TIME, type Day, earlierOf, type Period } from '@rollbook/core/time/days';
import type { ClubStore } from '../store/club-store';
import { isGenerated } from '../store/entry';
import type { Transaction } from '../store/transaction';
import { readSyncState } from '../sync/state';
import { listLineages } from './queries';

/** What this device's untouched occurrences were last derived from. */
interface Derived {
  horizon: Day;
  sources: Record<string, string>;
  closures: Closure[];
}

const sourceOf = (lineage: Lineage): string =>
  JSON.stringify(seriesInForce(lineage).map((series) => [series.id, pickFields(series, fieldsOf('series'))]));

/**
 * Brings the untouched occurrences in line with the series, the closures and today. It notices by itself what
 * has changed; `alsoLineageId` names one whose occurrences may be out of date although its series are not.
 */
export async function deriveOccurrences(tx: Transaction, alsoLineageId?: string | null): Promise<void> {
  const lineages = await listLineages(tx);
  const before = await tx.meta<Derived>('occurrences');
  if (!before && lineages.size === 0) return;
  const today = await tx.today();
  // On a head start the past's real sessions are yet to come. Only today is derived, and no day counts as sound.
  const { hasHeadStart } = await readSyncState(tx);
  const horizon = hasHeadStart ? ALL_TIME.from : horizonOf(today);
  const sources = Object.fromEntries([...lineages].map(([id, lineage]) => [id, sourceOf(lineage)]));
  const closures = await tx.rows('closures');
  const closuresDifferFrom = firstDifference(before?.closures ?? [], closures);
  let hasDerived = false;
  for (const id of Object.keys({ ...before?.sources, ...sources })) {
    const isSame = before?.sources[id] === sources[id] && id !== alsoLineageId;
    if (isSame && before?.horizon === horizon && !closuresDifferFrom && !hasHeadStart) continue;
    const soundUntil = isSame && before && before.horizon <= horizon ? before.horizon : ALL_TIME.from;
    const from = earlierOf(soundUntil, closuresDifferFrom ?? soundUntil);
    const period = hasHeadStart ? { from: today, to: today } : { from, to: horizon };
    await deriveLineage(tx, id, lineages.get(id) ?? [], closures, period);
    hasDerived = true;
  }
  // A lineage that has gone may still have occurrences before today, which the first whole derivation removes.
  const known = hasHeadStart ? { ...before?.sources, ...sources } : sources;
  if (hasDerived) await tx.setMeta('occurrences', { horizon, sources: known, closures } satisfies Derived);
}

/** Called on opening a club and on each new day, so that the calendar always reaches equally far ahead. */
export const rollSeriesForward = (store: ClubStore): Promise<void> => store.maintain((tx) => deriveOccurrences(tx));

export const IS_TOUCHED = `(updatedAt IS NOT NULL
  OR EXISTS (SELECT 1 FROM pending WHERE tableName = 'sessions' AND pending.id = sessions.id))`;

/** Selects a lineage's sessions from a day on that someone has edited or marked. */
export const TOUCHED_FROM = `WHERE lineageId = ? AND plannedFor >= ? AND ${IS_TOUCHED}`;

async function deriveLineage(
  tx: Transaction,
  id: string,
  lineage: Lineage,
  closures: readonly Closure[],
  { from, to }: Period,
): Promise<void> {
  const stored = await tx.query<{ id: string; plannedFor: Day; isTouched: number }>(
    `SELECT id, plannedFor, ${IS_TOUCHED} AS isTouched FROM sessions WHERE lineageId = ? AND plannedFor >= ?`,
    [id, from],
  );
  const touchedDays = new Set(stored.flatMap(({ plannedFor, isTouched }) => (isTouched ? plannedFor : [])));
  const turns = turnsOf(lineage, to).filter(({ day }) => day >= from && !touchedDays.has(day));
  const wanted = new Map(
    turns.map((turn) => underClosures(occurrenceOf(turn), closures)).map((session) => [session.id, session]),
  );

  const entries = await tx.entries('sessions', [...wanted.keys()]);
  const outdated = entries.flatMap((entry) => {
    const session = wanted.get(entry.id);
    if (!session) return [];
    if (!entry.row) return entry.grave ? [] : session;
    return isGenerated(entry) && changedFields('sessions', entry.row, session).length > 0 ? session : [];
  });
  await tx.putRows('sessions', outdated);
  await tx.dropRows(
    'sessions',
    stored.flatMap((session) => (session.isTouched || wanted.has(session.id) ? [] : session.id)),
  );
}
