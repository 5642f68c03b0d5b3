/** Groups `items` by key, in the order of first appearance. `getTitle` receives a group's first item. */
export function groupIntoSections<Item>(
  items: Item[],
  getKey: (item: Item) => string,
  getTitle: (firstItem: Item) => string,
): {key: string; title: string; items: Item[]}[] {
  const itemsByKey = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = itemsByKey.get(key);
    if (group) {
      group.push(item);
    } else {
      itemsByKey.set(key, [item]);
    }
  }
  return [...itemsByKey].map(([key, group]) => ({
    key,
    title: getTitle(group[0]),
    items: group,
  }));
}
