/** Returns all `items` when `site` is undefined. */
export function filterBySite<Item extends {siteId: string}>(
  items: Item[],
  site: {id: string} | undefined,
): Item[] {
  return site ? items.filter(item => item.siteId === site.id) : items;
}
