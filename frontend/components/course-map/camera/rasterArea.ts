// Functions marked 'worklet' run on the UI thread and may call only other worklets.
import type { ScreenRect, ViewSize } from '@/domain/camera/projection';
import { clamp } from '@/domain/geometry/clamp';

import type { Camera } from './cameraMath';

/** Points that a zoomed map is drawn past each edge of the view, for a pan to reveal. */
export const OVERSCAN = 128;
/** A redraw is requested with this many points of overscan left, because it takes some frames. */
const MIN_OVERSCAN = 48;
/** The factor by which a drawn map may be scaled up or down before it is redrawn. */
const MAX_RASTER_SCALE = 1.5;

/** Returns the view's rectangle, extended by up to `overscan` points where the map continues. */
export function getRasterRect(
  { zoom, panX, panY }: Camera,
  { width, height }: ViewSize,
  overscan: number,
): ScreenRect {
  return {
    left: clamp(Math.floor(panX), -overscan, 0),
    top: clamp(Math.floor(panY), -overscan, 0),
    right: width + clamp(Math.ceil(panX + (zoom - 1) * width), 0, overscan),
    bottom: height + clamp(Math.ceil(panY + (zoom - 1) * height), 0, overscan),
  };
}

/** Returns the part of the fitted view that `camera` shows within `overscan` points of the view. */
export function getCoveredRect(
  { zoom, panX, panY }: Camera,
  { width, height }: ViewSize,
  overscan: number,
): ScreenRect {
  'worklet';
  return {
    left: Math.max(0, (-overscan - panX) / zoom),
    top: Math.max(0, (-overscan - panY) / zoom),
    right: Math.min(width, (width + overscan - panX) / zoom),
    bottom: Math.min(height, (height + overscan - panY) / zoom),
  };
}

/** Whether a map drawn for `rasterCamera` is blurred, or about to show its edge, at `liveCamera`. */
export function isRasterStale(
  rasterCamera: Camera,
  liveCamera: Camera,
  viewSize: ViewSize,
): boolean {
  'worklet';
  const scale = liveCamera.zoom / rasterCamera.zoom;
  const drawnRect = getCoveredRect(rasterCamera, viewSize, OVERSCAN);
  const requiredRect = getCoveredRect(liveCamera, viewSize, MIN_OVERSCAN);
  return (
    Math.max(scale, 1 / scale) > MAX_RASTER_SCALE ||
    requiredRect.left < drawnRect.left ||
    requiredRect.top < drawnRect.top ||
    requiredRect.right > drawnRect.right ||
    requiredRect.bottom > drawnRect.bottom
  );
}
