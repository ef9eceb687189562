export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function countWhere<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): number {
  return items.filter(predicate).length;
}

/** Returns `length` consecutive integers from `start`. */
export function createRange(start: number, length: number): number[] {
  return Array.from({ length }, (_, index) => start + index);
}

/** Returns the most frequent value, or null if `values` is empty or the top frequency is tied. */
export function findMode<Value>(values: readonly Value[]): { value: Value; count: number } | null {
  const [first, second] = [...new Set(values)]
    .map((value) => ({ value, count: countWhere(values, (other) => other === value) }))
    .sort((left, right) => right.count - left.count);
  return first && first.count !== second?.count ? first : null;
}
