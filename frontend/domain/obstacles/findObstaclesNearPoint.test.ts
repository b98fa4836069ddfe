import { createObstacleFixture } from '@/dev/testing/courseFixtures';

import { findObstaclesNearPoint } from './findObstaclesNearPoint';

const dogWalk = createObstacleFixture({ id: 'dogWalk', kind: 'dogWalk', x: 10, y: 10 });
const tunnel = createObstacleFixture({ id: 'tunnel', kind: 'tunnel', x: 11, y: 10, rotation: 90 });

test('the nearest footprint wins over the nearest centre', () => {
  const jump = createObstacleFixture({ x: 16.5, y: 10 });

  expect(findObstaclesNearPoint([jump, dogWalk], { x: 15.5, y: 10 }, 1)).toEqual([dogWalk, jump]);
});

test('an obstacle beyond the radius is not found', () => {
  expect(findObstaclesNearPoint([dogWalk], { x: 10, y: 11.2 }, 1)).toEqual([]);
});

test.each([
  { x: 11, y: 11 },
  { x: 11, y: 10 },
])('a tunnel under a dog walk is picked at %j', (point) => {
  expect(findObstaclesNearPoint([dogWalk, tunnel], point, 1)).toEqual([tunnel, dogWalk]);
});

test('equipment inside the handler area is picked before the area', () => {
  const area = createObstacleFixture({ kind: 'handlerArea' });
  const barrel = createObstacleFixture({ kind: 'barrel', x: 10.2 });

  expect(findObstaclesNearPoint([area, barrel], { x: 10, y: 10 }, 1)).toEqual([barrel, area]);
});
