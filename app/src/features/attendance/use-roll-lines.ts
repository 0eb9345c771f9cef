import type { Roll, RollVisitor } from '@rollbook/client/attendance/queries';
import { activeStudents, ROSTER_TABLES, type RollStudent, rollStudents } from '@rollbook/client/attendance/roster';
import type { Reader } from '@rollbook/client/store/reader';
import { keepOrder } from '@rollbook/core/sessions/roll-order';
import { fullName, searchByName, sortByName } from '@rollbook/core/students/names';
import isEqual from 'fast-deep-equal/es6';
import { useMemo, useState } from 'react';
import { useFormat } from '../../i18n/use-format';
import { useTablesQuery } from '../club';

export type RollLine = { id: string } & (
  | { kind: 'heading'; id: 'regulars' | 'others' }
  | { kind: 'student'; student: RollStudent }
  | { kind: 'visitor'; visitor: RollVisitor }
);

interface People {
  listed: readonly RollStudent[];
  regularIds: readonly string[];
  /** Marked, though not listed. */
  guests: readonly RollStudent[];
  /** Whom a search looks through. */
  everyone: readonly RollStudent[];
  visitors: readonly RollVisitor[];
}

/** Regulars, the rest of the list, any others that a search finds, then visitors. */
function linesOf(
  { listed, regularIds, guests, everyone, visitors }: People,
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

const searchable = async (db: Reader, programmeId: string | null, isSearching: boolean): Promise<RollStudent[]> =>
  isSearching ? activeStudents(db, programmeId) : [];

/** Only a change of the search sorts the roll afresh, since no finger is on the list then. Undefined at first. */
export function useRollLines(
  { session: { programmeId }, presentIds, visitors }: Roll,
  { listed, regularIds }: Pick<People, 'listed' | 'regularIds'>,
  search: string,
): readonly RollLine[] | undefined {
  const { locale } = useFormat();
  const listedIds = useMemo(() => new Set(listed.map(({ id }) => id)), [listed]);
  const guestIds = presentIds.filter((id) => !listedIds.has(id));
  const guests = useTablesQuery(ROSTER_TABLES, rollStudents, programmeId, guestIds);
  const everyone = useTablesQuery(ROSTER_TABLES, searchable, programmeId, search !== '') ?? [];
  const [shown, setShown] = useState<{ people: People; search: string; lines: RollLine[] }>();
  const people = guests && { listed, regularIds, guests, everyone, visitors };
  if (people && !(shown?.search === search && isEqual(shown.people, people))) {
    // A visitor's line is their mark, and goes with it.
    const staying = (shown?.search === search ? shown.lines : []).filter(
      ({ id, kind }) => kind !== 'visitor' || visitors.some(({ markId }) => markId === id),
    );
    setShown({ people, search, lines: keepOrder(staying, linesOf(people, search, locale)) });
  }
  return shown?.lines;
}
