// Node 20 has no Map.groupBy, and Metro would bundle a utility library whole.

export const sumOf = <Item>(items: readonly Item[], amountOf: (item: Item) => number): number =>
  items.reduce((total, item) => total + amountOf(item), 0);

export const sum = (amounts: readonly number[]): number => sumOf(amounts, (amount) => amount);

/** For sorting numbers, and text that is not for people to read: ids, days and months. */
export const compare = <Value extends string | number>(a: Value, b: Value): number => Number(a > b) - Number(a < b);

export function* chunksOf<Item>(items: readonly Item[], size: number): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** The value under a key, which is made the first time that it is asked for. */
export function remembered<Key, Value>(map: Map<Key, Value>, key: Key, make: () => Value): Value {
  if (!map.has(key)) map.set(key, make());
  return map.get(key) as Value;
}

export function addTo<Key, Item>(map: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = map.get(key);
  if (group) group.push(item);
  else map.set(key, [item]);
}

/** Groups, and the items in each, keep the order in which they came. */
export function groupBy<Key, Item>(items: readonly Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) addTo(groups, keyOf(item), item);
  return groups;
}

export const byStudent = <Item extends { studentId: string }>(items: readonly Item[]): Map<string, Item[]> =>
  groupBy(items, ({ studentId }) => studentId);
