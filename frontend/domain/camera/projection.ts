import type { Point, RingSize } from '@/domain/course/types';

/** A position in a view, in points: origin top-left, y down. */
export type ScreenPoint = { screenX: number; screenY: number };

export type ScreenRect = { left: number; top: number; right: number; bottom: number };

export type ViewSize = { width: number; height: number };

/** Maps ring coordinates to view coordinates. */
export type Projection = {
  /** Points per metre. */
  scale: number;
  /** The position of ring coordinate (0, 0). */
  origin: ScreenPoint;
  /** When true, ring +x points up the screen and ring +y points left. */
  isRotated: boolean;
};

export function projectPoint({ scale, origin, isRotated }: Projection, point: Point): ScreenPoint {
  return {
    screenX: origin.screenX + scale * (isRotated ? -point.y : point.x),
    screenY: origin.screenY - scale * (isRotated ? point.x : point.y),
  };
}

export function unprojectPoint(
  { scale, origin, isRotated }: Projection,
  point: ScreenPoint,
): Point {
  const right = (point.screenX - origin.screenX) / scale;
  const up = (origin.screenY - point.screenY) / scale;
  return isRotated ? { x: up, y: -right } : { x: right, y: up };
}

export function projectRing(projection: Projection, ring: RingSize): ScreenRect {
  const { origin } = projection;
  const farCorner = projectPoint(projection, { x: ring.width, y: ring.length });
  return {
    left: Math.min(origin.screenX, farCorner.screenX),
    right: Math.max(origin.screenX, farCorner.screenX),
    top: farCorner.screenY,
    bottom: origin.screenY,
  };
}

/** Keeps the projection invertible when `rect` has no area. */
const MIN_SCALE = 0.1;

/** Returns the largest projection that centres `ring` in `rect`. */
export function fitRing(ring: RingSize, rect: ScreenRect, isRotated: boolean): Projection {
  const horizontalSide = isRotated ? ring.length : ring.width;
  const verticalSide = isRotated ? ring.width : ring.length;
  const scale = Math.max(
    MIN_SCALE,
    Math.min((rect.right - rect.left) / horizontalSide, (rect.bottom - rect.top) / verticalSide),
  );
  const origin = {
    screenX: (rect.left + rect.right + (isRotated ? 1 : -1) * horizontalSide * scale) / 2,
    screenY: (rect.top + rect.bottom + verticalSide * scale) / 2,
  };
  return { scale, origin, isRotated };
}
