import type { Point } from '@/domain/course/types';
import { getAngleDifference } from '@/domain/geometry/angle';
import { clamp } from '@/domain/geometry/clamp';
import { getPolylineLength } from '@/domain/geometry/polyline';
import { createPose, getHeading, movePoint } from '@/domain/geometry/vector';
import { getCenterLine } from '@/domain/obstacles/centerLine';
import { OBSTACLE_SPECS } from '@/domain/obstacles/obstacleSpecs';

import { createAroundShape } from './createAroundShape';
import { getCenterTurn } from './getCenterTurn';
import { isPassageReversed, type PassageContext } from './passageContext';
import { getPassageSpec } from './passageSpecs';
import { applyTurnSign, TURN_SIGNS } from './turnSigns';
import type { Passage, PassageShape } from './types';

/** The most that one neighbour's direction contributes to the lean, before averaging, in degrees. */
const MAX_LEAN_CONTRIBUTION = 50;

/** Degrees. A loop back into the same obstacle begins with a turn to the opposite side. */
const TURNAROUND_COUNTER_TURN = 1;

/** Returns the signed turn from `heading` at `exit` towards the next obstacle, or null at the end. */
function getExitTurn(
  { entry, target }: PassageContext,
  exit: Point,
  heading: number,
): number | null {
  if (!target) return null;
  const turn = getAngleDifference(heading, getHeading(exit, target));
  return applyTurnSign(turn, TURN_SIGNS[entry.turnDirection]);
}

/**
 * Half of `exitTurn` commits the dog to the chosen wing. A turn of up to 90° already goes to the
 * chosen side, where a requirement could only add a loop.
 */
function getRequiredExitTurn(
  { entry, repetition }: PassageContext,
  exitTurn: number | null,
): number {
  const turnSign = TURN_SIGNS[entry.turnDirection];
  if (turnSign === null) return 0;
  if (repetition === 'sameDirection') return turnSign * 90;
  if (repetition === 'oppositeDirection') return -turnSign * TURNAROUND_COUNTER_TURN;
  return exitTurn !== null && Math.abs(exitTurn) > 90 ? exitTurn / 2 : 0;
}

/** Crosses the centre of a jump or hoop, leaning towards its neighbours. */
function createCrossingShape(context: PassageContext): PassageShape {
  const { obstacle, origin } = context;
  const axis = obstacle.rotation + (isPassageReversed(context) ? 180 : 0);
  const approachAngle = origin && getAngleDifference(axis, getHeading(origin, obstacle));
  const exitTurn = getExitTurn(context, obstacle, axis);
  const [approachLean, exitLean] = [approachAngle ?? exitTurn, exitTurn ?? approachAngle].map(
    (angle) => clamp(angle ?? 0, -MAX_LEAN_CONTRIBUTION, MAX_LEAN_CONTRIBUTION),
  );
  // A loop back to the same jump clears either wing only from a square crossing.
  const maxLean = context.repetition ? 0 : getPassageSpec(obstacle.kind).maxLean;
  const pose = createPose(obstacle, axis + clamp((approachLean + exitLean) / 2, -maxLean, maxLean));
  return {
    entry: pose,
    exit: pose,
    points: [{ x: obstacle.x, y: obstacle.y }],
    requiredExitTurn: getRequiredExitTurn(context, exitTurn),
  };
}

/** Follows the centre line of a plank, tunnel, long jump or the weaves. */
function createCenterLineShape(context: PassageContext): PassageShape {
  const centerLine = getCenterLine(context.obstacle);
  const poses = isPassageReversed(context)
    ? centerLine.map((pose) => createPose(pose, pose.heading + 180)).reverse()
    : centerLine;
  const exit = poses[poses.length - 1];
  return {
    entry: poses[0],
    exit,
    points: poses.map(({ x, y }) => ({ x, y })),
    requiredExitTurn: getRequiredExitTurn(context, getExitTurn(context, exit, exit.heading)),
  };
}

/** Crosses a table through its centre, halfway through the turn between its neighbours. */
function createTableShape(context: PassageContext): PassageShape {
  const { obstacle } = context;
  const { heading, turn } = getCenterTurn(context);
  const crossingHeading = heading + turn / 2;
  const halfLength = OBSTACLE_SPECS[obstacle.kind].along / 2;
  const points = [-halfLength, halfLength].map((offset) =>
    movePoint(obstacle, crossingHeading, offset),
  );
  const [entry, exit] = points.map((point) => createPose(point, crossingHeading));
  const exitTurn = getExitTurn(context, exit, crossingHeading);
  return { entry, exit, points, requiredExitTurn: getRequiredExitTurn(context, exitTurn) };
}

function createShape(context: PassageContext): PassageShape {
  const { kind } = context.obstacle;
  const { traversal } = OBSTACLE_SPECS[kind];
  if (traversal === 'around') return createAroundShape(context);
  if (traversal === 'anySide') return createTableShape(context);
  return getPassageSpec(kind).isCrossed
    ? createCrossingShape(context)
    : createCenterLineShape(context);
}

export function createPassage(context: PassageContext): Passage {
  const shape = createShape(context);
  return {
    number: context.entry.number,
    obstacle: context.obstacle,
    length: getPolylineLength(shape.points),
    ...shape,
  };
}
