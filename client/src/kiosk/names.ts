import { foldText, fullName, searchByName } from '@rollbook/core/students/names';
import type { DoorStudent, OpenClass } from './queries';

export interface NameFilter {
  search: string;
  letter: string | null;
}

export const NO_FILTER: NameFilter = { search: '', letter: null };
export const OTHER_LETTERS = '…';

const letterOf = ({ firstName }: DoorStudent): string => ([...foldText(firstName)][0] ?? '').toUpperCase();

const isLatin = (letter: string): boolean => /^[A-Z]$/.test(letter);

/** Where most names start with A to Z, the few in other alphabets share one key, as in a phone's contacts. */
export function lettersOf(students: readonly DoorStudent[]): string[] {
  const letters = students.map(letterOf).filter(Boolean);
  const latin = letters.filter(isLatin);
  const sharesKey = latin.length < letters.length && latin.length > letters.length / 2;
  return [...new Set(sharesKey ? [...latin, OTHER_LETTERS] : letters)];
}

/** Those whom the open classes invite or have on their rolls. A search or a letter finds anyone in the club. */
export function namesToShow(
  students: readonly DoorStudent[],
  open: readonly OpenClass[],
  { search, letter }: NameFilter,
): readonly DoorStudent[] {
  if (search.trim()) return searchByName(students, search, fullName);
  if (letter === OTHER_LETTERS) return students.filter((student) => !isLatin(letterOf(student)));
  if (letter) return students.filter((student) => letterOf(student) === letter);
  if (open.some(({ invitedIds }) => !invitedIds)) return students;
  const listed = new Set(open.flatMap(({ invitedIds, presentIds }) => [...(invitedIds ?? []), ...presentIds]));
  return students.filter(({ id }) => listed.has(id));
}
