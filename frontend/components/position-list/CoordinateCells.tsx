import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import { useMeasuring } from '@/components/measuring/useMeasuring';
import { MAX_FONT_SCALE } from '@/constants/theme';
import type { Point } from '@/domain/course/types';

import { useCoordinateColumnWidth } from './useCoordinateColumnWidth';

type Props = { point: Point; isLarge?: boolean };

export default function CoordinateCells({ point, isLarge = false }: Props): ReactElement {
  const { t } = useTranslation();
  const { x, y, side } = useMeasuring().formatCoordinates(point);
  const cellStyle = [styles.cell, { minWidth: useCoordinateColumnWidth() }];
  const textProps = { color: 'textStrong', maxFontSizeMultiplier: MAX_FONT_SCALE.toolbar } as const;

  return (
    <View style={styles.cells}>
      <View style={cellStyle}>
        <AppText variant="title" style={isLarge && styles.largeDigits} {...textProps}>
          {x}
        </AppText>
      </View>
      <View style={cellStyle}>
        <AppText variant="title" style={isLarge && styles.largeDigits} {...textProps}>
          {y}
        </AppText>
        {side && (
          <AppText variant="label" style={styles.side} {...textProps}>
            {t(`build.measuring.sides.${side}`)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', marginLeft: 'auto' },
  cell: { alignItems: 'flex-end' },
  largeDigits: { fontSize: 25, lineHeight: 32 },
  side: { marginTop: -5 },
});
