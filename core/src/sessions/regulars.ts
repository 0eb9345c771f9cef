/** A regular came to at least `LEAST_VISITS` of a class's last `SESSIONS_LOOKED_AT` held sessions. */
export const SESSIONS_LOOKED_AT = 6;
const LEAST_VISITS = 3;

/** `rolls` are the students at each of a class's held sessions, the latest first. */
export function regularsOf(rolls: readonly (readonly string[])[]): string[] {
  const visits = new Map<string, number>();
  for (const id of rolls.slice(0, SESSIONS_LOOKED_AT).flat()) visits.set(id, (visits.get(id) ?? 0) + 1);
  return [...visits].flatMap(([id, count]) => (count >= LEAST_VISITS ? id : []));
}

export interface Reach {
  who: 'regulars' | 'listed';
  studentIds: readonly string[];
  /** True where a slip would mark many who are not on the mat. */
  asksFirst: boolean;
}

const MOST_WITHOUT_ASKING = 30;

/** Whom "Everyone here" marks: the regulars, and only once they are all there the whole list. */
export function reachOfEveryone(
  listedIds: readonly string[],
  regularIds: readonly string[],
  present: ReadonlySet<string>,
): Reach {
  if (regularIds.some((id) => !present.has(id))) return { who: 'regulars', studentIds: regularIds, asksFirst: false };
  const hasOthers = regularIds.length > 0 && listedIds.length > regularIds.length;
  return { who: 'listed', studentIds: listedIds, asksFirst: hasOthers || listedIds.length > MOST_WITHOUT_ASKING };
}
