import { FITTED_CAMERA, measurePointers, moveCamera } from './cameraMath';

const VIEW_SIZE = { width: 400, height: 600 };
const POINTER = { screenX: 100, screenY: 200 };

test('zooming keeps the position under the pointer fixed', () => {
  const camera = moveCamera(
    FITTED_CAMERA,
    { from: POINTER, to: POINTER, zoomFactor: 3 },
    VIEW_SIZE,
  );

  expect(camera).toEqual({ zoom: 3, panX: -200, panY: -400 });
});

test('zooming past the limit does not shift the map', () => {
  const camera = moveCamera(
    FITTED_CAMERA,
    { from: POINTER, to: POINTER, zoomFactor: 50 },
    VIEW_SIZE,
  );

  expect(camera).toEqual({ zoom: 10, panX: -900, panY: -1800 });
});

test('the map cannot be panned out of view', () => {
  const to = { screenX: 5000, screenY: -5000 };

  const camera = moveCamera(FITTED_CAMERA, { from: POINTER, to, zoomFactor: 1 }, VIEW_SIZE);

  expect(camera).toEqual({ zoom: 1, panX: 120, panY: -180 });
});

test('two pointers give their midpoint and half their distance', () => {
  expect(
    measurePointers([
      { x: 0, y: 0 },
      { x: 60, y: 80 },
    ]),
  ).toEqual({ screenX: 30, screenY: 40, spread: 50, count: 2 });
});
