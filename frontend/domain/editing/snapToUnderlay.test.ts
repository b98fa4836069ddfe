import {
  createCourseFixture,
  createNumberedCourse,
  createObstacleFixture,
} from '@/dev/testing/courseFixtures';

import { alignWithUnderlay, snapToUnderlay } from './snapToUnderlay';

const UNDERLAY = createNumberedCourse([{ x: 10, y: 10, rotation: 40 }]);

test('an obstacle snaps to the position and the similar rotation of an underlay obstacle', () => {
  const course = createNumberedCourse([{ id: 'a', x: 10.3, y: 9.8, rotation: 44 }]);

  expect(snapToUnderlay(course, ['a'], UNDERLAY, 0.5).obstacles).toMatchObject([
    { x: 10, y: 10, rotation: 40 },
  ]);
});

test('a clearly different rotation is kept', () => {
  const course = createNumberedCourse([{ id: 'a', x: 10.3, rotation: 90 }]);

  expect(snapToUnderlay(course, ['a'], UNDERLAY, 0.5).obstacles).toMatchObject([
    { x: 10, rotation: 90 },
  ]);
});

test('a group snaps rigidly', () => {
  const course = createNumberedCourse([
    { id: 'a', x: 10.3 },
    { id: 'b', x: 20 },
  ]);

  expect(snapToUnderlay(course, ['a', 'b'], UNDERLAY, 0.5).obstacles).toMatchObject([
    { x: 10 },
    { x: 19.7 },
  ]);
});

test.each([
  ['beyond the radius', { x: 10.6 }],
  ['of another kind', { x: 10.1, kind: 'wall' as const }],
])('an obstacle %s does not snap', (_, overrides) => {
  const course = createNumberedCourse([{ id: 'a', ...overrides }]);

  expect(snapToUnderlay(course, ['a'], UNDERLAY, 0.5)).toBe(course);
});

test('a new obstacle takes the pose of the underlay obstacle but keeps its id', () => {
  const obstacle = createObstacleFixture({ id: 'new', x: 10.5 });

  expect(alignWithUnderlay(createCourseFixture(), obstacle, UNDERLAY)).toMatchObject({
    id: 'new',
    x: 10,
    rotation: 40,
  });
});

test('a dragged obstacle does not snap onto an occupied position', () => {
  const course = createNumberedCourse([{ x: 10 }, { id: 'a', x: 10.4 }]);

  expect(snapToUnderlay(course, ['a'], UNDERLAY, 0.5)).toBe(course);
});

test('a new obstacle does not snap onto an occupied position', () => {
  const course = createNumberedCourse([{ x: 10 }]);
  const obstacle = createObstacleFixture({ id: 'new', x: 10.9 });

  expect(alignWithUnderlay(course, obstacle, UNDERLAY)).toBe(obstacle);
});
