import type { Point } from '@/domain/course/types';
import {
  getDistanceToPolyline,
  getPolylineLength,
  getPoseAtDistance,
  slicePolyline,
} from '@/domain/geometry/polyline';
import { sampleSplineSpan } from '@/domain/geometry/spline';

/** Metres by which the curve through the control points may deviate from the fitted line. */
const FIT_TOLERANCE = 0.09;

/** Metres. A shorter section is not split again. */
const MIN_SPLIT_LENGTH = 0.6;

const PROBE_FRACTIONS = [0.25, 0.5, 0.75];

function getSectionEnds(sections: Point[][]): Point[] {
  return [sections[0][0], ...sections.map((section) => section[section.length - 1])];
}

function isFitPoor(section: Point[], span: Point[]): boolean {
  const length = getPolylineLength(section);
  return (
    length >= MIN_SPLIT_LENGTH &&
    PROBE_FRACTIONS.some(
      (fraction) =>
        getDistanceToPolyline(getPoseAtDistance(section, length * fraction), span) > FIT_TOLERANCE,
    )
  );
}

function splitPoorlyFittedSections(sections: Point[][]): Point[][] {
  const ends = getSectionEnds(sections);
  return sections.flatMap((section, index) => {
    const span = sampleSplineSpan(ends[index], ends[index + 1], ends[index - 1], ends[index + 2]);
    if (!isFitPoor(section, span)) return [section];
    const length = getPolylineLength(section);
    return [slicePolyline(section, 0, length / 2), slicePolyline(section, length / 2, length)];
  });
}

/**
 * Returns control points whose spline follows the consecutive `polylines`. Each polyline's ends
 * become control points, and more are added where needed while the count stays within `maxCount`.
 */
export function fitControlPoints(polylines: Point[][], maxCount: number): Point[] {
  let sections = polylines.filter((points) => getPolylineLength(points) > 0);
  if (sections.length === 0) return [];

  let refinedSections = splitPoorlyFittedSections(sections);
  while (refinedSections.length > sections.length && refinedSections.length < maxCount) {
    sections = refinedSections;
    refinedSections = splitPoorlyFittedSections(sections);
  }
  return getSectionEnds(sections);
}
