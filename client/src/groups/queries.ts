import type { Group } from '@rollbook/core/tables/tables';
import type { Reader } from '../store/reader';

/** By name, as the device's language sorts. */
export async function listGroups(db: Reader): Promise<Group[]> {
  const { compare } = new Intl.Collator(undefined, { numeric: true });
  return (await db.rows('groups', 'ORDER BY id')).sort((a, b) => compare(a.name, b.name));
}

/** Active students by group id. A group with none is left out. */
export async function countGroupMembers(db: Reader): Promise<Record<string, number>> {
  const counts = await db.query<{ groupId: string; members: number }>(
    `SELECT groupId, count(*) AS members FROM studentGroups JOIN students ON students.id = studentId
     WHERE students.status = 'active' GROUP BY groupId`,
  );
  return Object.fromEntries(counts.map(({ groupId, members }) => [groupId, members]));
}
