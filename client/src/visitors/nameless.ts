import { namedVisitorId } from '@rollbook/core/ids';
import { foldText } from '@rollbook/core/students/names';
import { visitors } from '@rollbook/core/tables/people';
import type { AnyRow, Mark } from '@rollbook/core/tables/tables';
import type { Editor } from '../store/editor';
import { IN_LIST, list, type Reader } from '../store/reader';

// A student's name is kept in one place, so that erasing or deleting them leaves no copy from their time as a visitor.

export const NO_NAME = visitors.erasedTo.name as string;

type Signed = Pick<Mark, 'id' | 'visitorId' | 'visitorName' | 'visitorContact'>;

/** Marks that hold only a name and a contact are one visitor's if those are the same. */
export const visitorIdOf = (db: Reader, { visitorId, visitorName, visitorContact }: Omit<Signed, 'id'>): string =>
  visitorId ?? namedVisitorId(foldText(visitorName ?? ''), foldText(visitorContact ?? ''), db.context.clubId);

/** A mark that says whose it is by their id alone. */
export const unsigned = <Row extends AnyRow>(mark: Row, visitorId: string): Row => ({
  ...mark,
  visitorId,
  visitorName: null,
  visitorContact: null,
});

export async function forgetVisitorsOf(db: Editor, studentIds: readonly string[]): Promise<void> {
  const named = await db.rows('visitors', `WHERE studentId ${IN_LIST}`, [list(studentIds)]);
  await db.updateAll(
    'visitors',
    named.map(({ id }) => ({ id, ...visitors.erasedTo })),
  );
}

/** The deleted marks that still hold a name although their visitor has joined, or has got a row. Gives each one's visitor. */
export async function findSignedGraves(db: Reader): Promise<Map<string, string>> {
  // A mark that the server still has keeps its name until the deletion is sent, since an Undo could not change it there.
  const graves = await db.query<{ row: string }>(
    `SELECT row FROM graves WHERE tableName = 'attendance' AND row IS NOT NULL AND row ->> 'visitorName' IS NOT NULL
       AND id NOT IN (SELECT id FROM pending WHERE tableName = 'attendance' AND base IS NOT NULL)`,
  );
  if (graves.length === 0) return new Map();
  const marks = graves.map(({ row }): Signed => JSON.parse(row)).map((mark) => ({ mark, of: visitorIdOf(db, mark) }));
  const known = await db.rows('visitors', `WHERE id ${IN_LIST}`, [list(marks.map(({ of }) => of))]);
  const hasJoined = new Map(known.map(({ id, studentId }) => [id, !!studentId]));
  const signed = marks.filter(({ mark, of }) => (mark.visitorId ? hasJoined.get(of) : hasJoined.has(of)));
  return new Map(signed.map(({ mark, of }) => [mark.id, of]));
}

/** Each device clears its own, since the server keeps nothing of a deleted row. */
export async function unsignGraves(db: Editor): Promise<void> {
  const signed = await findSignedGraves(db);
  if (signed.size === 0) return;
  await db.change('attendance', await db.entries('attendance', [...signed.keys()]), ({ grave, ...entry }) => ({
    ...entry,
    grave: grave && { ...grave, row: grave.row && unsigned(grave.row, signed.get(entry.id) as string) },
  }));
}
