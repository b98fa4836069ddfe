import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 220;

type Props = { distance: number; children: ReactNode; style: StyleProp<ViewStyle> };

/** Slides up by `distance` on mount. Reanimated skips this under the reduced-motion setting. */
export default function RisingView({ distance, children, style }: Props): ReactElement {
  const offsetY = useSharedValue(distance);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(0, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [offsetY]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
