import type { EntryPosition, Obstacle, ObstacleKind, Point } from '@/domain/course/types';
import { getCenterLinePose } from '@/domain/obstacles/centerLine';
import { getWingTips } from '@/domain/obstacles/footprint';
import { OBSTACLE_SPECS } from '@/domain/obstacles/obstacleSpecs';

/** Each kind of end, with its two names for a known direction of travel. */
const DIRECTED_END_NAMES = {
  wing: ['leftWing', 'rightWing'],
  side: ['leftSide', 'rightSide'],
  mouth: ['entry', 'exit'],
  end: ['entry', 'exit'],
} as const;

type EndKind = keyof typeof DIRECTED_END_NAMES;

type ObstacleEnd = { name: EndKind | (typeof DIRECTED_END_NAMES)[EndKind][number]; point: Point };

const END_KINDS: Record<ObstacleKind, EndKind | null> = {
  jump: 'wing',
  oxer: 'wing',
  longJump: 'end',
  wall: 'side',
  tyre: 'side',
  tunnel: 'mouth',
  collapsedTunnel: 'mouth',
  aFrame: 'end',
  dogWalk: 'end',
  seesaw: 'end',
  weaves: 'end',
  table: 'side',
  start: 'side',
  finish: 'side',
  hoop: 'side',
  barrel: null,
  hooperTunnel: 'mouth',
  gate: 'end',
  handlerArea: 'side',
};

/**
 * Returns the two points that fix the obstacle on the ground, or none for a round one. They are
 * named from the dog's view when it enters at `position`; 'center' gives undirected names.
 */
export function getObstacleEnds(
  obstacle: Obstacle,
  position: EntryPosition = 'center',
): ObstacleEnd[] {
  const endKind = END_KINDS[obstacle.kind];
  if (endKind === null) return [];

  const points =
    endKind === 'wing' || endKind === 'side'
      ? [...getWingTips(obstacle)]
      : [getCenterLinePose(obstacle, 0), getCenterLinePose(obstacle, 1)];
  const { traversal } = OBSTACLE_SPECS[obstacle.kind];
  const hasChosenEnd = traversal === 'eitherWay' && position !== 'center';
  if (hasChosenEnd && position === 'exit') points.reverse();

  const isDirected = hasChosenEnd || traversal === 'oneWay';
  return points.map((point, index) => ({
    name: isDirected ? DIRECTED_END_NAMES[endKind][index] : endKind,
    point,
  }));
}
