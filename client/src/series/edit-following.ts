import { isCancelledByClosure } from '@rollbook/core/closures/rule';
import { RuleError } from '@rollbook/core/problems';
import { sameRhythm } from '@rollbook/core/series/form';
import {
  repeatFrom,
  type SeriesTimes,
  seriesIdOf,
  seriesInForce,
  spanOn,
  timesOf,
  turnsOf,
} from '@rollbook/core/series/lineage';
import { moveWeekdays, type Repeat, recurringDays } from '@rollbook/core/series/recurrence';
import type { Series } from '@rollbook/core/tables/tables';
import { addDays, type Day, dayOf, laterOf } from '@rollbook/core/time/days';
import type { SessionChanges } from '../sessions/actions';
import type { ClubStore } from '../store/club-store';
import type { Editor } from '../store/editor';
import { deriveOccurrences } from './derive';
import { endBefore, type Place, placeOf, requireFirstDay, touchedFrom } from './following';
import { lineageOf } from './queries';

/** Only what the user changed. */
interface TemplateChange {
  details: Omit<SessionChanges, 'startsAt' | 'endsAt'>;
  times: SeriesTimes | null;
}

/** Changes a session and all that follow it. `repeat` is given only if the user changed it. */
export const editFollowing = (
  store: ClubStore,
  sessionId: string,
  changes: SessionChanges,
  repeat?: Repeat,
): Promise<void> =>
  store.write(async (db) => {
    const place = await placeOf(db, sessionId);
    const { session, turn } = place;
    const { startsAt = session.startsAt, endsAt = session.endsAt, ...details } = changes;
    const times = timesOf({ startsAt, endsAt });
    const isRetimed = JSON.stringify(times) !== JSON.stringify(timesOf(session));
    const change = { details, times: isRetimed ? times : null };
    const startDate = dayOf(startsAt) === dayOf(session.startsAt) ? turn.day : dayOf(startsAt);
    const keepsSessions = startDate === turn.day && !isRetimed && Object.keys(details).length === 0;
    if (keepsSessions && !repeat) return;

    if (keepsSessions && repeat && isNewEnd(place, repeat)) await moveEnd(db, place, repeat);
    else await split(db, place, change, startDate, repeat);
    await carryAlong(db, turn.series.lineageId, turn.day, change);
    await deriveOccurrences(db);
  });

const laterSeries = ({ lineage, turn }: Place): Series[] =>
  seriesInForce(lineage).filter(({ startDate }) => startDate > turn.day);

const isNewEnd = (place: Place, repeat: Repeat): boolean =>
  sameRhythm(repeat, place.turn.series) && laterSeries(place).length === 0;

/** A new end starts no new series, which would carry the old template past a change made on another device. */
async function moveEnd(db: Editor, { turn }: Place, repeat: Repeat): Promise<void> {
  const rest = { ...turn.series, ...repeat, startDate: turn.day };
  requireFirstDay(rest);
  const endDate = repeat.count ? [...recurringDays(rest)].pop() : repeat.endDate;
  await db.update('series', { id: turn.series.id, endDate, count: null });
}

async function split(db: Editor, place: Place, change: TemplateChange, startDate: Day, repeat?: Repeat): Promise<void> {
  const { lineage, turn } = place;
  const previous = turnsOf(lineage, addDays(turn.day, -1)).pop();
  if (previous && startDate <= previous.day) throw new RuleError('beforePreviousSession', 'day');

  // Later changes to the class stand, unless its days are being planned anew.
  const later = repeat || startDate !== turn.day ? [] : laterSeries(place);
  const template = { ...change.details, ...change.times };
  const rest = repeatFrom(later.length > 0 ? [turn.series] : lineage, turn);
  const weekdays = moveWeekdays(rest.weekdays, turn.day, startDate);
  const next = { ...turn.series, ...template, ...(repeat ?? { ...rest, weekdays }), startDate };
  const first = requireFirstDay(next);

  const isWholeSeries = turn.index === 0;
  const spared = [...later, ...(isWholeSeries ? [turn.series] : [])].map(({ id }) => id);
  await endBefore(db, lineage, turn.day, spared);
  if (isWholeSeries) await db.update('series', { ...next, startDate: first });
  else await db.create('series', { ...next, startDate: first, id: db.context.newId() });
  await db.updateAll(
    'series',
    later.map(({ id }) => ({ id, ...template })),
  );
}

/** Sessions that were edited, cancelled or marked take the change too, but attendance pins a session's times. */
async function carryAlong(db: Editor, lineageId: string, from: Day, { details, times }: TemplateChange): Promise<void> {
  const touched = await touchedFrom(db, lineageId, from);
  const upTo = touched.flatMap(({ session }) => session.plannedFor ?? []).reduce(laterOf, from);
  const turns = new Map(turnsOf(await lineageOf(db, lineageId), upTo).map((turn) => [turn.day, turn]));
  const dropped: string[] = [];
  const patches = touched.flatMap(({ session, hasMarks }) => {
    const turn = turns.get(session.plannedFor ?? '');
    if (!turn) {
      if (!hasMarks && (session.status === 'planned' || isCancelledByClosure(session))) dropped.push(session.id);
      return [];
    }
    const span = times && !hasMarks ? spanOn(dayOf(session.startsAt), times) : {};
    return { id: session.id, seriesId: seriesIdOf(turn), ...details, ...span };
  });
  await db.updateAll('sessions', patches);
  await db.remove('sessions', dropped);
}
