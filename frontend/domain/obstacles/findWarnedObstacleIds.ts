import type { RingLayout, RingSize } from '@/domain/course/types';
import { doBoundsIntersect, type Bounds } from '@/domain/geometry/bounds';

import { doObstaclesOverlap } from './doObstaclesOverlap';
import { getObstacleBounds } from './footprint';

/** The indexes of two overlapping obstacles, or the same index twice for an overhang. */
type Warning = { firstIndex: number; secondIndex: number };

type Analysis = { layout: RingLayout; bounds: Bounds[]; warnings: Warning[] };

/** A clamped position is rounded to the millimetre, which can leave it just past the edge. */
const OVERHANG_TOLERANCE = 0.002;

const EMPTY_ANALYSIS: Analysis = {
  layout: { width: 0, length: 0, obstacles: [] },
  bounds: [],
  warnings: [],
};

/** Lets the next call test only the obstacles that changed, which keeps a drag step cheap. */
let latestAnalysis = EMPTY_ANALYSIS;

function isOverhanging(bounds: Bounds, ring: RingSize): boolean {
  const overhang = Math.max(
    -bounds.minX,
    -bounds.minY,
    bounds.maxX - ring.width,
    bounds.maxY - ring.length,
  );
  return overhang > OVERHANG_TOLERANCE;
}

function updateAnalysis(previous: Analysis, layout: RingLayout): Analysis {
  const { obstacles } = layout;
  const previousObstacles = previous.layout.obstacles;
  const isUnchanged = (index: number): boolean => obstacles[index] === previousObstacles[index];

  const bounds = previous.bounds.slice(0, obstacles.length);
  const changedIndexes: number[] = [];
  for (let index = 0; index < obstacles.length; index++) {
    if (isUnchanged(index)) continue;
    bounds[index] = getObstacleBounds(obstacles[index]);
    changedIndexes.push(index);
  }

  const warnings = previous.warnings.filter(
    ({ firstIndex, secondIndex }) => isUnchanged(firstIndex) && isUnchanged(secondIndex),
  );
  for (const firstIndex of changedIndexes) {
    if (isOverhanging(bounds[firstIndex], layout))
      warnings.push({ firstIndex, secondIndex: firstIndex });
    for (let secondIndex = 0; secondIndex < obstacles.length; secondIndex++) {
      if (!doBoundsIntersect(bounds[firstIndex], bounds[secondIndex])) continue;
      const isUntestedPair = secondIndex > firstIndex || isUnchanged(secondIndex);
      if (isUntestedPair && doObstaclesOverlap(obstacles[firstIndex], obstacles[secondIndex])) {
        warnings.push({ firstIndex, secondIndex });
      }
    }
  }
  return { layout, bounds, warnings };
}

/** Returns the ids of the obstacles that overlap another one or overhang the ring's edge. */
export function findWarnedObstacleIds(layout: RingLayout): Set<string> {
  const { width, length } = latestAnalysis.layout;
  const isSameRing = layout.width === width && layout.length === length;
  latestAnalysis = updateAnalysis(isSameRing ? latestAnalysis : EMPTY_ANALYSIS, layout);

  const warnedIds = new Set<string>();
  for (const { firstIndex, secondIndex } of latestAnalysis.warnings) {
    warnedIds.add(layout.obstacles[firstIndex].id).add(layout.obstacles[secondIndex].id);
  }
  return warnedIds;
}
