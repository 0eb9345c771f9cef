import type { Student } from '../tables/tables';
import { fullName, type Named, searchByName } from './names';

export const STATUS_FILTERS = ['active', 'archived', 'any'] as const;

export interface StudentFilter {
  query: string;
  groupId: string | null;
  status: (typeof STATUS_FILTERS)[number];
}

type Filterable = Named & Pick<Student, 'status'> & { groupIds: readonly string[] };

export const filterStudents = <Listed extends Filterable>(
  students: readonly Listed[],
  { query, groupId, status }: StudentFilter,
): readonly Listed[] =>
  searchByName(
    students.filter(
      (student) => (status === 'any' || student.status === status) && (!groupId || student.groupIds.includes(groupId)),
    ),
    query,
    fullName,
  );
