import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '@/components/AppText';
import { useMeasuring } from '@/components/measuring/useMeasuring';
import PressableSurface from '@/components/PressableSurface';
import { MAX_FONT_SCALE, RADII, SIZES, SPACING } from '@/constants/theme';

import { useCoordinateColumnWidth } from './useCoordinateColumnWidth';

/** Names the origin and the coordinate columns of the rows below. Pressing it changes them. */
export default function CoordinateHeader(): ReactElement {
  const { t } = useTranslation();
  const { originLabel, axisLabels, openMeasuringSheet } = useMeasuring();
  const axisStyle = [styles.axis, { minWidth: useCoordinateColumnWidth() }];
  const textProps = { variant: 'caption', maxFontSizeMultiplier: MAX_FONT_SCALE.toolbar } as const;

  return (
    <PressableSurface
      accessibilityHint={t('build.measuring.open')}
      onPress={openMeasuringSheet}
      style={styles.header}
    >
      <AppText style={styles.origin} {...textProps}>
        {originLabel}
      </AppText>
      <AppText style={axisStyle} {...textProps}>
        {axisLabels.x}
      </AppText>
      <AppText style={axisStyle} {...textProps}>
        {axisLabels.y}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md + SIZES.borderWidth,
    borderRadius: RADII.segment,
  },
  origin: { flex: 1, textDecorationLine: 'underline' },
  axis: { paddingLeft: SPACING.sm, textAlign: 'right' },
});
