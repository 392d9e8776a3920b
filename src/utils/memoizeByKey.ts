/** Calls `createValue` once for each distinct key. Entries are never evicted. */
export function memoizeByKey<Key, Value extends object>(
  createValue: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key: Key): Value => {
    let value = cache.get(key);
    if (value === undefined) {
      value = createValue(key);
      cache.set(key, value);
    }
    return value;
  };
}
