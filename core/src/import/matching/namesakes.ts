import { foldText } from '../../students/names';
import type { Day } from '../../time/days';

export interface Traits {
  birthDate?: Day | null;
  contact?: string | null;
}

/** Beyond this, pairing would take long and nothing is paired. */
const MOST_PAIRS = 2500;

export const couldBe = (a: Traits, b: Traits): boolean => !a.birthDate || !b.birthDate || a.birthDate === b.birthDate;

export const shareContact = (a: Traits, b: Traits): boolean =>
  !!a.contact && !!b.contact && foldText(a.contact) === foldText(b.contact);

const likeness = (a: Traits, b: Traits): number =>
  couldBe(a, b) ? (a.birthDate && b.birthDate ? 2 : 0) + Number(shareContact(a, b)) : -1;

/** Pairs a file's people with the club's of the same name, surest first, wherever neither has an equal rival. */
export function pairNamesakes<Listed extends Traits, Known extends Traits>(
  listed: readonly Listed[],
  known: readonly Known[],
): Map<Listed, Known> {
  const pairs = new Map<Listed, Known>();
  if (known.length === 0 || listed.length * known.length > MOST_PAIRS) return pairs;
  const free = new Set(known);
  for (const least of [3, 2, 1, 0]) {
    for (const person of listed.filter((each) => !pairs.has(each))) {
      const [match, rival] = [...free].filter((student) => likeness(person, student) >= least);
      if (!match || rival) continue;
      if (listed.some((other) => other !== person && !pairs.has(other) && likeness(other, match) >= least)) continue;
      pairs.set(person, match);
      free.delete(match);
    }
  }
  return pairs;
}
