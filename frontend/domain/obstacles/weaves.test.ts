import { createObstacleFixture } from '@/dev/testing/courseFixtures';

import { createObstacle } from './createObstacle';
import { getWeaveLength, getWeavePoleCount } from './weaves';

test('new weaves have 12 poles', () => {
  expect(getWeavePoleCount(createObstacle('a', 'weaves', { x: 5, y: 5 }))).toBe(12);
});

test('six poles are stored as a length of 3 m', () => {
  expect(getWeaveLength(6)).toBe(3);
});

test('weaves of 3 m have six poles', () => {
  expect(getWeavePoleCount(createObstacleFixture({ kind: 'weaves', length: 3 }))).toBe(6);
});
