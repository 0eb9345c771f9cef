import { foldText } from '../students/names';

export interface Teaching {
  name: string;
  sessions: number;
}

/** Names are typed, so "José" and "jose" are one instructor, spelt the commoner way. The busiest comes first. */
export function byTeacher(spellings: readonly Teaching[]): Teaching[] {
  const mostFirst = (a: Teaching, b: Teaching): number => b.sessions - a.sessions;
  const teachers = new Map<string, Teaching>();
  for (const { name, sessions } of [...spellings].sort(mostFirst)) {
    const known = teachers.get(foldText(name));
    teachers.set(foldText(name), { name: known?.name ?? name, sessions: (known?.sessions ?? 0) + sessions });
  }
  return [...teachers.values()].sort(mostFirst);
}
