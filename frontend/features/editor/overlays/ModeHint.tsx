import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import { COLORS, MAX_FONT_SCALE, RADII, SPACING } from '@/constants/theme';

import { useEditorLayout } from '../useEditorLayout';
import { useModeHint } from './useModeHint';

export default function ModeHint(): ReactElement | null {
  const { hasSidePanel } = useEditorLayout();
  const hint = useModeHint();
  if (!hint) return null;

  return (
    <View style={[styles.hint, hasSidePanel && styles.spacious]}>
      <AppText
        aria-live="polite"
        variant={hasSidePanel ? 'label' : 'small'}
        color="textInverse"
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE.toolbar}
      >
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
    backgroundColor: COLORS.text,
    borderRadius: RADII.control,
    pointerEvents: 'none',
  },
  spacious: { marginBottom: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: 7 },
});
