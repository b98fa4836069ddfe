import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import type { Obstacle, ObstacleKind } from '@/domain/course/types';
import { createObstacle } from '@/domain/obstacles/createObstacle';
import { getObstacleBounds } from '@/domain/obstacles/footprint';
import { getWeaveLength } from '@/domain/obstacles/weaves';

import ObstacleLayer from './layers/ObstacleLayer';
import MapSvg from './MapSvg';

/** Poses and shapes that read best in a small square. */
const ICON_OVERRIDES: Partial<Record<ObstacleKind, Partial<Obstacle>>> = {
  tunnel: { rotation: 0, length: 3.4, curve: -140 },
  collapsedTunnel: { rotation: 35 },
  aFrame: { rotation: 35 },
  dogWalk: { rotation: 35 },
  seesaw: { rotation: 35 },
  weaves: { rotation: 35, length: getWeaveLength(5) },
  hooperTunnel: { rotation: 0 },
  gate: { rotation: 0 },
};

/** Drawn to scale, a dog walk would be a hairline. */
const DOG_WALK_WIDTH_FACTOR = 3.5;

/** Metres around the footprint, for the parts of a symbol that extend past it. */
const ICON_PADDING = 0.4;

type Props = { kind: ObstacleKind; size: number };

/** The map symbol of `kind`, filling a square of `size` points. */
export default function ObstacleIcon({ kind, size }: Props): ReactElement {
  const obstacle = {
    ...createObstacle(kind, kind, { x: 0, y: 0 }),
    rotation: 90,
    ...ICON_OVERRIDES[kind],
  };
  const { minX, minY, maxX, maxY } = getObstacleBounds(obstacle);
  const scale = size / (Math.max(maxX - minX, maxY - minY) + ICON_PADDING);
  const transform = [
    { translateX: (size - (minX + maxX) * scale) / 2 },
    { translateY: (size + (minY + maxY) * scale) / 2 },
    { rotate: `${-obstacle.rotation}deg` },
    { scaleY: kind === 'dogWalk' ? DOG_WALK_WIDTH_FACTOR : 1 },
  ];

  return (
    <MapSvg width={size} height={size}>
      <G transform={transform}>
        <ObstacleLayer
          obstacles={[{ ...obstacle, rotation: 0 }]}
          projection={{ scale, origin: { screenX: 0, screenY: 0 }, isRotated: false }}
          symbolScale={kind === 'dogWalk' ? 0.5 : 1.3}
        />
      </G>
    </MapSvg>
  );
}
