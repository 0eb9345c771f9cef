/**
 * The rows of an open roll after the club has changed. Nobody moves, since a finger may be on its way:
 * newcomers join the end, and someone who has left keeps their line.
 */
export function keepOrder<T extends { id: string }>(shown: readonly T[], current: readonly T[]): T[] {
  const latest = new Map(current.map((row) => [row.id, row]));
  const shownIds = new Set(shown.map(({ id }) => id));
  return [...shown.map((row) => latest.get(row.id) ?? row), ...current.filter(({ id }) => !shownIds.has(id))];
}
