import { RuleError } from '../problems';
import { foldText } from '../students/names';

interface NamedRow {
  id: string;
  name: string;
}

/** The ids of those whose name another has too, whatever its capitals and accents. */
export function sharingAName(rows: readonly NamedRow[]): Set<string> {
  const names = rows.map(({ name }) => foldText(name));
  const isShared = (name: string): boolean => names.indexOf(name) !== names.lastIndexOf(name);
  return new Set(rows.filter(({ name }) => isShared(foldText(name))).map(({ id }) => id));
}

/** `rows` includes the one that has just been named. */
export function requireOwnName(id: string, rows: readonly NamedRow[]): void {
  if (sharingAName(rows).has(id)) throw new RuleError('nameTaken', 'name');
}
