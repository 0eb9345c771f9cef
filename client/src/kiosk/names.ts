import { foldText, fullName, searchByName } from '@rollbook/core/students/names';
import type { DoorStudent, OpenClass } from './queries';

export interface NameFilter {
  search: string;
  letter: string | null;
}

export const NO_FILTER: NameFilter = { search: '', letter: null };

const letterOf = ({ firstName }: DoorStudent): string => ([...foldText(firstName)][0] ?? '').toUpperCase();

export const lettersOf = (students: readonly DoorStudent[]): string[] =>
  [...new Set(students.map(letterOf))].filter(Boolean);

/** Those whom the open classes invite or have on their rolls. A search or a letter finds anyone in the club. */
export function namesToShow(
  students: readonly DoorStudent[],
  open: readonly OpenClass[],
  { search, letter }: NameFilter,
): readonly DoorStudent[] {
  if (search.trim()) return searchByName(students, search, fullName);
  if (letter) return students.filter((student) => letterOf(student) === letter);
  if (open.some(({ invitedIds }) => !invitedIds)) return students;
  const listed = new Set(open.flatMap(({ invitedIds, presentIds }) => [...(invitedIds ?? []), ...presentIds]));
  return students.filter(({ id }) => listed.has(id));
}
