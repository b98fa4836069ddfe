import type { Point } from '@/domain/course/types';
import type { Pose } from '@/domain/geometry/vector';

/**
 * An upright pill in ring metres: the segment from centre - `halfAxis` to centre + `halfAxis`,
 * widened by `radius`. A zero `halfAxis` gives a circle.
 */
export type LabelShape = { radius: number; halfAxis: Point };

/** A possible centre of a label. `cost` is on the scale of `BLOCKER_WEIGHTS`. */
export type LabelCandidate = { center: Point; cost: number };

export type Circle = { center: Point; radius: number };

export type LabelRequest = {
  /** The position that the label describes. */
  anchor: Pose;
  shape: LabelShape;
  listCandidates: () => LabelCandidate[];
  /** A line that the label may cover. */
  ownLine?: Point[];
  /** Circles that only this label avoids. */
  avoidedCircles?: Circle[];
};
