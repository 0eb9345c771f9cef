import { closureOn } from '../closures/rule';
import { occurrenceOf, turnsOf } from '../series/lineage';
import { MOST_SESSIONS_IN_SERIES } from '../tables/sessions';
import type { Closure, Series, Session } from '../tables/tables';
import { addDays, at, type Day, dayOf, daysBetween, startOfWeek, type Weekday, weekdayOf, yearOf } from '../time/days';
import { type GroupName, groupId, programmeId } from './academy';
import { SAMPLE_OWNER_NAME, type Setting } from './setting';
import { MAIN_MAT, type StandingClass, timetableOf } from './timetable';

/** Sessions that the same people tend to come to: one class on one weekday, or a single event. */
export interface Slot {
  groups: GroupName[];
  /** Only those whose roll was taken. */
  sessions: Session[];
}

export interface Calendar {
  series: Series[];
  closures: Closure[];
  /** None is held yet: its marks make it so. */
  sessions: Session[];
  classes: (Slot & { weekday: Weekday; hasEnded: boolean })[];
  events: Slot[];
}

const WEEKS_PLANNED_AHEAD = 53;
const WEEKS_BETWEEN_EVENTS = 6;
const CANCELLED = 0.006;
const WITHOUT_ROLL = 0.005;
const HOLIDAYS = [
  { from: '01-01', to: '01-01', reason: 'New Year' },
  { from: '12-24', to: '12-26', reason: 'Christmas' },
];
const TEACHERS = [SAMPLE_OWNER_NAME, 'Declan Moran', 'Yuki Harada'];
const KIDS_TEACHER = 'Aoife Brennan';
const CANCELLATIONS = ['The coach is ill.', 'Storm warning.', 'New mats are being laid.', 'No heating in the hall.'];
const SEMINARS = ['Guard passing', 'Back attacks', 'Half guard', 'Escapes', 'Takedowns', 'Self-defence'];
const COMPETITIONS = ['City Open', 'Coastal Cup', 'National Championship', 'No-Gi Open', 'Interclub Challenge'];

export function generateCalendar(setting: Setting): Calendar {
  const { random, size, today } = setting;
  const standing = timetableOf(size).map((standingClass, index) => {
    const teacher = standingClass.programme === 'Kids' ? KIDS_TEACHER : (TEACHERS[index % TEACHERS.length] as string);
    const series = seriesOf(setting, standingClass, teacher);
    return { ...standingClass, series, sessions: turnsOf(series, today).map(occurrenceOf) };
  });
  const events = eventsOf(setting);
  const past = standing.flatMap(({ sessions }) => sessions).filter(({ startsAt }) => dayOf(startsAt) < today);
  for (const session of random.some(past, Math.ceil(past.length * CANCELLED)))
    cancel(session, random.pick(CANCELLATIONS));
  const closures = closuresOf(setting);
  const withoutRoll = new Set(random.some(past, Math.ceil(past.length * WITHOUT_ROLL)));
  // Devices derive these classes as cancelled, so they are not stored.
  const isClosed = ({ lineageId, startsAt }: Session): boolean => !!lineageId && !!closureOn(closures, dayOf(startsAt));
  const hasRoll = (session: Session): boolean =>
    dayOf(session.startsAt) < today &&
    session.status !== 'cancelled' &&
    !withoutRoll.has(session) &&
    !isClosed(session);
  return {
    series: standing.flatMap(({ series }) => series),
    closures,
    sessions: [...standing, ...events].flatMap(({ sessions }) => sessions).sort(byStart),
    classes: standing.flatMap(({ weekdays, groups, sessions, hasEnded = false }) =>
      weekdays.map((weekday) => ({
        weekday,
        groups,
        hasEnded,
        sessions: sessions.filter((session) => hasRoll(session) && weekdayOf(dayOf(session.startsAt)) === weekday),
      })),
    ),
    events: events.map(({ groups, sessions }) => ({ groups, sessions: sessions.filter(hasRoll) })),
  };
}

export const byStart = (a: Session, b: Session): number =>
  Number(a.startsAt > b.startsAt) - Number(a.startsAt < b.startsAt);

function cancel(session: Session, reason: string): void {
  session.status = 'cancelled';
  session.notes = reason;
}

/** Only up to yesterday, so that there is a class to open on any day. */
function closuresOf({ random, openedOn, today }: Setting): Closure[] {
  const years = Array.from({ length: yearOf(today) - yearOf(openedOn) + 1 }, (_, index) => yearOf(openedOn) + index);
  return years
    .flatMap((year) =>
      HOLIDAYS.map(({ from, to, reason }) => ({
        id: random.id(),
        startDate: `${year}-${from}`,
        endDate: `${year}-${to}` < today ? `${year}-${to}` : addDays(today, -1),
        reason,
      })),
    )
    .filter(({ startDate, endDate }) => startDate <= endDate && endDate >= openedOn);
}

/** A class that would outlive one series, with the year that is planned ahead, goes on in the next. */
function seriesOf({ random, openedOn, today, clubId }: Setting, standing: StandingClass, taughtBy: string): Series[] {
  const { title, weekdays, startTime, endTime, location, groups, programme, hasEnded } = standing;
  const lastDay = hasEnded ? addDays(openedOn, Math.floor(daysBetween(openedOn, today) / 2)) : null;
  const daysInSeries = 7 * (Math.floor(MOST_SESSIONS_IN_SERIES / weekdays.length) - WEEKS_PLANNED_AHEAD);
  const count = Math.ceil(daysBetween(openedOn, lastDay ?? today) / daysInSeries);
  const lineageId = random.id();
  return Array.from({ length: count }, (_, index) => ({
    id: index === 0 ? lineageId : random.id(),
    lineageId,
    rule: 'weekly',
    weekdays,
    interval: 1,
    weekStart: 1,
    startDate: addDays(openedOn, index * daysInSeries),
    endDate: index === count - 1 ? lastDay : addDays(openedOn, (index + 1) * daysInSeries - 1),
    count: null,
    startTime,
    endTime,
    endsAfterDays: 0,
    title,
    kind: 'training',
    location,
    groupIds: groups.map((name) => groupId(name, clubId)),
    programmeId: programmeId(programme, clubId),
    taughtBy,
    notes: null,
  }));
}

/** Seminars and competitions take turns on Saturdays, the last two still to come. */
function eventsOf({ random, openedOn, today, clubId }: Setting): Slot[] {
  const saturdays: Day[] = [];
  const lastSaturday = addDays(startOfWeek(today, 6), 7 * (WEEKS_BETWEEN_EVENTS + 2));
  for (let day = lastSaturday; day > openedOn; day = addDays(day, -7 * WEEKS_BETWEEN_EVENTS)) saturdays.push(day);
  return saturdays.map((day, index) => {
    const isSeminar = index % 2 === 1;
    const turn = Math.floor(index / 2);
    const groups: GroupName[] = isSeminar ? ['Beginners', 'Advanced'] : ['Competition team', 'Juniors'];
    const session: Session = {
      id: random.id(),
      seriesId: null,
      lineageId: null,
      plannedFor: null,
      closureId: null,
      startsAt: at(day, isSeminar ? '15:00' : '09:00'),
      endsAt: at(day, '18:00'),
      status: 'planned',
      title: isSeminar ? `${SEMINARS[turn % SEMINARS.length]} seminar` : `${COMPETITIONS[turn % COMPETITIONS.length]}`,
      kind: isSeminar ? 'seminar' : 'competition',
      location: isSeminar ? MAIN_MAT : 'Riverside Sports Arena',
      groupIds: groups.map((name) => groupId(name, clubId)),
      programmeId: isSeminar ? programmeId('Adults', clubId) : null,
      taughtBy: null,
      notes: isSeminar ? 'With a guest instructor. Bring a gi.' : 'Weigh-in closes an hour before the first match.',
    };
    return { groups, sessions: [session] };
  });
}
