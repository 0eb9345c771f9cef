import { type FormerStudent, formerStudents } from '@rollbook/client/students/queries';
import { fullName, searchByName } from '@rollbook/core/students/names';
import type { TableName } from '@rollbook/core/tables/tables';
import { useTablesQuery } from '../club';

const MOST_OFFERED = 3;
const TABLES: readonly TableName[] = ['students', 'erasures'];

/** Archived students whose name fits what is typed, so that one who comes back is not added a second time. */
export function useFormerStudents(typed: string): FormerStudent[] {
  return searchByName(useTablesQuery(TABLES, formerStudents) ?? [], typed, fullName).slice(0, MOST_OFFERED);
}
