import { createNumberedCourse } from '@/dev/testing/courseFixtures';

import { nudgeObstacles } from './nudgeObstacles';

/** Each jump has a wing outside the ring. */
const OVERHANGING_COURSE = createNumberedCourse([
  { id: 'a', x: 10, y: 0.5 },
  { id: 'b', x: 20, y: 24 },
]);

test('a nudge stops where the footprint reaches the edge', () => {
  const course = createNumberedCourse([{ id: 'a', y: 1.5 }]);

  expect(nudgeObstacles(course, ['a'], { x: 0, y: -1 }).obstacles).toMatchObject([{ y: 1.15 }]);
});

test('a group that overhangs two opposite edges moves along them', () => {
  expect(nudgeObstacles(OVERHANGING_COURSE, ['a', 'b'], { x: 0.1, y: 0 }).obstacles).toMatchObject([
    { x: 10.1, y: 0.5 },
    { x: 20.1, y: 24 },
  ]);
});

test('a nudge towards an overhung edge changes nothing', () => {
  expect(nudgeObstacles(OVERHANGING_COURSE, ['a'], { x: 0, y: -0.1 })).toBe(OVERHANGING_COURSE);
});

test('20 nudges of half a foot move an obstacle from 50 ft to exactly 60 ft', () => {
  let course = createNumberedCourse([{ id: 'a', x: 15.24 }], { units: 'ft' });

  for (let index = 0; index < 20; index++)
    course = nudgeObstacles(course, ['a'], { x: 0.1524, y: 0 });

  expect(course.obstacles).toMatchObject([{ x: 18.288, y: 10 }]);
});
