import { knownVisitors } from '@rollbook/client/attendance/queries';
import { searchByName } from '@rollbook/core/students/names';
import type { TableName, Visitor } from '@rollbook/core/tables/tables';
import { useTablesQuery } from '../club';

const MOST_OFFERED = 3;
const VISITORS: readonly TableName[] = ['visitors'];

/** Earlier visitors whose name fits what is typed, so that a spelling does not make two people of one. */
export function useReturningVisitors(typed: string, isOffered: (visitor: Visitor) => boolean = () => true): Visitor[] {
  const known = useTablesQuery(VISITORS, knownVisitors) ?? [];
  const found = typed.trim() ? searchByName(known, typed, ({ name }) => name) : [];
  return found.filter(isOffered).slice(0, MOST_OFFERED);
}
