import { COURSE_LIMITS } from '@/domain/course/limits';
import type { Obstacle, ObstacleKind, RingSize } from '@/domain/course/types';
import { roundRotation } from '@/domain/geometry/angle';
import { clampPointToRing } from '@/domain/geometry/clampPointToRing';
import { getDistance } from '@/domain/geometry/vector';
import { createObstacle } from '@/domain/obstacles/createObstacle';

import { createExcerpt } from '../createExcerpt';
import { ImportRefusedError } from '../ImportRefusedError';
import { parseWithSchema } from '../parseWithSchema';
import type { CourseWarning } from '../types';
import type { RingFrame } from './createRingFrame';
import { fitTunnel, isCloseFit } from './fitTunnel';
import { RIGID_OBSTACLE_SCHEMA, TUNNEL_SCHEMA, type SourceSettings } from './sourceSchemas';

type ObstacleModel = { kind: ObstacleKind; tunnelLength?: number };

const MODELS_BY_CODE = new Map<string, ObstacleModel>([
  ['jb', { kind: 'jump' }],
  ['djb', { kind: 'oxer' }],
  ['lj4', { kind: 'longJump' }],
  ['wb', { kind: 'wall' }],
  ['tib', { kind: 'tyre' }],
  ['af', { kind: 'aFrame' }],
  ['dw', { kind: 'dogWalk' }],
  ['ss', { kind: 'seesaw' }],
  ['w12', { kind: 'weaves' }],
  ['t3s', { kind: 'tunnel', tunnelLength: 3 }],
  ['t4s', { kind: 'tunnel', tunnelLength: 4 }],
  ['t5s', { kind: 'tunnel', tunnelLength: 5 }],
  ['t6s', { kind: 'tunnel', tunnelLength: 6 }],
]);

/** A smaller shift does not show in coordinates, which are given to 0.1 m. */
const MIN_REPORTED_SHIFT_METRES = 0.05;

type SourceObstacle = ObstacleModel & { input: unknown; inputPath: string };
type ConvertedObstacle = { obstacle: Obstacle; isShapeChanged: boolean };
type ConvertedObstacles = { obstaclesBySourceId: Map<string, Obstacle>; warnings: CourseWarning[] };

function convertObstacle(source: SourceObstacle, frame: RingFrame, id: string): ConvertedObstacle {
  const { kind, tunnelLength, input, inputPath } = source;
  if (tunnelLength === undefined) {
    const { angle, ...sourcePoint } = parseWithSchema(RIGID_OBSTACLE_SCHEMA, input, inputPath);
    const obstacle = createObstacle(id, kind, frame.convertPoint(sourcePoint));
    return {
      obstacle: { ...obstacle, rotation: frame.convertAngle(angle) },
      isShapeChanged: false,
    };
  }

  const { cps } = parseWithSchema(TUNNEL_SCHEMA, input, inputPath);
  const points = cps.map(([x, y]) => frame.convertPoint({ x, y }));
  const obstacle = { id, kind, ...fitTunnel(points, tunnelLength) };
  return { obstacle, isShapeChanged: !isCloseFit(obstacle, points) };
}

function normalizeObstacle(obstacle: Obstacle, ringSize: RingSize): Obstacle {
  return {
    ...obstacle,
    ...clampPointToRing(obstacle, ringSize),
    rotation: roundRotation(obstacle.rotation),
  };
}

export function convertObstacles(
  sourceObstacles: SourceSettings['obstacles'],
  frame: RingFrame,
  createId: () => string,
): ConvertedObstacles {
  const obstaclesBySourceId = new Map<string, Obstacle>();
  const warnings: CourseWarning[] = [];

  for (const [code, inputsById] of Object.entries(sourceObstacles)) {
    const model = MODELS_BY_CODE.get(code);
    if (!model) {
      const count = Object.keys(inputsById).length;
      if (count > 0)
        warnings.push({ code: 'unknownObstacles', obstacleCode: createExcerpt(code), count });
      continue;
    }

    for (const [sourceId, input] of Object.entries(inputsById)) {
      const inputPath = `settings.obstacles.${code}.${sourceId}`;
      if (obstaclesBySourceId.has(sourceId)) {
        throw new ImportRefusedError({ code: 'invalidField', field: createExcerpt(inputPath) });
      }
      const converted = convertObstacle({ ...model, input, inputPath }, frame, createId());
      const obstacle = normalizeObstacle(converted.obstacle, frame.ringSize);
      obstaclesBySourceId.set(sourceId, obstacle);

      const subject = { kind: obstacle.kind, position: { x: obstacle.x, y: obstacle.y } };
      if (converted.isShapeChanged) warnings.push({ code: 'tunnelFitted', ...subject });
      if (getDistance(obstacle, converted.obstacle) >= MIN_REPORTED_SHIFT_METRES) {
        warnings.push({ code: 'obstacleClamped', ...subject });
      }
    }
  }

  if (obstaclesBySourceId.size > COURSE_LIMITS.obstacleCount) {
    throw new ImportRefusedError({ code: 'tooManyObstacles', limit: COURSE_LIMITS.obstacleCount });
  }
  return { obstaclesBySourceId, warnings };
}
