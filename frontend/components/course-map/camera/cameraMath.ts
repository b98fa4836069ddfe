// Functions marked 'worklet' run on the UI thread and may call only other worklets.
import type { Projection, ScreenPoint, ViewSize } from '@/domain/camera/projection';

/** A transform of the fitted map: position = fitted position × `zoom` + pan. */
export type Camera = { zoom: number; panX: number; panY: number };

/** The mean position of the pointers, and their mean distance from it. */
export type PointerGroup = ScreenPoint & { spread: number; count: number };

export const FITTED_CAMERA: Camera = { zoom: 1, panX: 0, panY: 0 };

const MIN_ZOOM = 0.8;
const MAX_ZOOM = 10;
/** The fraction of the view by which the map may be panned past its edge, to clear toolbars. */
const OVERSCROLL_RATIO = 0.3;

function clampPan(pan: number, zoom: number, viewSide: number): number {
  'worklet';
  const overscroll = viewSide * OVERSCROLL_RATIO;
  return Math.min(overscroll, Math.max(viewSide * (1 - zoom) - overscroll, pan));
}

/** Returns the nearest camera that keeps the map in a view of `viewSize`. */
export function clampCamera({ zoom, panX, panY }: Camera, { width, height }: ViewSize): Camera {
  'worklet';
  return { zoom, panX: clampPan(panX, zoom, width), panY: clampPan(panY, zoom, height) };
}

/** Multiplies the zoom by `zoomFactor` and brings the map position under `from` to `to`. */
export function moveCamera(
  camera: Camera,
  { from, to, zoomFactor }: { from: ScreenPoint; to: ScreenPoint; zoomFactor: number },
  viewSize: ViewSize,
): Camera {
  'worklet';
  const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, camera.zoom * zoomFactor));
  const appliedFactor = zoom / camera.zoom;
  const panX = to.screenX - (from.screenX - camera.panX) * appliedFactor;
  const panY = to.screenY - (from.screenY - camera.panY) * appliedFactor;
  return clampCamera({ zoom, panX, panY }, viewSize);
}

export function measurePointers(pointers: { x: number; y: number }[]): PointerGroup {
  'worklet';
  const group = { screenX: 0, screenY: 0, spread: 0, count: pointers.length };
  for (const { x, y } of pointers) {
    group.screenX += x / pointers.length;
    group.screenY += y / pointers.length;
  }
  for (const { x, y } of pointers) {
    group.spread += Math.hypot(x - group.screenX, y - group.screenY) / pointers.length;
  }
  return group;
}

export function applyCamera(
  fittedProjection: Projection,
  { zoom, panX, panY }: Camera,
): Projection {
  const { scale, origin, isRotated } = fittedProjection;
  return {
    scale: scale * zoom,
    origin: { screenX: origin.screenX * zoom + panX, screenY: origin.screenY * zoom + panY },
    isRotated,
  };
}

export function isSameCamera(first: Camera, second: Camera): boolean {
  return first.zoom === second.zoom && first.panX === second.panX && first.panY === second.panY;
}
