import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { toQR } from 'toqr';

import { COLORS } from '@/constants/theme';

/** The blank margin that scanners require, in modules. */
const QUIET_ZONE = 4;

type Props = { content: string; label: string; size: number };

export default function QrCode({ content, label, size }: Props): ReactElement {
  const modules = toQR(content);
  const columnCount = Math.sqrt(modules.length);
  const sideLength = columnCount + 2 * QUIET_ZONE;
  const pathData = Array.from(modules, (isDark, index) => {
    const x = QUIET_ZONE + (index % columnCount);
    const y = QUIET_ZONE + Math.floor(index / columnCount);
    return isDark ? `M${x} ${y}h1v1h-1z` : '';
  }).join('');

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${sideLength} ${sideLength}`}>
        <Rect width={sideLength} height={sideLength} fill={COLORS.card} />
        <Path d={pathData} fill={COLORS.textStrong} />
      </Svg>
    </View>
  );
}
