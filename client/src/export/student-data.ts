import { fileNameOf } from '@rollbook/core/documents/file-name';
import type { ExportedFile } from '@rollbook/core/export/formats';
import { fullName } from '@rollbook/core/students/names';
import { fieldsOf, pickFields } from '@rollbook/core/tables/rows';
import { type AnyRow, linksTo, type TableName, tableOf } from '@rollbook/core/tables/tables';
import { IN_LIST, list, type Reader } from '../store/reader';

type Tables = Partial<Record<TableName, Record<string, unknown>[]>>;

/** What the ids in a student's rows stand for. Notes are left out, since they may speak of other people. */
const EXPLAINED: readonly { table: TableName; namedBy: string[]; fields: string[] }[] = [
  {
    table: 'sessions',
    namedBy: ['sessionId'],
    fields: ['title', 'kind', 'startsAt', 'endsAt', 'location', 'taughtBy', 'status'],
  },
  { table: 'feePlans', namedBy: ['planId'], fields: ['name', 'kind', 'everyMonths', 'classes', 'validMonths'] },
  { table: 'groups', namedBy: ['groupId'], fields: ['name'] },
  { table: 'ranks', namedBy: ['fromRankId', 'toRankId'], fields: ['name', 'programmeId'] },
  { table: 'programmes', namedBy: ['programmeId'], fields: ['name'] },
];

/** A field that defaults to whoever writes the row names an instructor. */
function withoutInstructors(table: TableName): string[] {
  const userId = 'instructor';
  const defaults: Record<string, unknown> = tableOf(table).defaults({ userId, now: 0, currency: '' });
  return ['id', ...fieldsOf(table).filter((field) => defaults[field] !== userId)];
}

/** The given rows, and every row that would be deleted with them. */
async function gather(db: Reader, table: TableName, rows: readonly AnyRow[], into: Tables): Promise<void> {
  const fields = withoutInstructors(table);
  into[table] = [...(into[table] ?? []), ...rows.map((row) => pickFields(row, fields))];
  if (rows.length === 0) return;
  for (const { child, field } of linksTo(table, 'takesAlong')) {
    const children = await db.rows(child, `WHERE ${field} ${IN_LIST}`, [list(rows.map(({ id }) => id))]);
    await gather(db, child, children, into);
  }
}

export async function exportStudentData(db: Reader, studentId: string): Promise<ExportedFile> {
  const student = await db.get('students', studentId);
  const tables: Tables = {};
  await gather(db, 'students', [student], tables);
  for (const { table, namedBy, fields } of EXPLAINED) {
    const ids = Object.values(tables).flatMap((rows) => rows.flatMap((row) => namedBy.map((field) => row[field])));
    const rows: AnyRow[] = await db.rows(table, `WHERE id ${IN_LIST}`, [list(new Set(ids.filter(Boolean)))]);
    tables[table] = rows.map((row) => pickFields(row, ['id', ...fields]));
  }
  const { name, timeZone } = await db.club();
  const madeOn = await db.today();
  const record = { format: 'rollbook-student', version: 1, madeOn, club: { name, timeZone }, ...tables };
  return {
    name: `${fileNameOf(fullName(student), madeOn)}.json`,
    mimeType: 'application/json',
    bytes: new TextEncoder().encode(JSON.stringify(record, null, 2)),
  };
}
