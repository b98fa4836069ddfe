import { SIZES } from '@/constants/theme';
import type { Projection } from '@/domain/camera/projection';

/** The movement in points at which a touch becomes a drag instead of a tap. */
export const DRAG_THRESHOLD = 7;

/** Returns the radius in metres of a touch target at the current zoom. */
export function getTouchRadius(projection: Projection): number {
  return SIZES.touchTarget / 2 / projection.scale;
}
