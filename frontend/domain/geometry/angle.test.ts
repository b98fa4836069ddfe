import { getAngleDifference, normalizeAngle } from './angle';

test.each([
  [-90, 270],
  [725, 5],
  [-360, 0],
  [-1e-15, 0],
])('%d degrees normalises to %d', (degrees, expectedDegrees) => {
  expect(normalizeAngle(degrees)).toBe(expectedDegrees);
});

test.each([
  [350, 10, 20],
  [10, 350, -20],
  [180, 0, 180],
])('the shortest turn from %d to %d is %d', (from, to, expectedTurn) => {
  expect(getAngleDifference(from, to)).toBe(expectedTurn);
});
