import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const VISIBLE_DURATION_MS = 6000;

type Props = { children: ReactNode; style: StyleProp<ViewStyle> };

/** Fades out `VISIBLE_DURATION_MS` after it mounts. */
export default function FadingView({ children, style }: Props): ReactElement {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    // By default, the reduced-motion setting would skip the delay as well as the fade.
    opacity.set(withDelay(VISIBLE_DURATION_MS, withTiming(0), ReduceMotion.Never));
  }, [opacity]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
