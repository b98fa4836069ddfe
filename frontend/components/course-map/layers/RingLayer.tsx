import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { MAP_COLORS } from '@/constants/theme';
import {
  DEFAULT_MEASURING_ORIGIN,
  getMeasuringAxes,
  type MeasuringOrigin,
} from '@/domain/build/measuringOrigin';
import { GRID_STEPS, listTicks } from '@/domain/camera/axisTicks';
import type { Projection } from '@/domain/camera/projection';
import type { Point, RingSize, Units } from '@/domain/course/types';

import {
  formatCircle,
  formatPolygon,
  formatPolyline,
  getPathTransform,
  getPathUnitsPerPoint,
} from '../svgPathData';

const RING_COLORS = {
  screen: {
    ground: MAP_COLORS.ring,
    minor: MAP_COLORS.minorGrid,
    major: MAP_COLORS.majorGrid,
    edge: MAP_COLORS.ringEdge,
  },
  print: {
    ground: MAP_COLORS.printGround,
    minor: MAP_COLORS.printMinorGrid,
    major: MAP_COLORS.printMajorGrid,
    edge: MAP_COLORS.outline,
  },
};

export type MapVariant = keyof typeof RING_COLORS;

type Props = RingSize & {
  units: Units;
  rulerOrigin?: MeasuringOrigin;
  projection: Projection;
  symbolScale?: number;
  variant?: MapVariant;
};

function formatLineAlongWidth(width: number, y: number): string {
  return formatPolyline([
    { x: 0, y },
    { x: width, y },
  ]);
}

function formatGrid(
  { width, length }: RingSize,
  zeroPoint: Point,
  step: number,
  units: Units,
): string {
  const columns = listTicks({ length: width, zero: zeroPoint.x }, step, units).map(
    ({ coordinate: x }) =>
      formatPolyline([
        { x, y: 0 },
        { x, y: length },
      ]),
  );
  const rows = listTicks({ length, zero: zeroPoint.y }, step, units).map(({ coordinate }) =>
    formatLineAlongWidth(width, coordinate),
  );
  return [...columns, ...rows].join('');
}

/** The ground, grid and edge of the ring, with a mark at the point from which the rulers count. */
export default function RingLayer({
  width,
  length,
  units,
  rulerOrigin = DEFAULT_MEASURING_ORIGIN,
  projection,
  symbolScale = 1,
  variant = 'screen',
}: Props): ReactElement {
  const ring = { width, length };
  const colors = RING_COLORS[variant];
  const lineWidth = getPathUnitsPerPoint(projection) * symbolScale;
  const markRadius = (4.5 * symbolScale) / projection.scale;
  const { zeroPoint } = getMeasuringAxes(ring, rulerOrigin);
  const outline = formatPolygon([
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: length },
    { x: 0, y: length },
  ]);

  return (
    <G testID="map-ring" transform={getPathTransform(projection)}>
      <Path d={outline} fill={colors.ground} />
      {(['minor', 'major'] as const).map((level) => (
        <Path
          key={level}
          d={formatGrid(ring, zeroPoint, GRID_STEPS[units][level], units)}
          fill="none"
          stroke={colors[level]}
          strokeWidth={lineWidth}
        />
      ))}
      <Path d={outline} fill="none" stroke={colors.edge} strokeWidth={lineWidth * 2} />
      {rulerOrigin === 'centerBaseline' && (
        <Path
          d={formatLineAlongWidth(width, zeroPoint.y)}
          fill="none"
          stroke={colors.edge}
          strokeWidth={lineWidth * 1.5}
        />
      )}
      <Path
        d={formatCircle(zeroPoint, markRadius)}
        fill={MAP_COLORS.neutralFill}
        stroke={MAP_COLORS.outline}
        strokeWidth={lineWidth * 1.25}
      />
      <Path d={formatCircle(zeroPoint, markRadius * 0.45)} fill={MAP_COLORS.outline} />
    </G>
  );
}
