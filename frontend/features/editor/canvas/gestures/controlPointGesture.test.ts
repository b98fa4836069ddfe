import { createNumberedCourse } from '@/dev/testing/courseFixtures';
import { createCanvasDriver } from '@/dev/testing/createCanvasDriver';
import { findStoredControlPoints } from '@/domain/path/manualDogPath';

const course = createNumberedCourse([
  { x: 10, y: 10 },
  { x: 20, y: 10 },
]);

test('a tap on a control point selects it and leaves the path automatic', () => {
  const driver = createCanvasDriver(course, { mode: 'paths' });

  driver.tapPoint({ x: 20, y: 10.5 });

  expect(driver.getState()).toMatchObject({ course, selectedControlPointIndex: 1 });
});

test('a tap between control points adds one on the path', () => {
  const driver = createCanvasDriver(course, { mode: 'paths' });

  driver.tapPoint({ x: 15, y: 10.5 });

  expect(findStoredControlPoints(driver.getState().course, 1)).toEqual([
    { x: 10, y: 10 },
    { x: 15, y: 10 },
    { x: 20, y: 10 },
  ]);
});

test('a drag between control points pulls out a selected new point in one undo step', () => {
  const driver = createCanvasDriver(course, { mode: 'paths' });

  driver.dragThrough({ x: 15, y: 10 }, { x: 15, y: 12 }, { x: 15, y: 14 });

  const state = driver.getState();
  expect(findStoredControlPoints(state.course, 1)?.[1]).toEqual({ x: 15, y: 14 });
  expect(state.selectedControlPointIndex).toBe(1);
  expect(state.undoStack).toHaveLength(1);
});

test('a path at the point limit refuses a new point', () => {
  const points = [
    ...Array.from({ length: 999 }, (_, index) => ({ x: 1 + index / 200, y: 10 })),
    { x: 20, y: 10 },
  ];
  const fullCourse = {
    ...course,
    paths: [{ setNo: 1, kind: 'dog' as const, points, isManual: true }],
  };
  const driver = createCanvasDriver(fullCourse, { mode: 'paths' });

  driver.tapPoint({ x: 15, y: 10 });
  driver.dragThrough({ x: 15, y: 10 }, { x: 15, y: 14 });

  expect(driver.getState().course).toBe(fullCourse);
  expect(driver.getState().selectedControlPointIndex).toBeNull();
});

test('a hidden dog path cannot be edited', () => {
  const visiblePaths = { dog: false, judge: true, handler: true };
  const driver = createCanvasDriver(course, { mode: 'paths', visiblePaths });

  driver.dragThrough({ x: 20, y: 10 }, { x: 20, y: 14 });

  expect(driver.getState().course).toBe(course);
});
