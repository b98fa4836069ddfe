import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { COLORS } from '@/constants/theme';
import type { ScreenPoint } from '@/domain/camera/projection';

import { HANDLE_RADIUS, type HandleType } from '../selectionHandles';

/** Path data in points from the handle's centre. */
const HANDLE_GLYPHS: Record<HandleType, string> = {
  move: 'M-7 0H7M0 -7V7M-2 -5L0 -7L2 -5M-2 5L0 7L2 5M-5 -2L-7 0L-5 2M5 -2L7 0L5 2',
  rotate: 'M5.6 1A5.6 5.6 0 1 1 2 -4.7M0.4 -7.6L3.2 -4.6L0.2 -2',
  bend: 'M-6.5 4C-6.5 -6 6.5 -6 6.5 4',
  length: 'M-5 5L5 -5M0.5 -5H5V-0.5M-0.5 5H-5V0.5',
};

type Props = ScreenPoint & { type: HandleType };

export default function HandleSymbol({ type, screenX, screenY }: Props): ReactElement {
  return (
    <G testID={`${type}-handle`} transform={[1, 0, 0, 1, screenX, screenY]}>
      <Circle r={HANDLE_RADIUS} fill={COLORS.selection} stroke={COLORS.card} strokeWidth={2} />
      <Path
        d={HANDLE_GLYPHS[type]}
        fill="none"
        stroke={COLORS.textInverse}
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}
