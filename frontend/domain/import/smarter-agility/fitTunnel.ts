import type { Obstacle, Point } from '@/domain/course/types';
import { getAngleDifference } from '@/domain/geometry/angle';
import { advancePose } from '@/domain/geometry/arc';
import { clamp } from '@/domain/geometry/clamp';
import { getDistanceToPolyline } from '@/domain/geometry/polyline';
import { getDistance, getHeading, interpolatePoints, movePoint } from '@/domain/geometry/vector';
import { getCenterLine } from '@/domain/obstacles/centerLine';
import { TUNNEL_CURVE_RANGE } from '@/domain/obstacles/tunnel';

/** Less than half a tunnel's diameter, so a drawn line within it stays inside the fitted tube. */
const FIT_TOLERANCE_METRES = 0.25;
/** The source's rounding alone bends a straight tunnel by up to 2°. */
const MIN_CURVE_DEGREES = 3;

type TunnelShape = Pick<Obstacle, 'x' | 'y' | 'rotation' | 'length' | 'curve'>;

/** At any point of an arc, the chords to its two ends turn by half of its total bend. */
function estimateCurve(start: Point, innerPoints: Point[], end: Point): number {
  if (innerPoints.length === 0) return 0;
  const turnSum = innerPoints.reduce(
    (sum, point) => sum + getAngleDifference(getHeading(start, point), getHeading(point, end)),
    0,
  );
  const curve = Math.round((2 * turnSum) / innerPoints.length);
  if (Math.abs(curve) < MIN_CURVE_DEGREES) return 0;
  return clamp(curve, TUNNEL_CURVE_RANGE.min, TUNNEL_CURVE_RANGE.max);
}

/** Fits an arc of `length` metres to `points`, with its mouths on the line through their ends. */
export function fitTunnel(points: Point[], length: number): TunnelShape {
  const start = points[0];
  const end = points[points.length - 1];
  const rotation = getHeading(start, end);
  const curve = estimateCurve(start, points.slice(1, -1), end);
  const sagitta = advancePose({ x: 0, y: 0, heading: 0 }, length / 2, curve / 2).y;
  const center = movePoint(interpolatePoints(start, end, 0.5), rotation - 90, sagitta);
  return { ...center, rotation, length, curve };
}

/** False where one arc cannot follow `points`, as with an S or J shape. */
export function isCloseFit(tunnel: Obstacle, points: Point[]): boolean {
  const centerLine = getCenterLine(tunnel);
  return (
    getDistance(points[0], centerLine[0]) <= FIT_TOLERANCE_METRES &&
    points.every((point) => getDistanceToPolyline(point, centerLine) <= FIT_TOLERANCE_METRES)
  );
}
