/** Returns `items[index]`, and throws where an index that the compiler guarantees is out of range. */
export function getItem<Item>(items: ArrayLike<Item>, index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`Index ${index} is out of range for length ${items.length}.`);
  return item;
}

/** Binary search for the first index at which `isBefore` is false. Returns `length` if there is none. */
export function findLowerBound(length: number, isBefore: (index: number) => boolean): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the value cached under `key`, creating it on first use. */
export function getOrCreate<Key, Value>(
  cache: Map<Key, Value>,
  key: Key,
  createValue: (key: Key) => Value,
): Value {
  let value = cache.get(key);
  if (value === undefined) {
    value = createValue(key);
    cache.set(key, value);
  }
  return value;
}
