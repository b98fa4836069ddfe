import type { Point, TurnDirection } from '@/domain/course/types';
import { convertToDegrees, convertToRadians, getAngleDifference } from '@/domain/geometry/angle';
import { advancePose, sampleArc } from '@/domain/geometry/arc';
import { clamp } from '@/domain/geometry/clamp';
import { getPolylineLength } from '@/domain/geometry/polyline';
import { createPose, getDistance, getHeading, movePoint } from '@/domain/geometry/vector';
import { getCenterLine } from '@/domain/obstacles/centerLine';
import { OBSTACLE_SPECS } from '@/domain/obstacles/obstacleSpecs';

import { isPassageReversed, type PassageContext } from './passageContext';
import { getPassageSpec } from './passageSpecs';
import type { Passage, TurnSign } from './types';

type PassageShape = Pick<Passage, 'entry' | 'exit' | 'points' | 'exitTurnSign'>;

const TURN_SIGNS: Record<TurnDirection, TurnSign | null> = { auto: null, left: 1, right: -1 };

/** Within this many degrees of straight ahead, a chosen turn side causes no loop. */
const STRAIGHT_AHEAD_TOLERANCE = 30;

/** The most that one neighbour's direction contributes to the lean, before averaging, in degrees. */
const MAX_LEAN_CONTRIBUTION = 50;

/** Metres between the dog's line and the edge of a barrel or gate. */
const AROUND_CLEARANCE = 0.7;

/** Degrees at each end of the turn around a barrel or gate that are left to the adjoining leg. */
const AROUND_LEG_SWEEP = 25;
const MIN_AROUND_SWEEP = 10;

/** Returns the signed `turn`, taken the long way round if `turnSign` asks for the other side. */
function applyTurnSign(turn: number, turnSign: TurnSign | null): number {
  const isOtherSide = turnSign !== null && turn * turnSign < -STRAIGHT_AHEAD_TOLERANCE;
  return isOtherSide ? turn + 360 * turnSign : turn;
}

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

/** A turn of up to 90° already goes to the chosen side, and a constraint could only add a loop. */
function getExitTurnSign({ entry }: PassageContext, exitTurn: number | null): TurnSign | null {
  return exitTurn !== null && Math.abs(exitTurn) > 90 ? TURN_SIGNS[entry.turnDirection] : null;
}

/** Returns the straight line's heading into the obstacle's centre and its signed turn there. */
function getCenterTurn({ obstacle, origin, target }: PassageContext): {
  heading: number;
  turn: number;
} {
  const outgoingHeading = target && getHeading(obstacle, target);
  const heading = origin ? getHeading(origin, obstacle) : (outgoingHeading ?? obstacle.rotation);
  return { heading, turn: getAngleDifference(heading, outgoingHeading ?? heading) };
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
  const { maxLean } = getPassageSpec(obstacle.kind);
  const pose = createPose(obstacle, axis + clamp((approachLean + exitLean) / 2, -maxLean, maxLean));
  return {
    entry: pose,
    exit: pose,
    points: [{ x: obstacle.x, y: obstacle.y }],
    exitTurnSign: getExitTurnSign(context, exitTurn),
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
    exitTurnSign: getExitTurnSign(context, getExitTurn(context, exit, exit.heading)),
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
  return { entry, exit, points, exitTurnSign: null };
}

/** Follows a circle around a barrel or gate, which stays on the inside of the turn. */
function createAroundShape(context: PassageContext): PassageShape {
  const { obstacle, origin, target } = context;
  const { heading, turn } = getCenterTurn(context);
  const turnSign = TURN_SIGNS[context.entry.turnDirection] ?? (turn < 0 ? -1 : 1);
  const radius = OBSTACLE_SPECS[obstacle.kind].along / 2 + AROUND_CLEARANCE;

  // The dog aims at the circle's tangent, not at the centre, which widens the turn at both ends.
  const [entryWidening, exitWidening] = [origin, target].map((point) =>
    point ? convertToDegrees(Math.atan2(radius, getDistance(point, obstacle))) : AROUND_LEG_SWEEP,
  );
  const fullSweep = applyTurnSign(turn, turnSign) * turnSign + entryWidening + exitWidening;
  const sweep = Math.max(MIN_AROUND_SWEEP, fullSweep - 2 * AROUND_LEG_SWEEP);
  const entryHeading = heading + turnSign * ((fullSweep - sweep) / 2 - entryWidening);

  const entry = createPose(movePoint(obstacle, entryHeading - 90 * turnSign, radius), entryHeading);
  const length = radius * convertToRadians(sweep);
  return {
    entry,
    exit: advancePose(entry, length, sweep * turnSign),
    points: sampleArc(entry, length, sweep * turnSign),
    exitTurnSign: null,
  };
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
