import type { Obstacle, ObstacleKind } from '@/domain/course/types';
import { movePoint } from '@/domain/geometry/vector';
import { getCenterLinePose, getObstacleLength } from '@/domain/obstacles/centerLine';
import { getFootprint, getStripOutline } from '@/domain/obstacles/footprint';
import { OBSTACLE_SPECS } from '@/domain/obstacles/obstacleSpecs';
import { getWeavePoles } from '@/domain/obstacles/weaves';

import {
  createArrowhead,
  createCircle,
  createCrossLine,
  createLine,
  createOppositePair,
  createPolygon,
  createRectangle,
  type SymbolShape,
} from './symbolShapes';

const TUNNEL_RIB_SPACING = 0.35;

function createPlank(kind: ObstacleKind, contactZoneLength: number): SymbolShape[] {
  const { along, across } = OBSTACLE_SPECS[kind];
  // The outline is centred on the edge and would hide much of a 0.3 m plank.
  const width = across + 0.08;
  const zoneCenter = (along - contactZoneLength) / 2;
  return [
    createRectangle('plank', [0, 0], [along, width]),
    ...createOppositePair(
      createRectangle('contactZone', [zoneCenter, 0], [contactZoneLength, width]),
    ),
  ];
}

function createTunnel(tunnel: Obstacle): SymbolShape[] {
  const { across } = OBSTACLE_SPECS[tunnel.kind];
  const sectionCount = Math.round(getObstacleLength(tunnel) / TUNNEL_RIB_SPACING);
  const ribs = Array.from({ length: sectionCount + 1 }, (_, index): SymbolShape => {
    const isMouth = index === 0 || index === sectionCount;
    const pose = getCenterLinePose(tunnel, index / sectionCount);
    const points = getStripOutline([pose], isMouth ? across : across - 0.14);
    return { paint: isMouth ? 'bar' : 'tunnelRib', type: 'polyline', points };
  });
  return [{ paint: 'tunnel', type: 'polygon', points: getFootprint(tunnel) }, ...ribs];
}

function createWeaves(weaves: Obstacle): SymbolShape[] {
  const halfLength = getObstacleLength(weaves) / 2;
  const poles = getWeavePoles(weaves).map(({ x }, index) =>
    createCircle(index % 2 === 0 ? 'wing' : 'neutral', [x, 0], 0.17),
  );
  return [createLine('bar', [-halfLength, 0], [halfLength, 0]), ...poles];
}

function createHoopArc(): SymbolShape {
  const points = Array.from({ length: 11 }, (_, index) => {
    const { x, y } = movePoint({ x: 0, y: 0 }, index * 18 - 90, 0.45);
    return { x: x * 0.75, y };
  });
  return { paint: 'hoopArc', type: 'polyline', points };
}

function createDashedSquare(): SymbolShape[] {
  const dashes = [
    [-1, -0.7],
    [-0.22, 0.22],
    [0.7, 1],
  ];
  return dashes.flatMap(([start, end]) => [
    ...createOppositePair(createLine('areaLine', [start, 1], [end, 1])),
    ...createOppositePair(createLine('areaLine', [1, start], [1, end])),
  ]);
}

/** A function receives the obstacle at (0, 0) with a rotation of 0. */
const SYMBOLS: Record<ObstacleKind, SymbolShape[] | ((obstacle: Obstacle) => SymbolShape[])> = {
  jump: [
    createCrossLine('bar', 0, 1.3),
    ...createOppositePair(createPolygon('wing', [0, 0.55], [0.28, 1.15], [-0.28, 1.15])),
  ],
  oxer: [
    ...createOppositePair(createCrossLine('bar', 0.19, 1.5)),
    ...createOppositePair(createRectangle('wing', [0, 0.98], [0.5, 0.44])),
    createArrowhead(0.42, 0.4, 0.5),
  ],
  longJump: [
    ...[-0.525, -0.175, 0.175, 0.525].map((along) =>
      createRectangle('neutral', [along, 0], [0.24, 1 + along * 0.2]),
    ),
    ...createOppositePair(createCircle('wing', [0.675, 0.675], 0.13)),
    ...createOppositePair(createCircle('wing', [0.675, -0.675], 0.13)),
    createArrowhead(0.04, 0.6, 0.5),
  ],
  wall: [
    createRectangle('panel', [0, 0], [0.28, 1.3]),
    ...createOppositePair(createRectangle('wing', [0, 0.83], [0.44, 0.44])),
  ],
  tyre: [
    createCrossLine('bar', 0, 1.5),
    ...createOppositePair(createLine('bar', [-0.5, 0.75], [0.5, 0.75])),
    createCircle('wing', [0, 0], 0.46),
    createCircle('neutral', [0, 0], 0.24),
  ],
  tunnel: createTunnel,
  collapsedTunnel: [
    createPolygon('cloth', [-0.8, -0.26], [1.7, -0.45], [1.7, 0.45], [-0.8, 0.26]),
    createRectangle('tunnel', [-1.25, 0], [0.9, 0.6]),
    createCrossLine('bar', -1.7, 0.6),
    createArrowhead(0.5, 0.55, 0.4),
  ],
  aFrame: [...createPlank('aFrame', 0.82), createCrossLine('detail', 0, 0.98)],
  dogWalk: [
    ...createPlank('dogWalk', 0.85),
    ...createOppositePair(createCrossLine('detail', 1.85, 0.8)),
  ],
  seesaw: [
    ...createPlank('seesaw', 0.9),
    createCrossLine('bar', 0, 0.85),
    createArrowhead(-0.7, 0.5, 0.6),
  ],
  weaves: createWeaves,
  table: [
    createRectangle('plank', [0, 0], [1, 1]),
    createRectangle('contactZone', [0, 0], [0.55, 0.55]),
  ],
  start: [
    createRectangle('startLine', [0, 0], [0.2, 2]),
    ...createOppositePair(createCircle('neutral', [0, 1], 0.17)),
  ],
  finish: [
    createRectangle('neutral', [0, 0], [0.36, 2]),
    ...[-0.875, -0.375, 0.125, 0.625].flatMap((across) =>
      createOppositePair(createRectangle('solid', [0.09, across], [0.18, 0.25])),
    ),
  ],
  hoop: [...createOppositePair(createLine('bar', [-0.2, 0.45], [0.2, 0.45])), createHoopArc()],
  barrel: [createCircle('plank', [0, 0], 0.34), createCircle('neutral', [0, 0], 0.12)],
  hooperTunnel: createTunnel,
  gate: [
    createRectangle('panel', [0, 0], [1.2, 0.24]),
    ...[-0.5, -0.23, 0.04, 0.31].map((along) =>
      createLine('detail', [along, -0.12], [along + 0.19, 0.12]),
    ),
    ...createOppositePair(createCrossLine('bar', 0.6, 0.4)),
  ],
  handlerArea: [...createDashedSquare(), createCircle('areaMark', [0, 0], 0.22)],
};

export function getSymbolShapes(obstacle: Obstacle): SymbolShape[] {
  const symbol = SYMBOLS[obstacle.kind];
  return Array.isArray(symbol) ? symbol : symbol({ ...obstacle, x: 0, y: 0, rotation: 0 });
}
