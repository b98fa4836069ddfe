import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { Projection } from '@/domain/camera/projection';
import type { Obstacle } from '@/domain/course/types';
import { clamp } from '@/domain/geometry/clamp';

import { getPathTransform, getPathUnitsPerPoint } from '../svgPathData';
import { buildSymbolPaths } from '../symbols/buildSymbolPaths';
import { PAINTS, type LineWeight } from '../symbols/paints';

const FADED_OPACITY = 0.28;

type Props = {
  obstacles: readonly Obstacle[];
  projection: Projection;
  symbolScale?: number;
  isFaded?: boolean;
};

export default function ObstacleLayer({
  obstacles,
  projection,
  symbolScale = 1,
  isFaded = false,
}: Props): ReactElement {
  const symbolPaths = buildSymbolPaths(obstacles);
  const opacity = isFaded ? FADED_OPACITY : 1;
  const lineWidths: Record<LineWeight, number> = {
    thin: clamp(projection.scale * 0.05, 0.5 * symbolScale, 2 * symbolScale),
    thick: Math.max(projection.scale * 0.11, 1.5 * symbolScale),
  };

  // `opacity` on a group would allocate a bitmap of the whole view on Android.
  return (
    <G
      transform={getPathTransform(projection)}
      fillOpacity={opacity}
      strokeOpacity={opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {symbolPaths.map(({ paintName, pathData }) => {
        const { fill = 'none', stroke = 'none', lineWeight = 'thin' } = PAINTS[paintName];
        const strokeWidth = lineWidths[lineWeight] * getPathUnitsPerPoint(projection);
        return (
          <Path
            key={paintName}
            d={pathData}
            fill={fill}
            stroke={stroke}
            strokeWidth={strokeWidth}
          />
        );
      })}
    </G>
  );
}
