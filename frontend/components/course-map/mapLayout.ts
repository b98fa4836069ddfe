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

/** Returns the view's rectangle without the map's margins. */
export function getContentRect({ width, height }: ViewSize, symbolScale = 1): ScreenRect {
  const { left, top, right, bottom } = getMapMargins(symbolScale);
  return { left, top, right: width - right, bottom: height - bottom };
}

/** In points, at a symbol scale of 1. */
export const RULER_METRICS = {
  fontSize: 11,
  minTickSpacing: 36,
  leftGap: 6,
  leftZeroGap: 8,
  bottomGap: 12,
};

/** Lets numbers and lines follow the map's size a little. It is 1 at 12 points per metre. */
export function chooseSymbolScale(projection: Projection): number {
  return clamp(0.75 + projection.scale / 48, 0.9, 1.25);
}

/** Points from the top right corner of the view that a permanent button covers. */
const CORNER_BUTTON_SIZE = 50;

export type FitOptions = { isRotated?: boolean; symbolScale?: number; hasCornerButton?: boolean };

/** With a corner button, the ring goes below it or beside it, whichever leaves the ring larger. */
export function fitMap(
  ring: RingSize,
  viewSize: ViewSize,
  { isRotated = false, symbolScale = 1, hasCornerButton = false }: FitOptions = {},
): Projection {
  const rect = getContentRect(viewSize, symbolScale);
  if (!hasCornerButton) return fitRing(ring, rect, isRotated);

  const belowButton = fitRing(ring, { ...rect, top: CORNER_BUTTON_SIZE }, isRotated);
  const besideButton = fitRing(
    ring,
    { ...rect, right: viewSize.width - CORNER_BUTTON_SIZE },
    isRotated,
  );
  return belowButton.scale >= besideButton.scale ? belowButton : besideButton;
}
