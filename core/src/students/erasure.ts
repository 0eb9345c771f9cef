import { type AnyRow, TABLE_NAMES, type TableName, tableOf } from '../tables/tables';

/** The tables that hold details which go when a student is erased. */
export const PERSONAL_TABLES = TABLE_NAMES.filter((table) => Object.keys(tableOf(table).erasedTo).length > 0);

/** The field that says which student, or which family, a row is about. */
export const subjectFieldOf = (table: TableName): string =>
  table === 'students' || table === 'families' ? 'id' : 'studentId';

export const withoutDetails = <Row extends AnyRow>(table: TableName, row: Row): Row => ({
  ...row,
  ...tableOf(table).erasedTo,
});

/** The personal fields in which a row still holds something. */
export const detailsIn = (table: TableName, row: AnyRow): string[] =>
  Object.entries(tableOf(table).erasedTo).flatMap(([field, blank]) => ((row[field] ?? null) === blank ? [] : field));
