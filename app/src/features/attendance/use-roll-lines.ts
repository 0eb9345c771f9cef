import type { Roll } from '@rollbook/client/attendance/queries';
import { type RollLine, type RollPeople, rollLinesOf } from '@rollbook/client/attendance/roll-lines';
import { activeStudents, ROSTER_TABLES, type RollStudent, rollStudents } from '@rollbook/client/attendance/roster';
import type { Reader } from '@rollbook/client/store/reader';
import { keepOrder } from '@rollbook/core/sessions/roll-order';
import isEqual from 'fast-deep-equal/es6';
import { useMemo, useState } from 'react';
import { useFormat } from '../../i18n/use-format';
import { useTablesQuery } from '../club';

const searchable = async (db: Reader, programmeId: string | null, isSearching: boolean): Promise<RollStudent[]> =>
  isSearching ? activeStudents(db, programmeId) : [];

/** Only a change of the search sorts the roll afresh, since no finger is on the list then. Undefined at first. */
export function useRollLines(
  { session: { programmeId }, presentIds, visitors }: Roll,
  { listed, regularIds }: Pick<RollPeople, 'listed' | 'regularIds'>,
  search: string,
): readonly RollLine[] | undefined {
  const { locale } = useFormat();
  const listedIds = useMemo(() => new Set(listed.map(({ id }) => id)), [listed]);
  const guestIds = presentIds.filter((id) => !listedIds.has(id));
  const guests = useTablesQuery(ROSTER_TABLES, rollStudents, programmeId, guestIds);
  const everyone = useTablesQuery(ROSTER_TABLES, searchable, programmeId, search !== '') ?? [];
  const [shown, setShown] = useState<{ people: RollPeople; search: string; lines: RollLine[] }>();
  const people = guests && { listed, regularIds, guests, everyone, visitors };
  if (people && !(shown?.search === search && isEqual(shown.people, people))) {
    // A visitor's line is their mark, and goes with it.
    const staying = (shown?.search === search ? shown.lines : []).filter(
      ({ id, kind }) => kind !== 'visitor' || visitors.some(({ markId }) => markId === id),
    );
    setShown({ people, search, lines: keepOrder(staying, rollLinesOf(people, search, locale)) });
  }
  return shown?.lines;
}
