import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';

import PressableSurface from './PressableSurface';

type Props = ViewProps & {
  /** Makes the whole card one control. Do not put other controls inside it then. */
  onPress?: () => void;
  isSelected?: boolean;
};

export default function Card({
  onPress,
  isSelected = false,
  style,
  ...viewProps
}: Props): ReactElement {
  const cardStyle = [styles.card, isSelected && styles.selected, style];
  return onPress ? (
    <PressableSurface
      onPress={() => onPress()}
      style={cardStyle}
      hoverStyle={styles.hovered}
      {...viewProps}
    />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.md,
    backgroundColor: COLORS.card,
    borderColor: COLORS.border,
    borderRadius: RADII.card,
    borderWidth: SIZES.borderWidth,
  },
  hovered: { borderColor: COLORS.primaryBorder },
  selected: { backgroundColor: COLORS.selectedRow, borderColor: COLORS.primaryBorder },
});
