/** Results grow with their keys, so the total key length bounds the memory of a cache. */
const MAX_TOTAL_KEY_LENGTH = 100_000;

/** Caches the results of a pure function. A full cache is cleared. */
export function memoize<Key extends string, Result>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  const cache = new Map<Key, { result: Result }>();
  let totalKeyLength = 0;
  return (key) => {
    const cacheEntry = cache.get(key);
    if (cacheEntry) return cacheEntry.result;
    if (totalKeyLength > MAX_TOTAL_KEY_LENGTH) {
      cache.clear();
      totalKeyLength = 0;
    }
    const result = compute(key);
    cache.set(key, { result });
    totalKeyLength += key.length;
    return result;
  };
}
