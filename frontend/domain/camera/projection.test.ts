import { fitRing, projectPoint, projectRing, unprojectPoint } from './projection';

const RING = { width: 40, length: 20 };
const VIEW = { left: 0, top: 0, right: 400, bottom: 800 };

test('a fitted ring is centred at the largest scale', () => {
  expect(projectRing(fitRing(RING, VIEW, false), RING)).toEqual({
    left: 0,
    top: 300,
    right: 400,
    bottom: 500,
  });
});

test('ring +y points up the screen', () => {
  expect(projectPoint(fitRing(RING, VIEW, false), { x: 10, y: 5 })).toEqual({
    screenX: 100,
    screenY: 450,
  });
});

test('in the rotated view ring +x points up and +y points left', () => {
  expect(projectPoint(fitRing(RING, VIEW, true), { x: 10, y: 5 })).toEqual({
    screenX: 300,
    screenY: 600,
  });
});

test.each([false, true])('unprojecting reverses projecting when isRotated is %s', (isRotated) => {
  const projection = fitRing(RING, VIEW, isRotated);

  expect(unprojectPoint(projection, projectPoint(projection, { x: 7, y: 3 }))).toEqual({
    x: 7,
    y: 3,
  });
});
