import { convertToMetres, roundDistance, roundToMillimetre } from './conversion';

test('100 ft is 30.48 m', () => {
  expect(convertToMetres(100, 'ft')).toBe(30.48);
});

test.each([
  [5.04, 5],
  [5.05, 5.1],
  [1.15, 1.2],
  [-1.15, -1.2],
])('%p m rounds to %p m', (metres, expectedMetres) => {
  expect(roundDistance(metres, 'm')).toBe(expectedMetres);
});

test.each([
  [3.048, 10],
  [3.12, 10],
  [3.1242, 10.5],
  [5, 16.5],
])('%p m rounds to %p ft', (metres, expectedFeet) => {
  expect(roundDistance(metres, 'ft')).toBe(expectedFeet);
});

test('a small negative length rounds to positive zero', () => {
  expect(roundToMillimetre(-0.0001)).toBe(0);
});
