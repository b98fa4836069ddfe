import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { COLORS, MAX_FONT_SCALE, TYPOGRAPHY, type ColorName } from '@/constants/theme';

type Props = TextProps & {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
};

export default function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE.content}
      style={[styles[variant], { color: COLORS[color] }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  centered: { textAlign: 'center' },
});
