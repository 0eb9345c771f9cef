/** The counts above zero, each with its key. */
export const aboveZero = <Key extends string>(counts: Partial<Record<Key, number>>): [Key, number][] =>
  (Object.entries(counts) as [Key, number][]).filter(([, count]) => count > 0);
