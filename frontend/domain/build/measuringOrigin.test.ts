import { convertToMeasuredPoint } from './measuringOrigin';

const RING_SIZE = { width: 40, length: 24 };

test.each([
  ['bottomLeft', { x: 11, y: 4 }],
  ['bottomRight', { x: 29, y: 4 }],
  ['topLeft', { x: 11, y: 20 }],
  ['topRight', { x: 29, y: 20 }],
  ['centerBaseline', { x: 11, y: -8 }],
] as const)('the ring point (11, 4) is measured from %s as %j', (origin, expectedPoint) => {
  expect(convertToMeasuredPoint({ x: 11, y: 4 }, RING_SIZE, origin)).toEqual(expectedPoint);
});

test('a point left of the baseline has a positive y', () => {
  expect(convertToMeasuredPoint({ x: 5, y: 15 }, RING_SIZE, 'centerBaseline').y).toBe(3);
});

test('the origin itself is never measured as -0', () => {
  expect(convertToMeasuredPoint({ x: 40, y: 24 }, RING_SIZE, 'topRight')).toEqual({ x: 0, y: 0 });
});
