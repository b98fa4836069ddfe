import { createNumberedCourse } from '@/dev/testing/courseFixtures';
import type { Course, Point } from '@/domain/course/types';
import { getDistanceToPolygon } from '@/domain/geometry/polygon';
import { getDistance } from '@/domain/geometry/vector';
import { getFootprint } from '@/domain/obstacles/footprint';
import { buildDogPath } from '@/domain/path/buildDogPath';
import { getPassages } from '@/domain/path/getPassages';

import { createNumberRequest } from './labelRequests';
import { placeLabels } from './placeLabels';

function placeNumbers(course: Course, radius = 0.6): Point[] {
  const shape = { radius, halfAxis: { x: 0, y: 0 } };
  const requests = getPassages(course, 1).map((passage) => createNumberRequest(passage, shape));
  const lines = [buildDogPath(course, 1).points];
  return placeLabels(requests, { ring: course, obstacles: course.obstacles, lines });
}

test('a number stands 1.2 m from the entry, on the approach side', () => {
  const [center] = placeNumbers(createNumberedCourse([{ kind: 'aFrame', x: 20, y: 10 }]), 0.4);

  expect(center.x).toBeLessThan(17.9);
  expect(getDistance(center, { x: 17.9, y: 10 })).toBeCloseTo(1.2);
});

test('the number of a backside stands behind the jump', () => {
  const course = createNumberedCourse([{ x: 10 }, { x: 20 }]);
  course.numberSets[0].entries[1].position = 'exit';

  expect(placeNumbers(course)[1].x).toBeGreaterThan(20);
});

test.each([0.1, 0.6, 1.3])('a number of radius %d m clears its jump and the path', (radius) => {
  const course = createNumberedCourse([{ x: 10 }, { x: 20 }]);

  const center = placeNumbers(course, radius)[1];

  expect(Math.abs(center.y - 10)).toBeGreaterThanOrEqual(radius);
  expect(getDistanceToPolygon(center, getFootprint(course.obstacles[1]))).toBeGreaterThanOrEqual(
    radius,
  );
});

test('the numbers of a repeated obstacle do not cover each other', () => {
  const course = createNumberedCourse([{ x: 10 }, { x: 20 }]);
  const { entries } = course.numberSets[0];
  entries.push({ ...entries[0], number: 3 });

  const [first, , third] = placeNumbers(course);

  expect(getDistance(first, third)).toBeGreaterThanOrEqual(1.2);
});

test('a number beside the edge stays in the ring', () => {
  const [center] = placeNumbers(createNumberedCourse([{ kind: 'dogWalk', x: 20, y: 23.7 }]));

  expect(center.y).toBeLessThanOrEqual(23.4);
});

test('coincident obstacles give finite positions', () => {
  const centers = placeNumbers(createNumberedCourse([{}, {}, { kind: 'barrel' }]));

  expect(centers.every(({ x, y }) => Number.isFinite(x + y))).toBe(true);
});
