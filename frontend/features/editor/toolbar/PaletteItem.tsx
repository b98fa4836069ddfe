import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import AppText from '@/components/AppText';
import ObstacleIcon from '@/components/course-map/ObstacleIcon';
import { getSelectionProps } from '@/components/getSelectionProps';
import PressableSurface from '@/components/PressableSurface';
import { COLORS, MAX_FONT_SCALE, RADII, SIZES, SPACING } from '@/constants/theme';
import type { ObstacleKind } from '@/domain/course/types';

import { useEditorActions, useEditorStore } from '../store/useEditorStore';
import { useEditorLayout } from '../useEditorLayout';

type Props = { kind: ObstacleKind; onLayout: ViewProps['onLayout'] };

export default function PaletteItem({ kind, onLayout }: Props): ReactElement {
  const { t } = useTranslation();
  const { hasSidePanel, hasBottomToolbar } = useEditorLayout();
  const { setPaletteKind } = useEditorActions();
  const isSelected = useEditorStore((state) => state.paletteKind === kind);
  const name = t(`common.obstacles.${kind}`);
  const gridCellStyle = hasSidePanel ? styles.threeColumnCell : styles.twoColumnCell;

  return (
    <View onLayout={onLayout} style={[styles.cell, !hasBottomToolbar && gridCellStyle]}>
      <PressableSurface
        {...getSelectionProps('radio', isSelected)}
        aria-label={name}
        onPress={() => setPaletteKind(kind)}
        style={[
          styles.tile,
          hasBottomToolbar ? styles.rowTile : styles.gridTile,
          isSelected && styles.selected,
        ]}
      >
        <ObstacleIcon kind={kind} size={hasSidePanel ? 44 : 34} />
        <AppText
          variant="small"
          isCentered
          maxFontSizeMultiplier={MAX_FONT_SCALE.toolbar}
          style={styles.name}
        >
          {name}
        </AppText>
      </PressableSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { padding: 2 },
  twoColumnCell: { width: '50%' },
  threeColumnCell: { width: '33.3%' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.card,
    borderColor: COLORS.border,
    borderRadius: RADII.card,
    borderWidth: SIZES.borderWidth,
  },
  rowTile: { minWidth: 60, paddingHorizontal: SPACING.sm },
  gridTile: { paddingVertical: SPACING.xs },
  selected: { backgroundColor: COLORS.selectedRow, borderColor: COLORS.text },
  name: { alignSelf: 'stretch' },
});
