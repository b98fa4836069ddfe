// Functions marked 'worklet' run on the UI thread and may call only other worklets.
import type { ScreenPoint, ScreenRect } from '@/domain/camera/projection';

import type { Camera } from './cameraMath';

export type RulerSide = 'left' | 'bottom';

/** `ringRect` is the ring in the fitted view, and `contentRect` is the view without its margins. */
export type RulerFrame = { ringRect: ScreenRect; contentRect: ScreenRect };

/** Points by which a tick may pass the rulers' corner, and the far end of its ruler. */
const CORNER_TOLERANCE = 1;
const END_TOLERANCE = 5;

/** Returns where the rulers meet: the ring's bottom left corner, or the view's once it is outside. */
export function getRulerCorner(
  { zoom, panX, panY }: Camera,
  { ringRect, contentRect }: RulerFrame,
): ScreenPoint & { isPinned: Record<RulerSide, boolean> } {
  'worklet';
  const ringLeft = ringRect.left * zoom + panX;
  const ringBottom = ringRect.bottom * zoom + panY;
  return {
    screenX: Math.max(ringLeft, contentRect.left),
    screenY: Math.min(ringBottom, contentRect.bottom),
    isPinned: {
      left: ringLeft < contentRect.left - CORNER_TOLERANCE,
      bottom: ringBottom > contentRect.bottom + CORNER_TOLERANCE,
    },
  };
}

/** Returns where `tick`, a position in the fitted view, is on its ruler, or null if it is off it. */
export function locateTick(
  tick: ScreenPoint,
  side: RulerSide,
  camera: Camera,
  frame: RulerFrame,
): ScreenPoint | null {
  'worklet';
  const corner = getRulerCorner(camera, frame);
  const screenX = side === 'left' ? corner.screenX : tick.screenX * camera.zoom + camera.panX;
  const screenY = side === 'left' ? tick.screenY * camera.zoom + camera.panY : corner.screenY;
  const isOnRuler =
    screenX >= corner.screenX - CORNER_TOLERANCE &&
    screenY <= corner.screenY + CORNER_TOLERANCE &&
    screenX <= frame.contentRect.right + END_TOLERANCE &&
    screenY >= frame.contentRect.top - END_TOLERANCE;
  return isOnRuler ? { screenX, screenY } : null;
}
