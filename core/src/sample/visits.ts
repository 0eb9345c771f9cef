import { markId } from '../ids';
import { sumOf } from '../lists';
import type { Mark, Session, Visitor } from '../tables/tables';
import { dayOf, isWithin, WEEKDAYS } from '../time/days';
import { byStart, type Calendar, type Slot } from './calendar';
import type { Member, Stage } from './members';
import type { Setting } from './setting';

/** Someone, with the sessions that they came to, earliest first. */
export interface Visits<Person> {
  person: Person;
  sessions: Session[];
}

const DAYS_A_WEEK = [2, 2, 3, 3, 3, 3, 4, 4, 5];
const WHILE_DRIFTING = 0.15;
const IN_AUGUST = 0.7;
const SUNDAY = 7;
const ON_SUNDAYS = 0.9;
const AT_EVENTS = 0.5;
const VISITS_OF_A_VISITOR = [1, 1, 1, 1, 2, 2, 3, 5];
const RECENT_VISITORS = 5;
const CAME_AS_VISITORS = 0.25;

/** A class for several groups draws three times as many of each as their own class does. */
const isForAll = ({ groups }: Slot): boolean => groups.length > 1;

/** Each member keeps to a few classes of the week, and comes to those at their own rate. */
export function visitsOfMember({ random }: Setting, calendar: Calendar, member: Member): Visits<Member> {
  const keenness = random.between(0.6, 0.95);
  const daysAWeek = random.pick(DAYS_A_WEEK);
  const attended = (stage: Stage, { sessions }: Slot, rate: number): Session[] =>
    sessions.filter(({ startsAt }) => {
      const day = dayOf(startsAt);
      if (!isWithin(day, stage)) return false;
      if (member.driftsFrom && day >= member.driftsFrom) return random.chance(rate * WHILE_DRIFTING);
      return random.chance(day.startsWith('08', 5) ? rate * IN_AUGUST : rate);
    });
  const sessions = member.stages.flatMap((stage) => {
    const isInvited = ({ groups }: Slot): boolean => groups.some((group) => stage.groups.includes(group));
    const classes = calendar.classes.filter(isInvited);
    const choicesByDay = WEEKDAYS.map((day) => classes.filter(({ weekday, hasEnded }) => weekday === day && !hasEnded));
    const habits = random
      .some(
        choicesByDay.filter((choices) => choices.length > 0),
        daysAWeek,
      )
      .map((choices) => random.pick([...choices, ...choices.filter(isForAll), ...choices.filter(isForAll)]));
    const extras = [
      ...calendar.events.filter(isInvited),
      ...classes.filter(({ hasEnded }) => hasEnded && daysAWeek > 3),
    ];
    return [
      ...habits.flatMap((slot) => attended(stage, slot, slot.weekday === SUNDAY ? keenness * ON_SUNDAYS : keenness)),
      ...extras.flatMap((slot) => attended(stage, slot, keenness * AT_EVENTS)),
    ];
  });
  return { person: member, sessions: sessions.sort(byStart) };
}

/** A visitor tries a class that takes beginners, and some come back in the weeks after. */
export function visitsOfVisitors({ random, names, scale }: Setting, calendar: Calendar): Visits<Visitor>[] {
  const classes = calendar.classes.filter(({ groups, hasEnded }) => groups.includes('Beginners') && !hasEnded);
  return Array.from({ length: scale.visitors }, (_, index) => {
    const name = names.next();
    const { sessions } = random.pick(classes);
    const first = random.integer(index < RECENT_VISITORS ? sessions.length - 3 : 0, sessions.length - 1);
    return {
      person: {
        id: random.id(),
        name: `${name.firstName} ${name.lastName}`,
        contact: random.chance(0.7) ? names.emailOf(name) : null,
        studentId: null,
      },
      sessions: sessions.slice(first, first + random.pick(VISITS_OF_A_VISITOR)),
    };
  });
}

/** Their first class was a trial, whose mark went to the student that they became. */
export function visitorsWhoJoined({ random, openedOn }: Setting, members: readonly Visits<Member>[]): Visitor[] {
  const newcomers = members.filter(({ person, sessions }) => person.student.joinedOn > openedOn && sessions.length > 0);
  return random.some(newcomers, Math.ceil(newcomers.length * CAME_AS_VISITORS)).map(({ person: { student } }) => ({
    id: random.id(),
    name: `${student.firstName} ${student.lastName}`,
    contact: student.contact,
    studentId: student.id,
  }));
}

/** Leaves out visits, evenly among people, until `total` remain. */
export function thinVisits<Person>({ random }: Setting, visits: Visits<Person>[], total: number): Visits<Person>[] {
  const share = total / countVisits(visits);
  return visits.map(({ person, sessions }) => ({
    person,
    sessions: random.some(sessions, Math.round(sessions.length * share)),
  }));
}

export const countVisits = (visits: readonly Visits<unknown>[]): number =>
  sumOf(visits, ({ sessions }) => sessions.length);

/** The rolls, in the order that they were taken. */
export function marksOf(
  { ownerId }: Setting,
  sessions: readonly Session[],
  members: readonly Visits<Member>[],
  visitors: readonly Visits<Visitor>[],
): Mark[] {
  const rolls = new Map(sessions.map((session): [Session, Mark[]] => [session, []]));
  const add = (session: Session, personId: string, visitor: Visitor | null): void => {
    const roll = rolls.get(session) as Mark[];
    roll.push({
      id: markId(personId, session.id),
      sessionId: session.id,
      studentId: visitor ? null : personId,
      visitorId: visitor?.id ?? null,
      visitorName: visitor?.name ?? null,
      visitorContact: visitor?.contact ?? null,
      isVisitor: visitor !== null,
      markedBy: ownerId,
      // The club's clock is within an hour of UTC, which is near enough for a made-up moment.
      markedAt: (roll[0]?.markedAt ?? Date.parse(`${session.startsAt}Z`)) + roll.length * 1500,
    });
  };
  for (const { person, sessions } of members) for (const session of sessions) add(session, person.student.id, null);
  for (const { person, sessions } of visitors) for (const session of sessions) add(session, person.id, person);
  return [...rolls.values()].flat();
}
