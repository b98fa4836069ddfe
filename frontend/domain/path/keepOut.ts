import { memoizeWeakly } from '@/domain/cache/memoizeWeakly';
import type { Obstacle, Point } from '@/domain/course/types';
import { simplifyPolyline } from '@/domain/geometry/polyline';
import { getCenterLine } from '@/domain/obstacles/centerLine';
import { getWingTips } from '@/domain/obstacles/footprint';
import { OBSTACLE_SPECS } from '@/domain/obstacles/obstacleSpecs';

import { getPassageSpec } from './passageSpecs';

/** The area that a leg must avoid: every point within `radius` metres of the polyline `axis`. */
export type KeepOut = { axis: Point[]; radius: number };

/** Metres between the dog's line and a plank or tube. */
const CLEARANCE = 0.35;

/** Metres beyond the feet of a jump, tyre or hoop. It keeps the line 0.35 m from a jump's wing tip. */
const FOOT_CLEARANCE = 0.15;

/** Metres by which a bent tunnel's axis may deviate from its centre line. */
const AXIS_TOLERANCE = 0.15;

export const getKeepOut = memoizeWeakly((obstacle: Obstacle): KeepOut => {
  const { across, along } = OBSTACLE_SPECS[obstacle.kind];
  if (getPassageSpec(obstacle.kind).isCrossed) {
    return { axis: getWingTips(obstacle), radius: along / 2 + FOOT_CLEARANCE };
  }
  const radius = across / 2 + CLEARANCE;
  if (obstacle.kind === 'barrel' || obstacle.kind === 'table') {
    return { axis: [{ x: obstacle.x, y: obstacle.y }], radius };
  }
  return { axis: simplifyPolyline(getCenterLine(obstacle), AXIS_TOLERANCE), radius };
});
