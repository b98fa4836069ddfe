import type { Point } from '@/domain/course/types';
import { getPoseAtDistance } from '@/domain/geometry/polyline';
import { createPose, movePoint, type Pose } from '@/domain/geometry/vector';
import { OBSTACLE_SPECS } from '@/domain/obstacles/obstacleSpecs';
import { getAxisHeading } from '@/domain/path/getAxisHeading';
import type { Leg, Passage } from '@/domain/path/types';

import type { LabelCandidate, LabelRequest, LabelShape } from './types';

/** Metres from the entry. */
const NUMBER_DISTANCE = 1.2;
/** Degrees from straight behind the entry. All are below 90, and so on the approach side. */
const NUMBER_ANGLES = [45, -45, 30, -30, 60, -60, 72, -72, 15, -15, 0];
/** In label radii beyond the nearest position. */
const DISTANCE_STEPS = [0, 0.5, 1, 1.7, 2.6];
const NOTE_ANGLES = [180, 0, 135, -135, 45, -45, 90, -90];
const LEG_FRACTIONS = [0.5, 0.43, 0.57, 0.36, 0.64, 0.28, 0.72];

function getApproachPose(passage: Passage): Pose {
  const { obstacle, entry } = passage;
  return OBSTACLE_SPECS[obstacle.kind].traversal === 'around'
    ? createPose(obstacle, entry.heading)
    : createPose(entry, getAxisHeading(passage, 'entry'));
}

/** Requests a position on the side from which the dog approaches. */
export function createNumberRequest(passage: Passage, shape: LabelShape): LabelRequest {
  const anchor = getApproachPose(passage);
  const minDistance = Math.max(NUMBER_DISTANCE, shape.radius * 1.6);
  const listCandidates = (): LabelCandidate[] =>
    DISTANCE_STEPS.flatMap((step) =>
      NUMBER_ANGLES.map((angle, angleIndex) => ({
        center: movePoint(anchor, anchor.heading + 180 + angle, minDistance + step * shape.radius),
        cost: step * 0.22 + angleIndex * 0.015,
      })),
    );
  return { anchor, shape, listCandidates };
}

/** Requests a position on the leg near its middle, or else directly beside it. */
export function createLegRequest({ points, length }: Leg, shape: LabelShape): LabelRequest {
  const listCandidates = (): LabelCandidate[] =>
    LEG_FRACTIONS.flatMap((fraction) => {
      const pose = getPoseAtDistance(points, length * fraction);
      const cost = Math.abs(fraction - 0.5);
      return [
        { center: pose, cost },
        { center: getAdjacentCenter(pose, 90, shape.radius * 1.2, shape), cost: cost + 0.6 },
        { center: getAdjacentCenter(pose, -90, shape.radius * 1.2, shape), cost: cost + 0.6 },
      ];
    });
  return { anchor: getPoseAtDistance(points, length / 2), shape, listCandidates, ownLine: points };
}

/** Requests a position on any side of `anchor`, preferably behind it. */
export function createNoteRequest(anchor: Pose, shape: LabelShape): LabelRequest {
  const listCandidates = (): LabelCandidate[] =>
    DISTANCE_STEPS.flatMap((step) =>
      NOTE_ANGLES.map((angle, angleIndex) => ({
        center: getAdjacentCenter(anchor, angle, 0.35 + (1.2 + step) * shape.radius, shape),
        cost: step * 0.3 + angleIndex * 0.015,
      })),
    );
  return { anchor, shape, listCandidates };
}

/** Returns the centre of a pill whose axis passes `distance` from `pose`, in direction `angle`. */
function getAdjacentCenter(
  pose: Pose,
  angle: number,
  distance: number,
  { halfAxis }: LabelShape,
): Point {
  const direction = movePoint({ x: 0, y: 0 }, pose.heading + angle, 1);
  const axisExtent = Math.abs(direction.x * halfAxis.x + direction.y * halfAxis.y);
  return movePoint(pose, pose.heading + angle, distance + axisExtent);
}
