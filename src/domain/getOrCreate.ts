/** Returns the value of `key`, which `createValue` supplies if `map` lacks it. */
export function getOrCreate<K, V>(map: Map<K, V>, key: K, createValue: (key: K) => NoInfer<V>): V {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue(key);
    map.set(key, value);
  }
  return value;
}
