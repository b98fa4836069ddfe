import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ILLUSTRATION_COLORS, RADII } from '@/constants/theme';

import Collie from './Collie';

type Props = { size: number; isHeadTilted?: boolean };

export default function ColliePortrait({ size, isHeadTilted }: Props): ReactElement {
  return (
    <View aria-hidden style={styles.circle}>
      <Svg width={size} height={size} viewBox="-115 -118 230 230">
        <Path d="M-115 40Q-60 5 10 35T115 22V112H-115Z" fill={ILLUSTRATION_COLORS.farMeadow} />
        <Path d="M-115 72Q0 42 115 70V112H-115Z" fill={ILLUSTRATION_COLORS.nearMeadow} />
        <Collie isHeadTilted={isHeadTilted} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    overflow: 'hidden',
    backgroundColor: ILLUSTRATION_COLORS.sky,
    borderRadius: RADII.pill,
  },
});
