import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { COLORS, FONTS } from '@/constants/theme';

const LINE_HEIGHT_RATIO = 1.36;
const FONT_SIZES = { title: 27, longTitle: 20, value: 16, body: 14, caption: 11 };

type Props = { variant: keyof typeof FONT_SIZES; scale: number; children: string };

export default function PrintoutText({ variant, scale, children }: Props): ReactElement {
  const fontSize = FONT_SIZES[variant] * scale;
  return (
    // The printout is an image for other people, so this device's text size must not change it.
    <Text
      allowFontScaling={false}
      style={[styles.text, styles[variant], { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, color: COLORS.textStrong },
  title: { fontFamily: FONTS.bold },
  longTitle: { fontFamily: FONTS.bold },
  value: { fontFamily: FONTS.bold },
  body: { fontFamily: FONTS.regular },
  caption: { fontFamily: FONTS.regular, color: COLORS.text },
});
