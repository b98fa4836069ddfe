import { createFixtureId, createNumberedCourse } from '@/dev/testing/courseFixtures';
import { createCanvasDriver } from '@/dev/testing/createCanvasDriver';

const course = createNumberedCourse([
  { x: 10, y: 8 },
  { x: 20, y: 8 },
  { x: 20, y: 16 },
]);

test('a lasso selects the obstacles that it encloses', () => {
  const driver = createCanvasDriver(course);

  driver.dragThrough({ x: 5, y: 4 }, { x: 30, y: 4 }, { x: 5, y: 20 });

  expect(driver.getState().selectedIds).toEqual([1, 2].map(createFixtureId));
});

test('a straight drag selects a rectangle', () => {
  const driver = createCanvasDriver(course);

  driver.dragThrough({ x: 16, y: 4 }, { x: 20.2, y: 12 }, { x: 24, y: 20 });

  expect(driver.getState().selectedIds).toEqual([2, 3].map(createFixtureId));
});

test('a lasso in multi-select extends the selection', () => {
  const driver = createCanvasDriver(course, {
    isMultiSelect: true,
    selectedIds: [1, 2].map(createFixtureId),
  });

  driver.dragThrough({ x: 16, y: 4 }, { x: 24, y: 20 });

  expect(driver.getState().selectedIds).toEqual([1, 2, 3].map(createFixtureId));
});
