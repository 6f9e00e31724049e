/** Sets `key` as the newest entry, and deletes the oldest when `map` exceeds `maxSize`. */
export function setBoundedEntry<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  value: Value,
  maxSize: number,
): void {
  map.delete(key);
  map.set(key, value);
  if (map.size > maxSize) {
    map.delete(map.keys().next().value!);
  }
}
