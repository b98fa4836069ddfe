import { listRulerTicks } from './axisTicks';

function listValues(...args: Parameters<typeof listRulerTicks>): number[] {
  return listRulerTicks(...args).map(({ value }) => value);
}

test('a ruler ends with the side of the ring where there is room', () => {
  expect(listValues({ length: 24, zero: 0 }, 3, 'm')).toEqual([0, 5, 10, 15, 20, 24]);
});

test('a ruler omits an end that would crowd the last tick', () => {
  expect(listValues({ length: 21, zero: 0 }, 3, 'm')).toEqual([0, 5, 10, 15, 20]);
});

test('a ruler in feet counts round feet', () => {
  expect(listValues({ length: 30.48, zero: 0 }, 4, 'ft')).toEqual([0, 20, 40, 60, 80, 100]);
});

test('a ruler counts both ways from a baseline', () => {
  expect(listValues({ length: 22, zero: 11 }, 3, 'm')).toEqual([10, 5, 0, 5, 10]);
});

test('a fractional end needs more room than a whole one', () => {
  expect(listValues({ length: 40, zero: 0 }, 4.5, 'ft').at(-1)).toBe(120);
});
