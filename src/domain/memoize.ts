const MAX_CACHE_SIZE = 10_000;

/** Caches the results of a pure function. A full cache is cleared, which bounds its memory. */
export function memoize<Key, Result>(compute: (key: Key) => Result): (key: Key) => Result {
  const cache = new Map<Key, { result: Result }>();
  return (key) => {
    const cacheEntry = cache.get(key);
    if (cacheEntry) return cacheEntry.result;
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    const result = compute(key);
    cache.set(key, { result });
    return result;
  };
}
