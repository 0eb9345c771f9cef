import { isOutOfRoom } from '../store/device-full';
import { ReadAgain } from '../store/read-again';
import { IN_LIST, list, type Reader } from '../store/reader';

/** A small result for each student, which the device keeps until something that it derives from changes. */
export interface Digest<Setting, Value> {
  name: string;
  /** Whether it is kept for archived students too. */
  coversArchived: boolean;
  /** All that it depends on besides a student's own rows, such as today and the prices. It is compared as JSON. */
  settingOf(db: Reader): Promise<Setting>;
  /** May read only the tables in store/forget-digests.ts. It leaves out those of whom there is nothing to say. */
  workOut(db: Reader, studentIds: readonly string[], setting: Setting): Promise<Map<string, Value>>;
}

export type AnyDigest = Digest<unknown, unknown>;

/** The store has one queue, so this is the most that a save waits behind. */
const STUDENTS_PER_SLICE = 50;

const basisKey = ({ name }: AnyDigest): string => `digest ${name}`;
/** Another build may have other rules, so it trusts nothing that this one has kept. */
const basisOf = (db: Reader, setting: unknown): string => JSON.stringify([db.context.build, setting]);

const isKeptFor = async (db: Reader, digest: AnyDigest, setting: unknown): Promise<boolean> =>
  !!(await db.value('SELECT 1 FROM meta WHERE key = ? AND value = ?', [basisKey(digest), basisOf(db, setting)]));

const covered = ({ coversArchived }: AnyDigest): string =>
  `SELECT id FROM students WHERE ${coversArchived ? 'TRUE' : "status = 'active'"}`;

export const coveredIds = async (db: Reader, digest: AnyDigest): Promise<string[]> =>
  (await db.query<{ id: string }>(covered(digest))).map(({ id }) => id);

/** Works out and keeps one slice of what is missing, and says whether that was all. It may stop at any statement. */
export async function keepSlice(db: Reader, digest: AnyDigest, setting: unknown): Promise<boolean> {
  if (!(await isKeptFor(db, digest, setting))) {
    await db.query('DELETE FROM digests WHERE name = ?', [digest.name]);
    await db.query('INSERT OR REPLACE INTO meta (key, value) VALUES (?, ?)', [basisKey(digest), basisOf(db, setting)]);
  }
  const missing = await db.query<{ id: string }>(
    `${covered(digest)} AND NOT EXISTS (SELECT 1 FROM digests WHERE studentId = students.id AND name = ?) LIMIT ?`,
    [digest.name, STUDENTS_PER_SLICE],
  );
  if (missing.length === 0) return true;
  const ids = missing.map(({ id }) => id);
  const values = await digest.workOut(db, ids, setting);
  await db.query('INSERT INTO digests (name, studentId, value) SELECT ?, value ->> 0, value -> 1 FROM json_each(?)', [
    digest.name,
    list(ids.map((id) => [id, values.get(id) ?? null])),
  ]);
  return ids.length < STUDENTS_PER_SLICE;
}

async function keptWhere<Value>(db: Reader, condition: string, params: string[]): Promise<Record<string, Value>> {
  return db.json(
    `SELECT json_group_object(studentId, json(value)) FROM digests WHERE name = ? AND ${condition}`,
    params,
  );
}

/**
 * Everyone's digest by student, or those `having` a part. Where much is missing, the whole query is run again for each
 * slice. So this is for `store.read` alone, first in its query, and with nothing running beside it.
 */
export async function digestsOf<Setting, Value>(
  db: Reader,
  digest: Digest<Setting, Value>,
  having?: keyof Value & string,
): Promise<Map<string, Value>> {
  const setting = await digest.settingOf(db);
  try {
    if (!(await keepSlice(db, digest, setting))) throw new ReadAgain();
  } catch (error) {
    if (!isOutOfRoom(error)) throw error;
    const all = await digest.workOut(db, await coveredIds(db, digest), setting);
    return new Map([...all].filter(([, value]) => !having || value[having]));
  }
  const condition = having ? `value ->> '${having}' IS NOT NULL` : "value <> 'null'";
  return new Map(Object.entries(await keptWhere<Value>(db, condition, [digest.name])));
}

/** A few students' digests. What is missing is worked out but not kept, so that no tick waits for the disk. */
export async function digestsAmong<Setting, Value>(
  db: Reader,
  digest: Digest<Setting, Value>,
  studentIds: readonly string[],
): Promise<Map<string, Value>> {
  const setting = await digest.settingOf(db);
  const kept = (await isKeptFor(db, digest, setting))
    ? await keptWhere<Value | null>(db, `studentId ${IN_LIST}`, [digest.name, list(studentIds)])
    : {};
  const missing = studentIds.filter((id) => !(id in kept));
  const values = missing.length > 0 ? await digest.workOut(db, missing, setting) : new Map<string, Value>();
  for (const [id, value] of Object.entries(kept)) if (value !== null) values.set(id, value);
  return values;
}
