import { createObstacleFixture } from '@/dev/testing/courseFixtures';
import { roundPoint } from '@/domain/geometry/roundPoint';

import { getCenterLinePose } from './centerLine';
import { getFootprint } from './footprint';

test('a jump is 2.3 m across its direction of travel and 0.4 m along it', () => {
  const jump = createObstacleFixture({ x: 10, y: 5, rotation: 90 });

  expect(getFootprint(jump).map(roundPoint)).toEqual([
    { x: 11.15, y: 4.8 },
    { x: 11.15, y: 5.2 },
    { x: 8.85, y: 5.2 },
    { x: 8.85, y: 4.8 },
  ]);
});

test('a tunnel with a positive curve bends left around the middle of its centre line', () => {
  const tunnel = createObstacleFixture({ kind: 'tunnel', length: Math.PI * 1.5, curve: 180 });

  const points = [0, 0.5, 1].map((fraction) => roundPoint(getCenterLinePose(tunnel, fraction)));

  expect(points).toEqual([
    { x: 8.5, y: 11.5 },
    { x: 10, y: 10 },
    { x: 11.5, y: 11.5 },
  ]);
});

test('a stored length and curve do not change an obstacle of fixed shape', () => {
  const seesaw = createObstacleFixture({ kind: 'seesaw', length: 8, curve: 90 });

  expect(roundPoint(getCenterLinePose(seesaw, 1))).toEqual({ x: 11.85, y: 10 });
});
