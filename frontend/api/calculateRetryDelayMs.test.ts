import { calculateRetryDelayMs } from './calculateRetryDelayMs';

afterEach(() => jest.restoreAllMocks());

test.each([
  [0, [1000, 2000, 4000, 30_000, 30_000]],
  [1, [2000, 4000, 8000, 60_000, 60_000]],
])('with random value %d, the delay doubles up to its maximum', (randomValue, expectedDelaysMs) => {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);

  expect([1, 2, 3, 6, 5000].map(calculateRetryDelayMs)).toEqual(expectedDelaysMs);
});
