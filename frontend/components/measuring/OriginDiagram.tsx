import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { COLORS, MAP_COLORS } from '@/constants/theme';
import { getMeasuringAxes, type MeasuringOrigin } from '@/domain/build/measuringOrigin';

const WIDTH = 42;
const HEIGHT = 26;
const MARGIN = 6;

type Props = { origin: MeasuringOrigin };

/** A small ring with the tapes laid out from `origin`. */
export default function OriginDiagram({ origin }: Props): ReactElement {
  const { zeroPoint, xSign, ySign } = getMeasuringAxes({ width: WIDTH, length: HEIGHT }, origin);
  const zeroX = MARGIN + zeroPoint.x;
  const zeroY = MARGIN + HEIGHT - zeroPoint.y;
  const xAxis = `M${zeroX} ${zeroY}h${xSign * WIDTH}`;
  const yAxis = origin === 'centerBaseline' ? '' : `M${zeroX} ${zeroY}v${-ySign * HEIGHT}`;

  return (
    <Svg aria-hidden width={WIDTH + 2 * MARGIN} height={HEIGHT + 2 * MARGIN}>
      <Rect
        x={MARGIN}
        y={MARGIN}
        width={WIDTH}
        height={HEIGHT}
        fill={MAP_COLORS.ring}
        stroke={MAP_COLORS.ringEdge}
      />
      <Path d={xAxis + yAxis} stroke={MAP_COLORS.outline} strokeWidth={2} strokeLinecap="round" />
      <Circle
        cx={zeroX}
        cy={zeroY}
        r={4.5}
        fill={COLORS.primary}
        stroke={MAP_COLORS.outline}
        strokeWidth={2}
      />
    </Svg>
  );
}
