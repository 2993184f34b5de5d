const MAX_CACHE_ENTRIES = 20_000;

/** Caches a pure function by a key. The cache is cleared when full, to bound its memory. */
export function memoizeByKey<Args extends unknown[], Result>(
  getKey: (...args: Args) => string | number,
  compute: (...args: Args) => Result,
): (...args: Args) => Result {
  const cache = new Map<string | number, Result>();
  return (...args) => {
    const key = getKey(...args);
    const cached = cache.get(key);
    if (cached !== undefined) return cached;
    if (cache.size >= MAX_CACHE_ENTRIES) cache.clear();
    const result = compute(...args);
    cache.set(key, result);
    return result;
  };
}

/** Caches a pure function by the identity of its argument, which callers must not mutate. */
export function memoizeByReference<Source extends object, Result>(
  compute: (source: Source) => Result,
): (source: Source) => Result {
  const cache = new WeakMap<Source, Result>();
  return (source) => {
    const cached = cache.get(source);
    if (cached !== undefined) return cached;
    const result = compute(source);
    cache.set(source, result);
    return result;
  };
}
