export interface ListRow<Item> {
  key: string;
  items: Item[];
}

/** Groups `items` into rows of `columnCount`. An item that moved between two pages appears once. */
export function createListRows<Item>(
  items: readonly Item[],
  columnCount: number,
  getKey: (item: Item) => string,
): ListRow<Item>[] {
  const itemsByKey = new Map(items.map(item => [getKey(item), item]));
  const rows: ListRow<Item>[] = [];
  for (const [key, item] of itemsByKey) {
    const lastRow = rows.at(-1);
    if (lastRow && lastRow.items.length < columnCount) {
      lastRow.items.push(item);
    } else {
      rows.push({ key, items: [item] });
    }
  }
  return rows;
}
