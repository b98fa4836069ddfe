import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { COLORS, FONTS } from '@/constants/theme';

import { RULER_METRICS } from '../mapLayout';
import type { RulerTick } from '../useRulerTicks';
import type { Camera } from './cameraMath';
import { locateTick, type RulerFrame, type RulerSide } from './rulerPlacement';

const WIDTH = 44;
const HEIGHT = 16;
/** Outside the view, which clips its content. */
const HIDDEN_POSITION = { screenX: -WIDTH, screenY: 0 };

type Props = Omit<RulerTick, 'key'> & {
  side: RulerSide;
  frame: RulerFrame;
  liveCamera: SharedValue<Camera>;
};

export default function LiveRulerLabel({
  screenX,
  screenY,
  text,
  gap,
  side,
  frame,
  liveCamera,
}: Props): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    'worklet';
    const position =
      locateTick({ screenX, screenY }, side, liveCamera.get(), frame) ?? HIDDEN_POSITION;
    return { transform: [{ translateX: position.screenX }, { translateY: position.screenY }] };
  });
  const offset =
    side === 'left'
      ? { left: -WIDTH - gap, top: -HEIGHT / 2 }
      : { left: -WIDTH / 2, top: gap - HEIGHT / 2 };

  return (
    <Animated.View style={[styles.label, offset, animatedStyle]}>
      <Text allowFontScaling={false} style={[styles.text, styles[side]]}>
        {text}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: WIDTH, height: HEIGHT, willChange: 'transform' },
  text: {
    color: COLORS.text,
    fontFamily: FONTS.regular,
    fontSize: RULER_METRICS.fontSize,
    lineHeight: HEIGHT,
  },
  left: { textAlign: 'right' },
  bottom: { textAlign: 'center' },
});
