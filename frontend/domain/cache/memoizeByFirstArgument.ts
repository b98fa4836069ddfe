/**
 * Caches the latest result of `compute` for each first argument, and reuses it while all arguments
 * are identical. Beyond `capacity` results, the oldest is evicted.
 */
export function memoizeByFirstArgument<Arguments extends [object, ...unknown[]], Value>(
  capacity: number,
  compute: (...args: Arguments) => Value,
): (...args: Arguments) => Value {
  const results = new Map<object, { args: Arguments; value: Value }>();
  return (...args) => {
    const key = args[0];
    const cached = results.get(key);
    if (cached && areArgumentsIdentical(cached.args, args)) return cached.value;

    const value = compute(...args);
    results.set(key, { args, value });
    if (results.size > capacity) {
      const [oldestKey] = results.keys();
      results.delete(oldestKey);
    }
    return value;
  };
}

function areArgumentsIdentical(first: unknown[], second: unknown[]): boolean {
  return first.length === second.length && first.every((value, index) => value === second[index]);
}
