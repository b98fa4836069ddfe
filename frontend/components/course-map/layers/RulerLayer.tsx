import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import { useFormatters } from '@/components/useFormatters';
import { COLORS } from '@/constants/theme';
import {
  DEFAULT_MEASURING_ORIGIN,
  getMeasuringAxes,
  type MeasuringOrigin,
} from '@/domain/build/measuringOrigin';
import { listRulerTicks } from '@/domain/camera/axisTicks';
import {
  projectPoint,
  projectRing,
  type Projection,
  type ViewSize,
} from '@/domain/camera/projection';
import type { RingSize, Units } from '@/domain/course/types';

import { getMapMargins } from '../mapLayout';
import MapText from './MapText';

const FONT_SIZE = 11;
const MIN_TICK_SPACING = 36;

type Props = RingSize & {
  units: Units;
  rulerOrigin?: MeasuringOrigin;
  projection: Projection;
  viewSize: ViewSize;
  symbolScale?: number;
};

/** Rulers along the ring's left and bottom edges, pinned to the view once an edge leaves it. */
export default function RulerLayer({
  width,
  length,
  units,
  rulerOrigin = DEFAULT_MEASURING_ORIGIN,
  projection,
  viewSize,
  symbolScale = 1,
}: Props): ReactElement {
  const { formatNumber } = useFormatters();
  const margins = getMapMargins(symbolScale);
  const ringRect = projectRing(projection, { width, length });
  const leftEdge = Math.max(ringRect.left, margins.left);
  const bottomEdge = Math.min(ringRect.bottom, viewSize.height - margins.bottom);

  const { zeroPoint } = getMeasuringAxes({ width, length }, rulerOrigin);
  const minSpacing = (MIN_TICK_SPACING * symbolScale) / projection.scale;
  const xTicks = listRulerTicks({ length: width, zero: zeroPoint.x }, minSpacing, units).map(
    ({ coordinate, value }) => ({
      coordinate,
      value,
      ...projectPoint(projection, { x: coordinate, y: 0 }),
    }),
  );
  const yTicks = listRulerTicks({ length, zero: zeroPoint.y }, minSpacing, units).map(
    ({ coordinate, value }) => ({
      coordinate,
      value,
      ...projectPoint(projection, { x: 0, y: coordinate }),
    }),
  );
  const [bottomTicks, leftTicks] = projection.isRotated ? [yTicks, xTicks] : [xTicks, yTicks];

  const bandProps = { fill: COLORS.background, fillOpacity: 0.9 };
  const textProps = {
    fontSize: FONT_SIZE * symbolScale,
    color: COLORS.text,
    weight: 'regular' as const,
  };
  const formatTick = (value: number): string =>
    value === 0 ? `0 ${units}` : formatNumber(value, 1);

  return (
    <G>
      {leftEdge > ringRect.left + 1 && <Rect width={leftEdge} height={bottomEdge} {...bandProps} />}
      {bottomEdge < ringRect.bottom - 1 && (
        <Rect y={bottomEdge} width={viewSize.width} height={margins.bottom} {...bandProps} />
      )}
      {leftTicks
        .filter(({ screenY }) => screenY >= margins.top / 2 && screenY <= bottomEdge + 1)
        .map(({ coordinate, value, screenY }) => (
          <MapText
            key={coordinate}
            screenX={leftEdge - (value === 0 ? 8 : 6) * symbolScale}
            screenY={screenY}
            text={formatTick(value)}
            anchor="end"
            {...textProps}
          />
        ))}
      {bottomTicks
        .filter(
          ({ screenX }) => screenX >= leftEdge - 1 && screenX <= viewSize.width - margins.right / 2,
        )
        .map(({ coordinate, value, screenX }) => (
          <MapText
            key={coordinate}
            screenX={screenX}
            screenY={bottomEdge + 12 * symbolScale}
            text={formatTick(value)}
            {...textProps}
          />
        ))}
    </G>
  );
}
