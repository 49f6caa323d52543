const ROW_LENGTHS_BY_COUNT: Record<number, number[]> = {
  1: [1],
  2: [2],
  3: [1, 2],
  4: [2, 2],
  5: [2, 3],
  6: [3, 3],
};

/** Splits one to six items into rows that leave no cell empty. */
export function splitIntoGridRows<Item>(items: readonly Item[]): Item[][] {
  const remainingItems = [...items];
  const rowLengths = ROW_LENGTHS_BY_COUNT[items.length] ?? [];
  return rowLengths.map(length => remainingItems.splice(0, length));
}
