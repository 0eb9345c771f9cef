import { RuleError } from '@rollbook/core/problems';
import { fieldsOf, parseRow, pickFields } from '@rollbook/core/tables/rows';
import { type AnyRow, linksFrom, mayWrite, roleIn, type TableName } from '@rollbook/core/tables/tables';
import type { Reader } from '../store/reader';
import { type NamedRow, withNames } from './named-rows';
import { findNotices, type Notice } from './notices';

const TEXT_FIELDS = [
  'firstName',
  'lastName',
  'name',
  'title',
  'sport',
  'location',
  'contact',
  'visitorName',
  'visitorContact',
  'note',
  'notes',
] as const;
export type TextField = (typeof TEXT_FIELDS)[number];

/** A way to put a notice right. */
export type Fix =
  | { kind: 'apply' | 'openRoll' | 'reassign' }
  | { kind: 'restoreParent'; parent: NamedRow }
  | { kind: 'correct'; field: TextField }
  | { kind: 'leaveOut'; field: string };

export interface Review extends NamedRow {
  notice: Notice;
  /** The fields that were entered here and are not in the club. */
  fields: readonly string[];
  /** What the club holds instead. */
  current: NamedRow | null;
  isOwnersOnly: boolean;
  fixes: Fix[];
}

/** Changes that are not in the club, and wait for the user to fix or discard them. */
export const countSetAside = async (db: Reader): Promise<number> =>
  (await db.value<number>("SELECT count(*) FROM notices WHERE notice ->> 'kind' <> 'deleted'")) ?? 0;

export const countNotices = async (db: Reader): Promise<number> =>
  (await db.value<number>('SELECT count(*) FROM notices')) ?? 0;

/** The oldest notices, each with what can be done about it as the club stands now. */
export async function listReviews(db: Reader, most: number): Promise<Review[]> {
  const role = roleIn(await db.club(), db.context.userId);
  const reviews: Review[] = [];
  for (const notice of await findNotices(db, 'ORDER BY id LIMIT ?', [most])) {
    const { table } = notice;
    const current: AnyRow | null = await db.find(table, notice.row.id);
    const row = wantedRow(notice, current);
    const [own, now] = await withNames(db, [{ table, row }, ...(current ? [{ table, row: current }] : [])]);
    const isOwnersOnly = !mayWrite(role, table);
    const fixes = isOwnersOnly ? [] : await fixesFor(db, notice, row, current);
    reviews.push({
      ...(own as NamedRow),
      notice,
      fields: ownFields(notice),
      current: now ?? null,
      isOwnersOnly,
      fixes,
    });
  }
  return reviews;
}

export const isDeletion = (notice: Notice): boolean => notice.kind === 'setAside' && notice.change === 'delete';

function ownFields(notice: Notice): readonly string[] {
  if (isDeletion(notice)) return [];
  return notice.kind === 'deleted' || notice.fields.length === 0 ? fieldsOf(notice.table) : notice.fields;
}

/** The row as it would be with the notice's change in it. What colleagues have changed in other fields stands. */
export const wantedRow = (notice: Notice, current: AnyRow | null): AnyRow => ({
  ...(current ?? notice.row),
  ...pickFields(notice.row, ownFields(notice)),
});

/** A row that the club lacks, as this device last saw it: deleted, or itself set aside. */
export async function findLost(db: Reader, table: TableName, id: string): Promise<AnyRow | null> {
  const buried = await db.value<string>('SELECT row FROM graves WHERE tableName = ? AND id = ?', [table, id]);
  if (buried) return JSON.parse(buried);
  const [notice] = await noticesOf(db, table, id);
  return notice?.row ?? null;
}

export const noticesOf = (db: Reader, table: TableName, id: string): Promise<Notice[]> =>
  findNotices(db, "WHERE notice ->> 'table' = ? AND notice ->> '$.row.id' = ? ORDER BY id DESC", [table, id]);

export async function missingParents(
  db: Reader,
  table: TableName,
  row: AnyRow,
): Promise<{ table: TableName; id: string }[]> {
  const missing = [];
  for (const link of linksFrom(table)) {
    const id = row[link.field] as string | null;
    if (id && !(await db.find(link.table, id))) missing.push({ table: link.table, id });
  }
  return missing;
}

async function fixesFor(db: Reader, notice: Notice, row: AnyRow, current: AnyRow | null): Promise<Fix[]> {
  const { table } = notice;
  if (isDeletion(notice)) {
    const isHeld = table === 'sessions' && (await db.value('SELECT 1 FROM attendance WHERE sessionId = ?', [row.id]));
    return [{ kind: isHeld ? 'openRoll' : 'apply' }];
  }

  const [missing] = await missingParents(db, table, row);
  if (missing) {
    const lost = await findLost(db, missing.table, missing.id);
    const parents = await withNames(db, lost ? [{ table: missing.table, row: lost }] : []);
    const fixes = parents.map((parent): Fix => ({ kind: 'restoreParent', parent }));
    return missing.table === 'students' || missing.table === 'visitors' ? [...fixes, { kind: 'reassign' }] : fixes;
  }

  const { field, problem } = RuleError.fromReason(notice.kind === 'setAside' ? notice.reason : '');
  if (problem === 'gone' && field === 'studentId') return [{ kind: 'apply' }, { kind: 'reassign' }];
  if (!field || problem === 'gone') return [{ kind: 'apply' }];
  const textField = TEXT_FIELDS.find((candidate) => candidate === field);
  if (textField) return [{ kind: 'correct', field: textField }];
  const canLeaveOut = field !== 'id' && (await isValid(db, table, { ...row, [field]: current?.[field] ?? null }));
  return canLeaveOut ? [{ kind: 'leaveOut', field }, { kind: 'apply' }] : [{ kind: 'apply' }];
}

async function isValid(db: Reader, table: TableName, row: AnyRow): Promise<boolean> {
  const { userId, clock } = db.context;
  try {
    parseRow(table, row, { userId, now: clock.now(), currency: (await db.club()).currency });
    return true;
  } catch (error) {
    if (error instanceof RuleError) return false;
    throw error;
  }
}
