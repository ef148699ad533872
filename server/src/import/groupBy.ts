/** `Map.groupBy`, which Node 20 lacks. A list of keys puts the item in each of those groups. */
export function groupBy<Item>(
  items: Iterable<Item>,
  getKeys: (item: Item) => string | string[],
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of new Set([getKeys(item)].flat())) {
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
}
