import { createNumberedCourse } from '@/dev/testing/courseFixtures';

import { reshapeObstacle } from './reshapeObstacle';

const COURSE = createNumberedCourse([
  { id: 'tunnel', kind: 'tunnel', x: 2, y: 10, length: 4, curve: 0 },
  { id: 'weaves', kind: 'weaves', length: 6.6 },
  { id: 'jump' },
]);

test('tunnel length and bend are clamped to their ranges', () => {
  expect(reshapeObstacle(COURSE, 'tunnel', { length: 1, curve: -400 }).obstacles[0]).toMatchObject({
    length: 3,
    curve: -180,
  });
});

test('a lengthened tunnel is shifted back into the ring', () => {
  expect(reshapeObstacle(COURSE, 'tunnel', { length: 6 }).obstacles[0].x).toBe(3);
});

test('weaves take the length of a whole number of poles', () => {
  expect(reshapeObstacle(COURSE, 'weaves', { length: 3.1 }).obstacles[1].length).toBe(3);
});

test('a jump takes no length or bend', () => {
  expect(reshapeObstacle(COURSE, 'jump', { length: 4, curve: 30 })).toBe(COURSE);
});
