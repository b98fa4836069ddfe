import type { Matrix } from '@/components/course-map/svgPathData';
import { projectPoint, type Projection } from '@/domain/camera/projection';
import type { Obstacle, Point } from '@/domain/course/types';
import { convertToRadians, getAngleDifference } from '@/domain/geometry/angle';
import { addVectors, getDistance, rotatePoint, subtractVectors } from '@/domain/geometry/vector';

/** An anticlockwise rotation by `degrees` around `from`, then a translation of `from` to `to`. */
export type RigidMotion = { from: Point; to: Point; degrees: number };

/** Edits round positions to the millimetre. In metres. */
const POSITION_TOLERANCE = 0.005;
const ROTATION_TOLERANCE_DEGREES = 0.05;
const POSE_KEYS = ['x', 'y', 'rotation'];

function haveSameShape(first: Obstacle, second: Obstacle): boolean {
  const keys = Object.keys(second) as (keyof Obstacle)[];
  return keys.every((key) => first[key] === second[key] || POSE_KEYS.includes(key));
}

/** Returns the one motion that turns each of `sources` into its element of `targets`, or null. */
export function findRigidMotion(sources: Obstacle[], targets: Obstacle[]): RigidMotion | null {
  if (sources.length === 0 || sources.length !== targets.length) return null;
  const [from, to] = [sources[0], targets[0]];
  const degrees = to.rotation - from.rotation;
  const offset = subtractVectors(to, from);

  const isRigid = sources.every((source, index) => {
    const target = targets[index];
    const center = addVectors(rotatePoint(source, from, degrees), offset);
    const rotationError = getAngleDifference(source.rotation + degrees, target.rotation);
    return (
      getDistance(center, target) <= POSITION_TOLERANCE &&
      Math.abs(rotationError) <= ROTATION_TOLERANCE_DEGREES &&
      haveSameShape(source, target)
    );
  });
  return isRigid ? { from, to, degrees } : null;
}

/** Returns the `transform` that applies `motion` to elements positioned with `projection`. */
export function getMotionTransform(
  { from, to, degrees }: RigidMotion,
  projection: Projection,
): Matrix {
  const radians = convertToRadians(degrees);
  const [cosine, sine] = [Math.cos(radians), Math.sin(radians)];
  const start = projectPoint(projection, from);
  const end = projectPoint(projection, to);
  const offsetX = end.screenX - cosine * start.screenX - sine * start.screenY;
  const offsetY = end.screenY + sine * start.screenX - cosine * start.screenY;
  return [cosine, -sine, sine, cosine, offsetX, offsetY];
}
