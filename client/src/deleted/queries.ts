import { TABLE_NAMES, type TableName, tableOf } from '@rollbook/core/tables/tables';
import { IN_LIST, list, type Reader } from '../store/reader';
import { type NamedRow, withNames } from '../sync/named-rows';
import { keptSince } from './expiry';
import { findMissingParents } from './references';

const UNLISTED = ['clubs', 'memberships', 'erasures', 'merges'] as const;
export type DeletedKind = Exclude<TableName, (typeof UNLISTED)[number]>;

const FIRST: readonly TableName[] = ['students', 'payments', 'series', 'sessions', 'promotions'];
/** Ticks come and go all day, so they stand last. */
const placeOf = (table: TableName): number =>
  FIRST.includes(table) ? FIRST.indexOf(table) : FIRST.length + Number(tableOf(table).addOnly);

const DELETED_KINDS = TABLE_NAMES.filter((table) => !UNLISTED.some((other) => other === table)).sort(
  (a, b) => placeOf(a) - placeOf(b),
) as DeletedKind[];

const MERGED_IDS = `SELECT studentId FROM merges
  UNION ALL SELECT takenWith FROM graves WHERE tableName = 'merges' AND takenWith IS NOT NULL`;
const NOT_MOVED_BY_MERGE = `coalesce(row ->> 'studentId', '') NOT IN (${MERGED_IDS})`;

/** Leaves out what only made way for another row, and what comes back as part of another. */
const LISTED_IF: Partial<Record<DeletedKind, string>> = {
  students: `id NOT IN (${MERGED_IDS})`,
  attendance: `${NOT_MOVED_BY_MERGE}
    AND coalesce(row ->> 'visitorId', '') NOT IN (SELECT id FROM visitors WHERE studentId IS NOT NULL)
    AND NOT EXISTS (
      SELECT 1 FROM attendance WHERE visitorId = graves.row ->> 'visitorId' AND sessionId = graves.row ->> 'sessionId')`,
  studentGroups: NOT_MOVED_BY_MERGE,
  enrolments: NOT_MOVED_BY_MERGE,
  waivers: NOT_MOVED_BY_MERGE,
  families: 'id NOT IN (SELECT id FROM erasures)',
  series: `NOT EXISTS (
      SELECT 1 FROM series WHERE lineageId = graves.row ->> 'lineageId'
        AND (endDate IS NULL OR endDate >= graves.row ->> 'startDate'))
    AND NOT EXISTS (
      SELECT 1 FROM graves AS earlier WHERE earlier.tableName = 'series' AND earlier.removedAt = graves.removedAt
        AND earlier.row ->> 'lineageId' = graves.row ->> 'lineageId'
        AND earlier.row ->> 'startDate' < graves.row ->> 'startDate')`,
};

export interface Deleted extends NamedRow {
  /** When this device saw it go. */
  removedAt: number;
  /** More rows went at the same moment, and are not listed. */
  isLastShown: boolean;
  /** The marks and payments that its deletion took along. */
  along: { visits: number; payments: number };
  /** A deleted row that must come back first. */
  waitsFor: NamedRow | null;
}

export interface DeletedPage {
  kind: DeletedKind;
  latest: Deleted[];
  hasEarlier: boolean;
}

/** How much to list, where that is more than at first: deletions by kind, and rows by `batchKey`. */
export type Extent = Partial<Record<string, number>>;
export const batchKey = (kind: DeletedKind, removedAt: number): string => `${kind} ${removedAt}`;
export const SHOWN_AT_FIRST = 5;

type Found = Pick<Deleted, 'row' | 'removedAt' | 'isLastShown'>;

/** The latest deletions of each kind that has any. One of many rows shows only a few, so that it hides no earlier one. */
export async function listDeleted(db: Reader, extent: Extent = {}): Promise<DeletedPage[]> {
  const pages: DeletedPage[] = [];
  for (const kind of DELETED_KINDS) {
    const listed = `FROM graves INDEXED BY gravesByTime
      WHERE tableName = ? AND row IS NOT NULL AND takenWith IS NULL AND ${LISTED_IF[kind] ?? 'true'}`;
    const latestBefore = (moment: number): Promise<number | null> =>
      db.value<number>(
        `SELECT removedAt ${listed} AND removedAt >= ? AND removedAt < ? ORDER BY removedAt DESC LIMIT 1`,
        [kind, keptSince(db), moment],
      );
    const found: Found[] = [];
    let removedAt = await latestBefore(Number.MAX_SAFE_INTEGER);
    for (let left = extent[kind] ?? SHOWN_AT_FIRST; removedAt !== null && left > 0; left--) {
      const most = extent[batchKey(kind, removedAt)] ?? SHOWN_AT_FIRST;
      const graves = await db.query<{ row: string }>(`SELECT row ${listed} AND removedAt = ? ORDER BY id LIMIT ?`, [
        kind,
        removedAt,
        most + 1,
      ]);
      for (const [index, { row }] of graves.slice(0, most).entries()) {
        found.push({ row: JSON.parse(row), removedAt, isLastShown: graves.length > most && index === most - 1 });
      }
      removedAt = await latestBefore(removedAt);
    }
    if (found.length > 0) pages.push({ kind, latest: await describe(db, kind, found), hasEarlier: removedAt !== null });
  }
  return pages;
}

async function describe(db: Reader, table: TableName, graves: readonly Found[]): Promise<Deleted[]> {
  const rows = graves.map(({ row }) => row);
  const missing = await findMissingParents(db, table, rows);
  const taken = await db.query<{ takenWith: string; visits: number; payments: number }>(
    `SELECT takenWith, sum(tableName = 'attendance') AS visits, sum(tableName = 'payments') AS payments
     FROM graves INDEXED BY gravesByParent WHERE takenWith ${IN_LIST} GROUP BY takenWith`,
    [list(rows.map(({ id }) => id))],
  );
  const along = new Map(taken.map(({ takenWith, ...counts }) => [takenWith, counts]));
  return withNames(
    db,
    graves.map((grave) => ({
      ...grave,
      table,
      along: along.get(grave.row.id) ?? { visits: 0, payments: 0 },
      waitsFor: missing.get(grave.row.id) ?? null,
    })),
  );
}
