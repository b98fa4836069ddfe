import type { Point } from '@/domain/course/types';

import { doConvexPolygonsOverlap, getDistanceToPolygon, isPointInPolygon } from './polygon';

function createSquare(x: number, y: number, size: number): Point[] {
  return [
    { x, y },
    { x: x + size, y },
    { x: x + size, y: y + size },
    { x, y: y + size },
  ];
}

test('the notch of a concave polygon is outside it', () => {
  const polygon = [...createSquare(0, 0, 4), { x: 2, y: 2 }];

  expect(isPointInPolygon({ x: 1, y: 2 }, polygon)).toBe(false);
  expect(isPointInPolygon({ x: 3, y: 2 }, polygon)).toBe(true);
});

test('the distance to a polygon includes its closing edge', () => {
  expect(getDistanceToPolygon({ x: -3, y: 2 }, createSquare(0, 0, 4))).toBe(3);
});

test.each([
  ['intersecting', createSquare(3, 3, 4), true],
  ['contained', createSquare(1, 1, 1), true],
  ['touching', createSquare(4, 0, 4), false],
  ['separate', createSquare(5, 5, 4), false],
])('%s squares overlap only if they share an area', (_name, square, expectedOverlap) => {
  expect(doConvexPolygonsOverlap(createSquare(0, 0, 4), square)).toBe(expectedOverlap);
});
