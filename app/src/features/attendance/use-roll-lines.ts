import type { Roll, RollVisitor } from '@rollbook/client/attendance/queries';
import { keepOrder } from '@rollbook/core/sessions/roll-order';
import { fullName, searchByName, sortByName } from '@rollbook/core/students/names';
import { useMemo, useState } from 'react';
import { useFormat } from '../../i18n/use-format';

export interface RollLine {
  id: string;
  name: string;
  visitor?: RollVisitor;
}

/** Students in the order that the roll opened with, then visitors, narrowed by the search. */
export function useRollLines({ students, visitors }: Roll, search: string): readonly RollLine[] {
  const { locale } = useFormat();
  const [order, setOrder] = useState(() => ({ of: students, rows: sortByName(students, locale) }));
  if (order.of !== students)
    setOrder({ of: students, rows: keepOrder(order.rows, students, (rows) => sortByName(rows, locale)) });

  return useMemo(() => {
    const lines = [
      ...order.rows.map((student) => ({ id: student.id, name: fullName(student) })),
      ...visitors.map((visitor) => ({ id: visitor.markId, name: visitor.name, visitor })),
    ];
    return searchByName(lines, search, ({ name }) => name);
  }, [order, visitors, search]);
}
