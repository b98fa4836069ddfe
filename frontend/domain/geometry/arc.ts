import { convertToRadians } from './angle';
import { createPose, movePoint, type Pose } from './vector';

/**
 * Returns the pose after travelling `length` along a circular arc that turns by `sweep` degrees,
 * left positive. A `sweep` of 0 is a straight line, and a negative `length` travels backwards.
 */
export function advancePose(pose: Pose, length: number, sweep: number): Pose {
  const halfSweepRadians = convertToRadians(sweep / 2);
  const chordRatio = halfSweepRadians === 0 ? 1 : Math.sin(halfSweepRadians) / halfSweepRadians;
  const end = movePoint(pose, pose.heading + sweep / 2, length * chordRatio);
  return createPose(end, pose.heading + sweep);
}
