import type { Roll, RollVisitor } from '@rollbook/client/attendance/queries';
import { keepOrder } from '@rollbook/core/sessions/roll-order';
import { fullName, searchByName, sortByName } from '@rollbook/core/students/names';
import { useState } from 'react';
import { useFormat } from '../../i18n/use-format';

export interface RollLine {
  id: string;
  name: string;
  visitor?: RollVisitor;
}

/** Listed students by name, then any others that a search finds, then visitors. */
function linesOf({ students, listedIds, visitors }: Roll, search: string, locale: string): RollLine[] {
  const listed = new Set(listedIds);
  const found = search.trim() ? searchByName(students, search, fullName) : students.filter(({ id }) => listed.has(id));
  return [
    ...sortByName(found, locale)
      .sort((a, b) => Number(listed.has(b.id)) - Number(listed.has(a.id)))
      .map((student) => ({ id: student.id, name: fullName(student) })),
    ...searchByName(visitors, search, ({ name }) => name).map((visitor) => ({
      id: visitor.markId,
      name: visitor.name,
      visitor,
    })),
  ];
}

/** Only a change of the search sorts the roll afresh, since no finger is on the list then. */
export function useRollLines(roll: Roll, search: string): readonly RollLine[] {
  const { locale } = useFormat();
  const [shown, setShown] = useState(() => ({ roll, search, lines: linesOf(roll, search, locale) }));
  if (shown.roll !== roll || shown.search !== search) {
    // A visitor's line is their mark, and goes with it.
    const staying = shown.lines.filter(
      ({ id, visitor }) => !visitor || roll.visitors.some(({ markId }) => markId === id),
    );
    setShown({ roll, search, lines: keepOrder(shown.search === search ? staying : [], linesOf(roll, search, locale)) });
  }
  return shown.lines;
}
