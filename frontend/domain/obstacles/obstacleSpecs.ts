import type { ObstacleKind } from '@/domain/course/types';

/** How a dog takes an obstacle. `none` is a ground marking, which takes no number. */
export type Traversal = 'eitherWay' | 'oneWay' | 'around' | 'anySide' | 'none';

type ObstacleSpec = {
  /** Metres, perpendicular to the direction of travel. */
  across: number;
  /** Metres, in the direction of travel. For tunnels and weaves, the default `length`. */
  along: number;
  traversal: Traversal;
  isHeavy: boolean;
  /** The smallest rotation in degrees that gives the same unbent obstacle; 0 for a round one. */
  symmetry: 0 | 90 | 180 | 360;
};

export const OBSTACLE_SPECS: Record<ObstacleKind, ObstacleSpec> = {
  jump: { across: 2.3, along: 0.4, traversal: 'eitherWay', isHeavy: false, symmetry: 180 },
  oxer: { across: 2.4, along: 0.5, traversal: 'oneWay', isHeavy: false, symmetry: 360 },
  longJump: { across: 1.35, along: 1.35, traversal: 'oneWay', isHeavy: false, symmetry: 360 },
  wall: { across: 2.1, along: 0.4, traversal: 'eitherWay', isHeavy: false, symmetry: 180 },
  tyre: { across: 1.5, along: 1, traversal: 'eitherWay', isHeavy: false, symmetry: 180 },
  tunnel: { across: 0.6, along: 5, traversal: 'eitherWay', isHeavy: true, symmetry: 180 },
  collapsedTunnel: { across: 0.6, along: 3.4, traversal: 'oneWay', isHeavy: true, symmetry: 360 },
  aFrame: { across: 0.9, along: 4.2, traversal: 'eitherWay', isHeavy: true, symmetry: 180 },
  dogWalk: { across: 0.3, along: 10.66, traversal: 'eitherWay', isHeavy: true, symmetry: 180 },
  seesaw: { across: 0.3, along: 3.7, traversal: 'oneWay', isHeavy: true, symmetry: 360 },
  weaves: { across: 0.4, along: 6.6, traversal: 'eitherWay', isHeavy: true, symmetry: 180 },
  table: { across: 1, along: 1, traversal: 'anySide', isHeavy: false, symmetry: 90 },
  start: { across: 2, along: 0, traversal: 'none', isHeavy: false, symmetry: 180 },
  finish: { across: 2, along: 0, traversal: 'none', isHeavy: false, symmetry: 180 },
  hoop: { across: 0.9, along: 0.4, traversal: 'eitherWay', isHeavy: false, symmetry: 180 },
  barrel: { across: 0.6, along: 0.6, traversal: 'around', isHeavy: false, symmetry: 0 },
  hooperTunnel: { across: 0.8, along: 1, traversal: 'eitherWay', isHeavy: false, symmetry: 180 },
  gate: { across: 0.1, along: 1.2, traversal: 'around', isHeavy: false, symmetry: 180 },
  handlerArea: { across: 2, along: 2, traversal: 'none', isHeavy: false, symmetry: 90 },
};

export const OBSTACLE_KINDS = Object.keys(OBSTACLE_SPECS) as ObstacleKind[];

export function isNumberable(kind: ObstacleKind): boolean {
  return OBSTACLE_SPECS[kind].traversal !== 'none';
}

export function hasAdjustableLength(kind: ObstacleKind): boolean {
  return kind === 'tunnel' || kind === 'weaves';
}
