import type { Point } from '@/domain/course/types';
import {
  getDistanceToPolyline,
  getPolylineLength,
  getPoseAtDistance,
  joinPolylines,
  slicePolyline,
} from '@/domain/geometry/polyline';
import { sampleSplineSpan } from '@/domain/geometry/spline';

/** The part of the fitted line between two control points. A fixed end is never merged away. */
type Section = { points: Point[]; length: number; isEndFixed: boolean };

/** Metres by which the curve through the control points may deviate from the fitted line. */
const FIT_TOLERANCE = 0.1;

/** Metres. A shorter section is not split again. */
const MIN_SPLIT_LENGTH = 0.6;

/** Metres. Sections are not merged beyond this, so that a long curve keeps a point to drag. */
const MAX_MERGED_LENGTH = 5;

const PROBE_FRACTIONS = [0.2, 0.4, 0.6, 0.8];

function getLastPoint({ points }: Section): Point {
  return points[points.length - 1];
}

function isFitPoor(sections: Section[], index: number): boolean {
  const section = sections[index];
  if (!section || section.length < MIN_SPLIT_LENGTH) return false;
  const previousPoint = sections[index - 1]?.points[0];
  const nextPoint = sections[index + 1] && getLastPoint(sections[index + 1]);
  const span = sampleSplineSpan(section.points[0], getLastPoint(section), previousPoint, nextPoint);
  return PROBE_FRACTIONS.some((fraction) => {
    const probe = getPoseAtDistance(section.points, section.length * fraction);
    return getDistanceToPolyline(probe, span) > FIT_TOLERANCE;
  });
}

function splitPoorlyFittedSections(sections: Section[]): Section[] {
  return sections.flatMap((section, index) => {
    if (!isFitPoor(sections, index)) return section;
    const length = section.length / 2;
    return [
      { points: slicePolyline(section.points, 0, length), length, isEndFixed: false },
      { ...section, points: slicePolyline(section.points, length, section.length), length },
    ];
  });
}

/** Splitting improves the neighbouring sections' fit too, which makes some of the splits needless. */
function mergeNeedlessSections(splitSections: Section[]): Section[] {
  let sections = splitSections;
  for (let index = sections.length - 2; index >= 0; index--) {
    const [first, second] = sections.slice(index, index + 2);
    const length = first.length + second.length;
    if (first.isEndFixed || length > MAX_MERGED_LENGTH) continue;
    const mergedSections = [...sections];
    mergedSections.splice(index, 2, {
      ...second,
      points: joinPolylines([first.points, second.points]),
      length,
    });
    if ([0, -1, 1].every((offset) => !isFitPoor(mergedSections, index + offset)))
      sections = mergedSections;
  }
  return sections;
}

/**
 * Returns control points whose spline follows the consecutive `polylines`. Each polyline's ends
 * become control points, and more are added where needed while the count stays within `maxCount`.
 */
export function fitControlPoints(polylines: Point[][], maxCount: number): Point[] {
  let sections = polylines
    .map((points) => ({ points, length: getPolylineLength(points), isEndFixed: true }))
    .filter(({ length }) => length > 0);
  if (sections.length === 0) return [];

  let refinedSections = splitPoorlyFittedSections(sections);
  while (refinedSections.length > sections.length && refinedSections.length < maxCount) {
    sections = refinedSections;
    refinedSections = splitPoorlyFittedSections(sections);
  }
  return [sections[0].points[0], ...mergeNeedlessSections(sections).map(getLastPoint)];
}
