import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import { COLORS, MAX_FONT_SCALE, RADII, SPACING } from '@/constants/theme';

import { useEditorLayout } from '../useEditorLayout';
import FadingView from './FadingView';
import { useModeHint } from './useModeHint';

export default function ModeHint(): ReactElement | null {
  const { hasSidePanel } = useEditorLayout();
  const hint = useModeHint();
  if (!hint) return null;
  // On a phone the hint lies over the bottom ruler.
  const Container = hint.isFirstUse && !hasSidePanel ? FadingView : View;

  return (
    <Container key={hint.message} style={[styles.hint, hasSidePanel && styles.spacious]}>
      <AppText
        aria-live="polite"
        variant={hasSidePanel ? 'label' : 'small'}
        color="textInverse"
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE.toolbar}
      >
        {hint.message}
      </AppText>
    </Container>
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
