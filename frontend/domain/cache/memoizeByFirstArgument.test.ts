import { memoizeByFirstArgument } from './memoizeByFirstArgument';

const [firstKey, secondKey, thirdKey] = [{}, {}, {}];

function createMemoizedFunction(): (key: object, value: number) => { value: number } {
  return memoizeByFirstArgument(2, (_key: object, value: number) => ({ value }));
}

test('identical arguments return the cached result', () => {
  const getResult = createMemoizedFunction();

  expect(getResult(firstKey, 1)).toBe(getResult(firstKey, 1));
});

test('a changed later argument recomputes the result', () => {
  const getResult = createMemoizedFunction();
  getResult(firstKey, 1);

  expect(getResult(firstKey, 2)).toEqual({ value: 2 });
});

test('the least recently used result is evicted beyond the capacity', () => {
  const getResult = createMemoizedFunction();
  const firstResult = getResult(firstKey, 1);
  const secondResult = getResult(secondKey, 2);

  getResult(firstKey, 1);
  getResult(thirdKey, 3);

  expect(getResult(firstKey, 1)).toBe(firstResult);
  expect(getResult(secondKey, 2)).not.toBe(secondResult);
});
