import { createFixtureId, createNumberedCourse } from '@/dev/testing/courseFixtures';
import { createCanvasDriver } from '@/dev/testing/createCanvasDriver';

const course = createNumberedCourse([
  { x: 10, y: 10 },
  { x: 20, y: 10 },
]);

test('a drag previews without changing the committed course', () => {
  const driver = createCanvasDriver(course);

  driver.holdDrag({ x: 10, y: 10 }, { x: 12, y: 15 });

  expect(driver.getState().previewCourse?.obstacles[0]).toMatchObject({ x: 12, y: 15 });
  expect(driver.getState().course).toBe(course);
});

test('a drag of several steps is one undo step', () => {
  const driver = createCanvasDriver(course);

  driver.dragThrough({ x: 10, y: 10 }, { x: 11, y: 11 }, { x: 12, y: 13 }, { x: 12, y: 15 });

  expect(driver.getState().undoStack).toHaveLength(1);
});

test('a cancelled drag changes neither the course nor the selection', () => {
  const driver = createCanvasDriver(course, { selectedIds: [createFixtureId(2)] });
  driver.holdDrag({ x: 10, y: 10 }, { x: 12, y: 15 });

  driver.controller.cancelPointer();
  driver.controller.finishDrag();

  expect(driver.getState()).toMatchObject({
    course,
    previewCourse: null,
    undoStack: [],
    selectedIds: [createFixtureId(2)],
  });
});

test('a press that a second finger cancels places nothing', () => {
  const driver = createCanvasDriver(course, { mode: 'place' });
  driver.pressPoint({ x: 30, y: 5 });

  driver.controller.cancelPointer();
  driver.controller.tapPointer(driver.getScene());

  expect(driver.getState().course.obstacles).toHaveLength(2);
});

test('a cancelled stroke is not drawn', () => {
  const driver = createCanvasDriver(course, { mode: 'paths', pathTool: 'judge' });
  driver.holdDrag({ x: 5, y: 5 }, { x: 15, y: 5 });

  driver.controller.cancelPointer();
  driver.controller.finishDrag();

  expect(driver.getState().course).toBe(course);
});

test.each(['place', 'number', 'paths'] as const)(
  'a drag on open ground in %s mode is left to the camera',
  (mode) => {
    const driver = createCanvasDriver(course, { mode });

    driver.pressPoint({ x: 30, y: 20 });

    expect(driver.controller.startDrag()).toBe(false);
  },
);

test('lifting the finger commits a position that no frame has drawn yet', () => {
  globalThis.requestAnimationFrame = jest.fn();
  const driver = createCanvasDriver(course);
  driver.holdDrag({ x: 10, y: 10 }, { x: 11, y: 10 });

  driver.controller.scheduleDragUpdate({ screenX: 240, screenY: 300 });
  driver.controller.finishDrag();

  expect(driver.getState().course.obstacles[0]).toMatchObject({ x: 12, y: 15 });
});

test('a stroke that the store cancels while the finger is down is not drawn', () => {
  const driver = createCanvasDriver(course, { mode: 'paths', pathTool: 'judge' });
  driver.holdDrag({ x: 5, y: 5 }, { x: 15, y: 5 });

  driver.getState().cancelGesture();
  driver.controller.finishDrag();

  expect(driver.getState().course).toBe(course);
});

test('drawing on a hidden path shows it', () => {
  const visiblePaths = { dog: true, judge: false, handler: true };
  const driver = createCanvasDriver(course, { mode: 'paths', pathTool: 'judge', visiblePaths });

  driver.dragThrough({ x: 5, y: 5 }, { x: 15, y: 5 });

  expect(driver.getState().visiblePaths.judge).toBe(true);
});
