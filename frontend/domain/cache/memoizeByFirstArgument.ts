function areArgumentsIdentical(first: unknown[], second: unknown[]): boolean {
  if (first.length !== second.length) return false;
  for (let index = 0; index < first.length; index++) {
    if (first[index] !== second[index]) return false;
  }
  return true;
}

/**
 * Caches the latest result of `compute` for each first argument, and reuses it while all arguments
 * are identical. Beyond `capacity` results, the least recently used one is evicted.
 */
export function memoizeByFirstArgument<Arguments extends [object, ...unknown[]], Value>(
  capacity: number,
  compute: (...args: Arguments) => Value,
): (...args: Arguments) => Value {
  const results = new Map<object, { args: Arguments; value: Value }>();
  return (...args) => {
    const key = args[0];
    let result = results.get(key);
    if (!result || !areArgumentsIdentical(result.args, args))
      result = { args, value: compute(...args) };

    // A Map iterates in insertion order, so reinserting the key marks it as the most recent.
    results.delete(key);
    results.set(key, result);
    if (results.size > capacity) {
      const [oldestKey] = results.keys();
      results.delete(oldestKey);
    }
    return result.value;
  };
}
