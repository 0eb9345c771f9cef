import { compare, groupBy } from '../lists';
import type { Student } from '../tables/tables';
import { type Month, monthOf, yearOf } from '../time/days';
import { foldText, fullName } from './names';

type Person = Pick<Student, 'id' | 'firstName' | 'lastName' | 'birthDate' | 'joinedOn' | 'status'>;

/** What tells a student from others of their name. */
export interface Namesake {
  /** From 1, in the order of joining. It is all that the kiosk shows. */
  number: number;
  /** For instructors: a year of birth that none of the others has, or else such a month of joining. */
  clue: { born: number } | { joined: Month } | null;
}

const isActive = ({ status }: Person): boolean => status === 'active';
const bornIn = ({ birthDate }: Person): number | null => (birthDate ? yearOf(birthDate) : null);
const joinedIn = ({ joinedOn }: Person): Month => monthOf(joinedOn);

function tellApart(people: Person[]): [string, Namesake][] {
  const byYear = groupBy(people, bornIn);
  const byMonth = groupBy(people, joinedIn);
  function clueTo(person: Person): Namesake['clue'] {
    const [born, joined] = [bornIn(person), joinedIn(person)];
    if (born && byYear.get(born)?.length === 1) return { born };
    return byMonth.get(joined)?.length === 1 ? { joined } : null;
  }
  const hasOneActive = people.filter(isActive).length === 1;
  return people
    .sort((a, b) => compare(a.joinedOn, b.joinedOn) || compare(a.id, b.id))
    .flatMap((person, index): [string, Namesake][] =>
      hasOneActive && isActive(person) ? [] : [[person.id, { number: index + 1, clue: clueTo(person) }]],
    );
}

/**
 * The students whose name alone does not say who they are, by id. Those who have left keep their number, so that
 * nobody else's changes, and the only one of a name who still trains needs none.
 */
export function namesakesAmong(students: readonly Person[]): Map<string, Namesake> {
  const byName = groupBy(students, (student) => foldText(fullName(student)));
  return new Map([...byName.values()].filter(({ length }) => length > 1).flatMap(tellApart));
}
