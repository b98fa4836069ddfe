import { createCourseFixture } from '@/dev/testing/courseFixtures';
import { createCanvasDriver, type CanvasDriver } from '@/dev/testing/createCanvasDriver';

/** Draws a judge stroke along y = 5 and a handler stroke along y = 10, then picks the eraser. */
function drawStrokes(): CanvasDriver {
  const driver = createCanvasDriver(createCourseFixture({ paths: [] }), {
    mode: 'paths',
    pathTool: 'judge',
  });
  driver.dragThrough({ x: 5, y: 5 }, { x: 15, y: 5 });
  driver.getState().setPathTool('handler');
  driver.dragThrough({ x: 5, y: 10 }, { x: 15, y: 10 });
  driver.getState().setPathTool('erase');
  return driver;
}

test('a tap with the eraser removes only the stroke under it', () => {
  const driver = drawStrokes();

  driver.tapPoint({ x: 10, y: 5 });

  expect(driver.getState().course.paths).toMatchObject([{ kind: 'handler' }]);
});

test('a swipe erases every stroke that it crosses', () => {
  const driver = drawStrokes();

  driver.dragThrough({ x: 10, y: 1 }, { x: 10, y: 7.5 }, { x: 10, y: 15 }, { x: 10, y: 20 });

  expect(driver.getState().course.paths).toEqual([]);
});

test('a hidden path is not erased', () => {
  const driver = drawStrokes();
  driver.getState().togglePathVisibility('judge');

  driver.dragThrough({ x: 10, y: 1 }, { x: 10, y: 20 });

  expect(driver.getState().course.paths).toMatchObject([{ kind: 'judge' }]);
});
