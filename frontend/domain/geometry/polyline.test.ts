import {
  getPolylineLength,
  getPoseAtDistance,
  projectOntoPolyline,
  simplifyPolyline,
  slicePolyline,
} from './polyline';

const CORNER = [
  { x: 0, y: 0 },
  { x: 4, y: 0 },
  { x: 4, y: 2 },
];

test('the length is the sum of the segment lengths', () => {
  expect(getPolylineLength(CORNER)).toBe(6);
});

test.each([
  [-1, { x: 0, y: 0, heading: 0 }],
  [5, { x: 4, y: 1, heading: 90 }],
  [9, { x: 4, y: 2, heading: 90 }],
])('the pose at distance %d is %j', (distance, expectedPose) => {
  expect(getPoseAtDistance(CORNER, distance)).toEqual(expectedPose);
});

test('a polyline of coincident points has a finite pose', () => {
  expect(getPoseAtDistance([CORNER[1], CORNER[1]], 0)).toEqual({ x: 4, y: 0, heading: 0 });
});

test('a point projects onto the nearest segment', () => {
  expect(projectOntoPolyline({ x: 7, y: 1 }, CORNER)).toEqual({
    point: { x: 4, y: 1 },
    distance: 3,
    distanceAlong: 5,
  });
});

test('a slice keeps the corners between its ends', () => {
  expect(slicePolyline(CORNER, 3, 5)).toEqual([
    { x: 3, y: 0 },
    { x: 4, y: 0 },
    { x: 4, y: 1 },
  ]);
});

test('simplifying drops only the points within the tolerance', () => {
  const points = [CORNER[0], { x: 2, y: 0.05 }, CORNER[1], CORNER[2]];

  expect(simplifyPolyline(points, 0.1)).toEqual(CORNER);
});
