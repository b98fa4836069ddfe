import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';

import { COLORS, FONTS } from '@/constants/theme';
import type { ScreenPoint } from '@/domain/camera/projection';

/** Centres digits vertically. `alignmentBaseline` differs between iOS, Android and browsers. */
const BASELINE_OFFSET_RATIO = 0.35;

type Props = ScreenPoint & {
  text: string;
  fontSize: number;
  color?: string;
  weight?: keyof typeof FONTS;
  anchor?: 'middle' | 'end';
  testID?: string;
};

export default function MapText({
  screenX,
  screenY,
  text,
  fontSize,
  color = COLORS.textStrong,
  weight = 'bold',
  anchor = 'middle',
  testID,
}: Props): ReactElement {
  return (
    <Text
      testID={testID}
      x={screenX}
      y={screenY + fontSize * BASELINE_OFFSET_RATIO}
      fill={color}
      fontFamily={FONTS[weight]}
      fontSize={fontSize}
      textAnchor={anchor}
    >
      {text}
    </Text>
  );
}
