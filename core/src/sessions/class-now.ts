import type { Session } from '../tables/tables';
import { addMinutes, timeOf, type WallClock } from '../time/days';
import { USUAL_MINUTES } from './times';

const QUARTER_HOUR = 15;

/** A class that nobody planned is taken to have begun at the last quarter of an hour. */
export const likelyStart = (now: WallClock): WallClock =>
  addMinutes(now, -(Number(timeOf(now).slice(3)) % QUARTER_HOUR));

/** An hour's training for everyone. */
export const unplannedClass = (id: string, title: string, startsAt: WallClock): Session => ({
  id,
  title,
  kind: 'training',
  startsAt,
  endsAt: addMinutes(startsAt, USUAL_MINUTES),
  status: 'planned',
  closureId: null,
  seriesId: null,
  lineageId: null,
  plannedFor: null,
  location: null,
  groupIds: [],
  programmeId: null,
  taughtBy: null,
  notes: null,
});
