import { memoizeWeakly } from '@/domain/cache/memoizeWeakly';
import type { Obstacle, Point } from '@/domain/course/types';
import type { Bounds } from '@/domain/geometry/bounds';
import { simplifyPolyline } from '@/domain/geometry/polyline';
import { getCenterLine } from '@/domain/obstacles/centerLine';
import { getFootprint } from '@/domain/obstacles/footprint';
import { OBSTACLE_SPECS } from '@/domain/obstacles/obstacleSpecs';

/** A segment widened by `radius` that labels avoid. `weight` is the cost of covering it. */
export type Blocker = Bounds & { start: Point; end: Point; radius: number; weight: number };

export const BLOCKER_WEIGHTS = { label: 12, obstacle: 3, line: 1.2 } as const;

const LINE_TOLERANCE = 0.08;

export function createBlocker(start: Point, end: Point, radius: number, weight: number): Blocker {
  return {
    start,
    end,
    radius,
    weight,
    minX: Math.min(start.x, end.x) - radius,
    minY: Math.min(start.y, end.y) - radius,
    maxX: Math.max(start.x, end.x) + radius,
    maxY: Math.max(start.y, end.y) + radius,
  };
}

function listSegmentBlockers(points: Point[], radius: number, weight: number): Blocker[] {
  const vertices = simplifyPolyline(points, LINE_TOLERANCE);
  return vertices.slice(1).map((end, index) => createBlocker(vertices[index], end, radius, weight));
}

export const listObstacleBlockers = memoizeWeakly((obstacle: Obstacle): Blocker[] => {
  const { across, along } = OBSTACLE_SPECS[obstacle.kind];
  if (along > across) {
    return listSegmentBlockers(getCenterLine(obstacle), across / 2, BLOCKER_WEIGHTS.obstacle);
  }
  const footprint = getFootprint(obstacle);
  return listSegmentBlockers([...footprint, footprint[0]], 0, BLOCKER_WEIGHTS.obstacle);
});

export const listLineBlockers = memoizeWeakly((points: Point[]): Blocker[] =>
  listSegmentBlockers(points, LINE_TOLERANCE, BLOCKER_WEIGHTS.line),
);
