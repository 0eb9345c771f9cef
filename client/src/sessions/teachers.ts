import type { Reader } from '../store/reader';

/** Names to offer for "Taught by": those used before, the most used first, then the club's other instructors. */
export async function teacherNames(db: Reader): Promise<string[]> {
  const used = await db.query<{ name: string }>(
    'SELECT taughtBy AS name FROM sessions WHERE taughtBy IS NOT NULL GROUP BY taughtBy ORDER BY count(*) DESC, name',
  );
  const instructors = await db.query<{ name: string }>(
    "SELECT displayName AS name FROM memberships WHERE status = 'active' AND displayName IS NOT NULL ORDER BY name",
  );
  return [...new Set([...used, ...instructors].map(({ name }) => name))];
}
