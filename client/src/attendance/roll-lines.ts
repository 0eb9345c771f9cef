import { fullName, searchByName, sortByName } from '@rollbook/core/students/names';
import type { RollVisitor } from './queries';
import type { RollStudent } from './roster';

export type RollLine = { id: string } & (
  | { kind: 'heading'; id: 'regulars' | 'others' }
  | { kind: 'student'; student: RollStudent }
  | { kind: 'visitor'; visitor: RollVisitor }
);

export interface RollPeople {
  listed: readonly RollStudent[];
  regularIds: readonly string[];
  /** Marked, though not listed. */
  guests: readonly RollStudent[];
  /** Whom a search looks through. */
  everyone: readonly RollStudent[];
  visitors: readonly RollVisitor[];
}

/** Regulars, the rest of the list, any others that a search finds, then visitors. */
export function rollLinesOf(
  { listed, regularIds, guests, everyone, visitors }: RollPeople,
  search: string,
  locale: string,
): RollLine[] {
  const linesFor = (students: Iterable<RollStudent>): RollLine[] =>
    sortByName(searchByName([...students], search, fullName), locale).map((student) => ({
      kind: 'student',
      id: student.id,
      student,
    }));
  const onRoll = new Map([...guests, ...listed].map((student) => [student.id, student]));
  const isRegular = new Set(regularIds);
  const students = linesFor(onRoll.values());
  const regulars = students.filter(({ id }) => isRegular.has(id));
  const others: RollLine[] = [
    ...students.filter(({ id }) => !isRegular.has(id)),
    ...(search ? linesFor(everyone.filter(({ id }) => !onRoll.has(id))) : []),
    ...searchByName(visitors, search, ({ name }) => name).map(
      (visitor): RollLine => ({ kind: 'visitor', id: visitor.markId, visitor }),
    ),
  ];
  if (search || regulars.length === 0) return [...regulars, ...others];
  const under = (id: 'regulars' | 'others', lines: RollLine[]): RollLine[] =>
    lines.length > 0 ? [{ kind: 'heading', id }, ...lines] : [];
  return [...under('regulars', regulars), ...under('others', others)];
}
