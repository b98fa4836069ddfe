import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { COLORS } from '@/constants/theme';

import type { Camera } from './cameraMath';
import { getRulerCorner, type RulerFrame, type RulerSide } from './rulerPlacement';

const OPACITY = 0.9;

type Props = { side: RulerSide; frame: RulerFrame; liveCamera: SharedValue<Camera> };

/** The background of a ruler, shown while the ruler is pinned over the map. */
export default function LiveRulerBand({ side, frame, liveCamera }: Props): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    'worklet';
    return { opacity: getRulerCorner(liveCamera.get(), frame).isPinned[side] ? OPACITY : 0 };
  });
  const { left, bottom } = frame.contentRect;
  const area = side === 'left' ? { width: left, height: bottom } : { top: bottom };

  return <Animated.View style={[styles.band, area, animatedStyle]} />;
}

const styles = StyleSheet.create({
  band: { ...StyleSheet.absoluteFill, backgroundColor: COLORS.background },
});
