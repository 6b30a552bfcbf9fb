/**
 * Caches one result per `key` object, for as long as that object lives. The result is computed
 * again when any other argument differs by identity.
 */
export function memoizeByObject<Key extends object, Arguments extends unknown[], Result>(
  compute: (key: Key, ...args: Arguments) => Result,
): (key: Key, ...args: Arguments) => Result {
  const cache = new WeakMap<Key, { args: Arguments; result: Result }>();
  return (key, ...args) => {
    const cached = cache.get(key);
    if (cached?.args.every((value, index) => value === args[index])) return cached.result;
    const result = compute(key, ...args);
    cache.set(key, { args, result });
    return result;
  };
}
