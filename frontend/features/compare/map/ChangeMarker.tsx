import type { ReactElement } from 'react';
import { Circle, G, Line } from 'react-native-svg';

import { COLORS } from '@/constants/theme';
import { projectPoint, type Projection } from '@/domain/camera/projection';
import { getLatestObstacle, type ObstaclePairing } from '@/domain/compare/obstaclePairing';
import { clamp } from '@/domain/geometry/clamp';

import ChangeBadge from '../ChangeBadge';
import { getSymbolColor, type ChangeSymbol } from '../changeStyles';

/** Metres: enough to enclose a jump. */
export const MARKER_RADIUS = 1.6;
const DIMMED_OPACITY = 0.3;

type Props = {
  pairing: ObstaclePairing;
  symbol: ChangeSymbol;
  projection: Projection;
  isSelected: boolean;
  isDimmed: boolean;
};

/** Circles an obstacle's latest position and joins it to the old one. */
export default function ChangeMarker({
  pairing,
  symbol,
  projection,
  isSelected,
  isDimmed,
}: Props): ReactElement {
  const color = COLORS[getSymbolColor(symbol)];
  const opacity = isDimmed ? DIMMED_OPACITY : 1;
  const center = projectPoint(projection, getLatestObstacle(pairing));
  const start = pairing.source && pairing.target && projectPoint(projection, pairing.source);
  const radius = MARKER_RADIUS * projection.scale;
  const badgeRadius = clamp(radius * 0.5, 6, 11);

  if (symbol === 'done' && !isSelected)
    return <ChangeBadge symbol={symbol} radius={badgeRadius} {...center} />;

  return (
    <G testID={`${symbol}-marker`} fillOpacity={opacity} strokeOpacity={opacity}>
      <Circle
        cx={center.screenX}
        cy={center.screenY}
        r={radius}
        fill={isSelected ? COLORS.primary : color}
        fillOpacity={isSelected ? 0.35 : 0.1 * opacity}
        stroke={color}
        strokeWidth={isSelected ? 3 : 1.75}
      />
      {start && (
        <>
          <Line
            x1={start.screenX}
            y1={start.screenY}
            x2={center.screenX}
            y2={center.screenY}
            stroke={color}
            strokeWidth={isSelected ? 3 : 2}
            strokeDasharray={[4, 3]}
          />
          <Circle cx={start.screenX} cy={start.screenY} r={2.5} fill={color} />
        </>
      )}
      <ChangeBadge
        symbol={symbol}
        radius={badgeRadius}
        screenX={center.screenX + radius * 0.8}
        screenY={center.screenY - radius * 0.8}
      />
    </G>
  );
}
