export function indexBy<T, K>(items: readonly T[], getKey: (item: T) => K): Map<K, T> {
  return new Map(items.map((item) => [getKey(item), item]));
}

/** `Map.groupBy` is absent from Node 20. */
export function groupBy<T, K>(items: readonly T[], getKey: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Replaces the items that share a key with one of `updates`, and appends the other updates. */
export function upsertBy<T>(
  items: readonly T[],
  updates: readonly T[],
  getKey: (item: T) => string,
): T[] {
  return [...indexBy([...items, ...updates], getKey).values()];
}
