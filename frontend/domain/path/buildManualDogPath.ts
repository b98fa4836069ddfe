import { memoizeByFirstArgument } from '@/domain/cache/memoizeByFirstArgument';
import type { Point } from '@/domain/course/types';
import {
  getPolylineLength,
  joinPolylines,
  projectOntoPolyline,
  slicePolyline,
} from '@/domain/geometry/polyline';

import { COURSE_CACHE_CAPACITY, ENTRY_CACHE_CAPACITY } from './cacheCapacities';
import { matchPosesToSpans } from './matchPosesToSpans';
import { getSplineSpans, type SplineSpan } from './splineSpans';
import type { DogPath, Leg, Passage } from './types';

type Spline = Omit<DogPath, 'legs'> & { spans: SplineSpan[] };

function joinSpans(spans: SplineSpan[]): Spline {
  return {
    spans,
    points: joinPolylines(spans.map((span) => span.points)),
    totalLength: spans.reduce((total, span) => total + span.length, 0),
  };
}

const getSpline = memoizeByFirstArgument(COURSE_CACHE_CAPACITY, (controlPoints: Point[]): Spline =>
  joinSpans(getSplineSpans(controlPoints)),
);

/** The first of `spans` passes the exit of `from`, and the last passes the entry of `to`. */
const getLeg = memoizeByFirstArgument(
  ENTRY_CACHE_CAPACITY,
  (from: Passage, to: Passage, ...spans: SplineSpan[]): Leg => {
    const spline = joinSpans(spans);
    const lastSpan = spans[spans.length - 1];
    const startDistance = projectOntoPolyline(from.exit, spans[0].points).distanceAlong;
    const endDistance =
      spline.totalLength -
      lastSpan.length +
      projectOntoPolyline(to.entry, lastSpan.points).distanceAlong;
    const points = slicePolyline(
      spline.points,
      startDistance,
      Math.max(startDistance, endDistance),
    );
    return { fromNumber: from.number, points, length: getPolylineLength(points) };
  },
);

/** Builds the curve through `controlPoints` and splits it into legs where it passes the obstacles. */
export const buildManualDogPath = memoizeByFirstArgument(
  COURSE_CACHE_CAPACITY,
  (controlPoints: Point[], passages: Passage[]): DogPath => {
    const { spans, points, totalLength } = getSpline(controlPoints);
    const poses = passages.flatMap(({ entry, exit, length }) =>
      length > 0 ? [entry, exit] : [entry],
    );
    const spanIndexes = matchPosesToSpans(poses, controlPoints);

    let entryPoseIndex = 0;
    const legs = passages.slice(1).map((to, index) => {
      const from = passages[index];
      entryPoseIndex += from.length > 0 ? 2 : 1;
      return getLeg(
        from,
        to,
        ...spans.slice(spanIndexes[entryPoseIndex - 1], spanIndexes[entryPoseIndex] + 1),
      );
    });
    return { points, totalLength, legs };
  },
);
