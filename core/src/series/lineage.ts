import { derivedId, occurrenceId } from '../ids';
import { compare } from '../lists';
import { detailsOf } from '../sessions/details';
import type { Span } from '../sessions/times';
import { MOST_SESSIONS_IN_SERIES } from '../tables/sessions';
import type { Series, Session } from '../tables/tables';
import { ALL_TIME, addDays, addMonthsToDay, at, type Day, dayOf, daysBetween, timeOf } from '../time/days';
import { type Repeat, recurringDays } from './recurrence';

/** The series of one class through all its "this and following" changes. One that is unsent has no `updatedAt`. */
export type Lineage = readonly (Series & { updatedAt?: number | null })[];
export type SeriesTimes = Pick<Series, 'startTime' | 'endTime' | 'endsAfterDays'>;

/** A day that a lineage plans a session for. */
export interface Turn {
  day: Day;
  series: Series;
  /** How many sessions its series has planned before it. */
  index: number;
}

export const MONTHS_AHEAD = 12;
export const horizonOf = (today: Day): Day => addMonthsToDay(today, MONTHS_AHEAD);

const stampOf = ({ updatedAt }: Lineage[number]): number => updatedAt ?? Number.POSITIVE_INFINITY;

/** Earliest first. Of several that start on one day, as when two devices split there, only the newest counts. */
export function seriesInForce(lineage: Lineage): Series[] {
  const ordered = [...lineage].sort(
    (a, b) => compare(a.startDate, b.startDate) || compare(stampOf(a), stampOf(b)) || compare(a.id, b.id),
  );
  return ordered.filter(({ startDate }, index) => ordered[index + 1]?.startDate !== startDate);
}

/** A day belongs to the latest series that starts on or before it, so no day has two sessions. */
export function turnsOf(lineage: Lineage, upTo: Day): Turn[] {
  const inForce = seriesInForce(lineage);
  return inForce.flatMap((series, position) => {
    const next = inForce[position + 1];
    const last = next && next.startDate <= upTo ? addDays(next.startDate, -1) : upTo;
    return [...recurringDays(series, last)].map((day, index) => ({ day, series, index }));
  });
}

export const turnOn = (lineage: Lineage, day: Day): Turn | undefined =>
  turnsOf(lineage, day).find((turn) => turn.day === day);

/**
 * A class that outlives one series goes on in another, which is derived and never stored. Stored by a device
 * that had missed a change, it would bring the old template back.
 */
export function seriesIdOf({ series, index }: Turn): string {
  const continuation = Math.floor(index / MOST_SESSIONS_IN_SERIES);
  return continuation === 0 ? series.id : derivedId(`continuation ${continuation}`, series.id);
}

export const spanOn = (day: Day, { startTime, endTime, endsAfterDays }: SeriesTimes): Span => ({
  startsAt: at(day, startTime),
  endsAt: at(endsAfterDays === 0 ? day : addDays(day, endsAfterDays), endTime),
});

export const timesOf = ({ startsAt, endsAt }: Span): SeriesTimes => ({
  startTime: timeOf(startsAt),
  endTime: timeOf(endsAt),
  endsAfterDays: daysBetween(dayOf(startsAt), dayOf(endsAt)),
});

/** The session of a turn, as it is until someone edits, marks or deletes it. */
export function occurrenceOf(turn: Turn): Session {
  const { lineageId } = turn.series;
  return {
    id: occurrenceId(turn.day, lineageId),
    seriesId: seriesIdOf(turn),
    lineageId,
    plannedFor: turn.day,
    ...spanOn(turn.day, turn.series),
    status: 'planned',
    closureId: null,
    ...detailsOf(turn.series),
  };
}

/** How a class goes on from one of its turns: that turn's rhythm, and what is left of the lineage's end. */
export function repeatFrom(lineage: Lineage, { day, series }: Turn): Repeat {
  const { rule, weekdays, interval } = series;
  const last = seriesInForce(lineage).pop() ?? series;
  if (!last.count) return { rule, weekdays, interval, endDate: last.endDate, count: null };
  const left = turnsOf(lineage, ALL_TIME.to).filter((turn) => turn.day >= day);
  return left.length <= MOST_SESSIONS_IN_SERIES
    ? { rule, weekdays, interval, endDate: null, count: left.length }
    : { rule, weekdays, interval, endDate: left.pop()?.day ?? day, count: null };
}
