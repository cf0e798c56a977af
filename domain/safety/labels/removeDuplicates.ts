/** Keeps the first of the `items` whose names are equal without regard to case. */
export function removeDuplicates<Item>(items: Item[], getName: (item: Item) => string): Item[] {
  const itemsByName = new Map<string, Item>();
  for (const item of items) {
    const name = getName(item).toLowerCase();
    if (!itemsByName.has(name)) itemsByName.set(name, item);
  }
  return [...itemsByName.values()];
}
