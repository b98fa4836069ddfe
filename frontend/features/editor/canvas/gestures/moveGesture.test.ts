import { createFixtureId, createNumberedCourse } from '@/dev/testing/courseFixtures';
import { createCanvasDriver } from '@/dev/testing/createCanvasDriver';
import { addVectors } from '@/domain/geometry/vector';

const BOTH_IDS = [1, 2].map(createFixtureId);
const course = createNumberedCourse([
  { x: 10, y: 10 },
  { x: 20, y: 10 },
]);

test('an obstacle keeps its offset from the finger', () => {
  const driver = createCanvasDriver(course);

  driver.dragThrough({ x: 10.5, y: 11 }, { x: 14.5, y: 8 });

  expect(driver.getState().course.obstacles[0]).toMatchObject({ x: 14, y: 7 });
});

test('a group stops rigidly at the edge of the ring', () => {
  const driver = createCanvasDriver(course, { selectedIds: BOTH_IDS });

  driver.dragThrough({ x: 10, y: 10 }, { x: 38, y: 10 });

  expect(driver.getState().course.obstacles).toMatchObject([{ x: 29.8 }, { x: 39.8 }]);
});

test('a group that cannot fit in the ring does not move', () => {
  const overhangingCourse = createNumberedCourse([{ x: 0 }, { x: 40 }]);
  const driver = createCanvasDriver(overhangingCourse, { selectedIds: BOTH_IDS });

  driver.dragThrough({ x: 0, y: 10 }, { x: 5, y: 10 });

  expect(driver.getState().course).toBe(overhangingCourse);
});

test('the move handle moves the selection', () => {
  const driver = createCanvasDriver(course, { selectedIds: [createFixtureId(1)] });
  const handle = driver.locateHandle('move');

  driver.dragThrough(handle, addVectors(handle, { x: 3, y: 2 }));

  expect(driver.getState().course.obstacles[0]).toMatchObject({ x: 13, y: 12 });
});

test('a new obstacle can be dragged without leaving Place mode', () => {
  const driver = createCanvasDriver(course, { mode: 'place' });
  driver.tapPoint({ x: 30, y: 5 });

  driver.dragThrough({ x: 30, y: 5 }, { x: 32, y: 8 });

  expect(driver.getState().course.obstacles[2]).toMatchObject({ x: 32, y: 8 });
});

test('an obstacle snaps to the underlay with one haptic', () => {
  const underlayCourse = createNumberedCourse([{ x: 15, y: 18 }]);
  const driver = createCanvasDriver(course, { underlayCourse });

  driver.dragThrough({ x: 10, y: 10 }, { x: 12, y: 14 }, { x: 14.7, y: 18 }, { x: 15.2, y: 18.2 });

  expect(driver.getState().course.obstacles[0]).toMatchObject({ x: 15, y: 18 });
  expect(driver.getHapticCount()).toBe(1);
});
