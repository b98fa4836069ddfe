import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { MapCamera } from './useMapCamera';

type Props = { camera: MapCamera; children: ReactNode };

/** Moves its `CameraLayer` children with the live camera, without redrawing them. */
export default function CameraView({ camera: { liveCamera }, children }: Props): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    'worklet';
    const { zoom, panX, panY } = liveCamera.get();
    return { transform: [{ translateX: panX }, { translateY: panY }, { scale: zoom }] };
  });

  return <Animated.View style={[styles.view, animatedStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  view: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    transformOrigin: 'left top',
    willChange: 'transform',
  },
});
