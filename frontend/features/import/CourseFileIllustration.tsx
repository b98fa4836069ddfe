import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { COLORS, MAP_COLORS, RADII } from '@/constants/theme';

/** A page with a small course map. It fills the free height of its parent. */
export default function CourseFileIllustration(): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={96} height={104}>
        <G fill="none" strokeWidth={2} strokeLinejoin="round" transform="rotate(-5 48 52)">
          <Path d="M12 8H66L84 26V96H12ZM66 8V26H84" fill={COLORS.card} stroke={COLORS.text} />
          <Path
            d="M21 21H54M21 29H42"
            stroke={COLORS.borderStrong}
            strokeWidth={4}
            strokeLinecap="round"
          />
          <Rect
            x={19}
            y={40}
            width={58}
            height={48}
            rx={3}
            fill={MAP_COLORS.ring}
            stroke={MAP_COLORS.ringEdge}
          />
          <Path
            d="M24 77C36 80 46 75 58 75M58 53C46 53 40 62 25 54"
            stroke={MAP_COLORS.dogPath}
            strokeWidth={1.5}
          />
          <Path d="M58 75A11 11 0 0 0 58 53" stroke={MAP_COLORS.tunnel} strokeWidth={6} />
          <Path
            d="M33 72V84M36 51V63"
            stroke={MAP_COLORS.wing}
            strokeWidth={3}
            strokeLinecap="round"
          />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.selectedRow,
    borderRadius: RADII.control,
  },
});
