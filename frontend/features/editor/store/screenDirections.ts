import type { Point, Units } from '@/domain/course/types';
import type { MirrorAxis } from '@/domain/editing/mirroring';
import { movePoint } from '@/domain/geometry/vector';
import { convertToMetres } from '@/domain/units/conversion';

export type ScreenDirection = 'left' | 'up' | 'down' | 'right';
export type ScreenAxis = (typeof SCREEN_AXES)[number];

export const SCREEN_AXES = ['horizontal', 'vertical'] as const;
export const ROTATION_STEP_DEGREES = 15;

const SCREEN_HEADINGS = { right: 0, up: 90, left: 180, down: 270 };
/** The display precision and the grid spacing, in the course's units. */
const NUDGE_STEPS = { m: { small: 0.1, large: 1 }, ft: { small: 0.5, large: 5 } };

/** Returns the length of one nudge in metres. */
export function getNudgeDistance(units: Units, isLargeStep: boolean): number {
  return convertToMetres(NUDGE_STEPS[units][isLargeStep ? 'large' : 'small'], units);
}

export function convertToRingVector(
  direction: ScreenDirection,
  distance: number,
  isViewRotated: boolean,
): Point {
  const heading = SCREEN_HEADINGS[direction] - (isViewRotated ? 90 : 0);
  return movePoint({ x: 0, y: 0 }, heading, distance);
}

export function convertToMirrorAxis(axis: ScreenAxis, isViewRotated: boolean): MirrorAxis {
  if (axis === 'horizontal') return isViewRotated ? 'y' : 'x';
  return isViewRotated ? 'x' : 'y';
}
