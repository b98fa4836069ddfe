import { FITTED_CAMERA } from './cameraMath';
import { getRasterRect, isRasterStale } from './rasterArea';

const VIEW_SIZE = { width: 400, height: 600 };
const ZOOMED_CAMERA = { zoom: 4, panX: -600, panY: -900 };

test('a fitted map is drawn at the size of the view', () => {
  expect(getRasterRect(FITTED_CAMERA, VIEW_SIZE, 100)).toEqual({
    left: 0,
    top: 0,
    right: 400,
    bottom: 600,
  });
});

test('a zoomed map has overscan only where the map continues', () => {
  const camera = { zoom: 4, panX: -30, panY: 50 };

  expect(getRasterRect(camera, VIEW_SIZE, 100)).toEqual({
    left: -30,
    top: 0,
    right: 500,
    bottom: 700,
  });
});

test('panning a fitted map needs no redraw', () => {
  expect(isRasterStale(FITTED_CAMERA, { zoom: 1, panX: 120, panY: -180 }, VIEW_SIZE)).toBe(false);
});

test('a short pan of a zoomed map needs no redraw', () => {
  expect(isRasterStale(ZOOMED_CAMERA, { zoom: 4, panX: -670, panY: -830 }, VIEW_SIZE)).toBe(false);
});

test.each([{ panX: -690 }, { panX: -510 }, { panY: -990 }, { panY: -810 }])(
  'a pan to %j requests a redraw before it uses up the overscan',
  (pan) => {
    expect(isRasterStale(ZOOMED_CAMERA, { ...ZOOMED_CAMERA, ...pan }, VIEW_SIZE)).toBe(true);
  },
);

test.each([
  [1.4, false],
  [1.6, true],
])('at zoom %d, whether the fitted raster is stale is %s', (zoom, expected) => {
  expect(isRasterStale(FITTED_CAMERA, { zoom, panX: 0, panY: 0 }, VIEW_SIZE)).toBe(expected);
});
