/** Calls `compute` once for all inputs with the same `getKey` result. It never evicts, so it must live no longer than one snapshot. */
export function memoizeByKey<Input, Result>(
  getKey: (input: NoInfer<Input>) => string,
  compute: (input: Input) => Result,
): (input: Input) => Result {
  const resultsByKey = new Map<string, Result>();
  return input => {
    const key = getKey(input);
    const result = resultsByKey.get(key) ?? compute(input);
    resultsByKey.set(key, result);
    return result;
  };
}
