/** The first item with the lowest score. `items` must not be empty. */
export function findMinimum<Item>(items: Item[], getScore: (item: Item) => number): Item {
  return items.reduce((best, item) => (getScore(item) < getScore(best) ? item : best));
}
