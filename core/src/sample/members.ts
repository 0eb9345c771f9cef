import { derivedId, studentGroupId } from '../ids';
import type { Family, Row, Student } from '../tables/tables';
import { addDays, type Day, daysBetween } from '../time/days';
import { type GroupName, groupId, type ProgrammeName } from './academy';
import type { Name } from './names';
import type { Setting } from './setting';

/** A stretch of a member's time at the club, spent in the same groups. */
export interface Stage {
  from: Day;
  to: Day;
  groups: GroupName[];
}

/** A student, with what the rest of their history is made from. */
export interface Member {
  student: Student & Name & { birthDate: Day };
  programme: ProgrammeName;
  /** The name of a child's parent. */
  parent: Name | null;
  /** The place in the programme of the belt that they came with. */
  firstBelt: number;
  stages: Stage[];
  lastDay: Day;
  /** From this day they hardly come. */
  driftsFrom: Day | null;
}

const YEAR = 365;
const KIDS = 0.3;
const SIBLINGS = 0.3;
const DRIFTERS = 0.07;
const COMPETITORS = 0.3;
const DAYS_AS_BEGINNER = 2 * YEAR;
const JUNIOR_AGE = 9;
const BELTS_BROUGHT = [1, 1, 1, 1, 1, 1, 2, 2, 2, 3, 4];
const NOTES = ['Did judo for a few years.', 'Wears contact lenses.', 'Prefers a message to a phone call.'];
const ALERTS = ['Asthma. Inhaler is in the bag.', 'Weak left knee: no takedowns for now.', 'Nut allergy.'];
const ONE_ALERT_IN = 17;

/** In the order that they joined. */
export function generateMembers(setting: Setting): Member[] {
  const { random, scale, openedOn, today } = setting;
  const days = daysBetween(openedOn, today);
  const leavers = new Set(
    random.some([...Array(Math.round(scale.students * 0.9)).keys()], Math.round(scale.students * scale.leavers)),
  );
  const members: Member[] = [];
  for (let index = 0; index < scale.students; index++) {
    // Spread evenly, so that every seed gives a club of about the same history.
    const lateness =
      Math.max(0, (index + random.between(0, 1)) / scale.students - scale.founders) / (1 - scale.founders);
    const joinedOn = addDays(openedOn, Math.floor(lateness ** (1 / scale.growth) * days));
    const hasLeft = leavers.has(index);
    const lastDay = hasLeft
      ? addDays(joinedOn, Math.floor(daysBetween(joinedOn, today) * random.between(0.1, 0.8)))
      : today;
    const previous = members[index - 1];
    const isSibling = previous?.programme === 'Kids' && (index === 3 || random.chance(SIBLINGS));
    // The third and fourth to join are siblings, so that the smallest club has a family too.
    const isKid = isSibling || index === 2 || (index % 40 !== 9 && random.chance(KIDS * (1 - SIBLINGS)));
    const person = isKid
      ? child(setting, joinedOn, isSibling ? previous : undefined)
      : adult(setting, joinedOn, index % 40 === 9);
    const { name, birthDate, contact, movesUpOn, groups, ...course } = person;
    const drifts = hasLeft || random.chance(DRIFTERS);
    if (isSibling && previous) previous.student.familyId ??= derivedId('family', previous.student.id);
    members.push({
      student: {
        id: random.id(),
        ...name,
        birthDate,
        contact,
        joinedOn,
        status: hasLeft ? 'archived' : 'active',
        leftOn: hasLeft ? lastDay : null,
        familyId: (isSibling && previous?.student.familyId) || null,
        alert: index % ONE_ALERT_IN === 11 ? (ALERTS[index % ALERTS.length] as string) : null,
        notes: random.chance(0.1) ? random.pick(NOTES) : null,
      },
      ...course,
      stages: [
        { from: joinedOn, to: movesUpOn <= lastDay ? addDays(movesUpOn, -1) : lastDay, groups: groups[0] },
        { from: addDays(joinedOn, Math.max(0, daysBetween(joinedOn, movesUpOn))), to: lastDay, groups: groups[1] },
      ].filter(({ from, to }) => from <= to),
      lastDay,
      driftsFrom: drifts ? addDays(lastDay, -random.integer(22, 45)) : null,
    });
  }
  return members;
}

interface Person extends Pick<Member, 'programme' | 'parent' | 'firstBelt'> {
  name: Name;
  birthDate: Day;
  contact: string;
  movesUpOn: Day;
  /** Before and after moving up. */
  groups: [GroupName[], GroupName[]];
}

function child({ random, names, today }: Setting, joinedOn: Day, sibling?: Member): Person {
  const name = sibling ? names.relativeOf(sibling.student) : names.next();
  // At least four on joining, and still under sixteen.
  const birthDate = addDays(joinedOn, -random.integer(5 * YEAR - 100, 15 * YEAR - daysBetween(joinedOn, today)));
  const parent = sibling?.parent ?? names.relativeOf(name);
  return {
    name,
    birthDate,
    parent,
    contact: sibling?.student.contact ?? names.emailOf(parent),
    programme: 'Kids',
    firstBelt: 0,
    movesUpOn: addDays(birthDate, JUNIOR_AGE * YEAR),
    groups: [['Little kids'], ['Juniors']],
  };
}

function adult({ random, names }: Setting, joinedOn: Day, inAnotherScript: boolean): Person {
  const name = inAnotherScript ? names.inAnotherScript() : names.next();
  const firstBelt = random.chance(0.2) ? random.pick(BELTS_BROUGHT) : 0;
  const age = 17 + 3 * firstBelt + 32 * random.between(0.2, 1) * random.between(0, 1);
  return {
    name,
    birthDate: addDays(joinedOn, -Math.round(age * YEAR)),
    contact: names.emailOf(name),
    programme: 'Adults',
    parent: null,
    firstBelt,
    movesUpOn: addDays(joinedOn, firstBelt > 0 ? 0 : DAYS_AS_BEGINNER),
    groups: [['Beginners'], random.chance(COMPETITORS) ? ['Advanced', 'Competition team'] : ['Advanced']],
  };
}

export function familiesOf(members: readonly Member[]): Family[] {
  const families = new Map<string, Family>();
  for (const { student, parent } of members) {
    const { familyId: id, contact } = student;
    if (id && parent) families.set(id, { id, payerName: `${parent.firstName} ${parent.lastName}`, contact });
  }
  return [...families.values()];
}

export const placesInGroups = ({ student, stages }: Member, clubId: string): Row<'studentGroups'>[] =>
  (stages[stages.length - 1] as Stage).groups.map((name) => {
    const place = { studentId: student.id, groupId: groupId(name, clubId) };
    return { id: studentGroupId(place.studentId, place.groupId), ...place };
  });
