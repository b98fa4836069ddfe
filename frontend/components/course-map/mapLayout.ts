import {
  fitRing,
  type Projection,
  type ScreenRect,
  type ViewSize,
} from '@/domain/camera/projection';
import type { RingSize } from '@/domain/course/types';
import { clamp } from '@/domain/geometry/clamp';

/** Returns the space around the ring, in points. The left and bottom margins hold the rulers. */
export function getMapMargins(symbolScale: number): ScreenRect {
  return {
    left: 30 * symbolScale,
    top: 10 * symbolScale,
    right: 14 * symbolScale,
    bottom: 22 * symbolScale,
  };
}

/** Lets numbers and lines follow the map's size a little. It is 1 at 12 points per metre. */
export function chooseSymbolScale(projection: Projection): number {
  return clamp(0.75 + projection.scale / 48, 0.9, 1.25);
}

export function fitMap(
  ring: RingSize,
  { width, height }: ViewSize,
  { isRotated = false, symbolScale = 1 }: { isRotated?: boolean; symbolScale?: number },
): Projection {
  const { left, top, right, bottom } = getMapMargins(symbolScale);
  return fitRing(ring, { left, top, right: width - right, bottom: height - bottom }, isRotated);
}
