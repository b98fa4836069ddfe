import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY } from '@/constants/theme';

type Props = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  hoverStyle?: StyleProp<ViewStyle>;
  /** Pass false where a disabled control shows progress or a reason that must stay legible. */
  dimsWhenDisabled?: boolean;
};

/** A `Pressable` with the app's hover, pressed and disabled feedback. Its default role is button. */
export default function PressableSurface({
  style,
  hoverStyle,
  dimsWhenDisabled = true,
  disabled,
  ...pressableProps
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ hovered, pressed }) => [
        style,
        hovered && (hoverStyle ?? styles.hovered),
        pressed && styles.pressed,
        disabled && dimsWhenDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(0.97)' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: DISABLED_OPACITY },
});
