import { FITTED_CAMERA } from './cameraMath';
import { getRulerCorner, locateTick } from './rulerPlacement';

const FRAME = {
  ringRect: { left: 50, top: 100, right: 350, bottom: 500 },
  contentRect: { left: 30, top: 10, right: 386, bottom: 578 },
};
const ZOOMED_CAMERA = { zoom: 2, panX: -200, panY: -300 };

test('the rulers meet at the corner of a ring that is in view', () => {
  expect(getRulerCorner(FITTED_CAMERA, FRAME)).toEqual({
    screenX: 50,
    screenY: 500,
    isPinned: { left: false, bottom: false },
  });
});

test('the rulers are pinned to the view when the corner of the ring is outside it', () => {
  expect(getRulerCorner(ZOOMED_CAMERA, FRAME)).toEqual({
    screenX: 30,
    screenY: 578,
    isPinned: { left: true, bottom: true },
  });
});

test.each([
  ['left', { screenX: 50, screenY: 250 }, { screenX: 30, screenY: 200 }],
  ['bottom', { screenX: 150, screenY: 500 }, { screenX: 100, screenY: 578 }],
] as const)('a tick follows the camera along the pinned %s ruler', (side, tick, expected) => {
  expect(locateTick(tick, side, ZOOMED_CAMERA, FRAME)).toEqual(expected);
});

test.each([100, 300])('a tick at x = %d is off the bottom ruler', (screenX) => {
  expect(locateTick({ screenX, screenY: 500 }, 'bottom', ZOOMED_CAMERA, FRAME)).toBeNull();
});
