import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { COLORS } from '@/constants/theme';
import type { ScreenPoint } from '@/domain/camera/projection';

import { CHANGE_STYLES, getSymbolColor, type ChangeSymbol } from './changeStyles';

const GLYPH_RADIUS = 10;

type Props = ScreenPoint & { symbol: ChangeSymbol; radius: number };

/** A round badge for use inside an Svg. */
export default function ChangeBadge({ symbol, screenX, screenY, radius }: Props): ReactElement {
  const scale = radius / GLYPH_RADIUS;
  return (
    <G transform={[scale, 0, 0, scale, screenX, screenY]}>
      <Circle r={GLYPH_RADIUS} fill={COLORS[getSymbolColor(symbol)]} />
      <Path
        d={CHANGE_STYLES[symbol].pathData}
        fill="none"
        stroke={COLORS.textInverse}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}
