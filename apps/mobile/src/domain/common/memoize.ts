const MAX_CACHE_ENTRIES = 20_000;

interface CacheNode<Result> {
  result?: Result;
  children?: Map<string | number, CacheNode<Result>>;
}

/**
 * Caches a pure function by its arguments, with one level of maps for each: a joined key would
 * have to be built and hashed on every call. The cache is cleared when full, to bound its memory.
 */
export function memoizeByArguments<Args extends (string | number)[], Result>(
  compute: (...args: Args) => Result,
): (...args: Args) => Result {
  let root: CacheNode<Result> = {};
  let entryCount = 0;
  return (...args) => {
    if (entryCount >= MAX_CACHE_ENTRIES) {
      root = {};
      entryCount = 0;
    }
    let node = root;
    for (const argument of args) {
      node.children ??= new Map();
      let child = node.children.get(argument);
      if (!child) {
        child = {};
        node.children.set(argument, child);
        entryCount++;
      }
      node = child;
    }
    return (node.result ??= compute(...args));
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
