import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type Role } from 'react-native';

import { COLORS, DISABLED_OPACITY, RADII, SIZES, SPACING } from '@/constants/theme';

import AppText from './AppText';
import { getSelectionProps } from './getSelectionProps';
import Icon, { type IconName } from './Icon';
import PressableSurface from './PressableSurface';

type Props = {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: IconName | ReactElement;
  trailing?: ReactNode;
  /** A selected row with role 'radio' is highlighted and shows a check mark. */
  role?: Role;
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

export default function ListRow({
  label,
  onPress,
  description,
  icon,
  trailing,
  role = 'button',
  isSelected = false,
  isDestructive = false,
  isDisabled = false,
}: Props): ReactElement {
  const color = isDestructive ? 'danger' : 'text';
  // The description stays legible, because it says why a row is disabled.
  const dimmedStyle = isDisabled && styles.dimmed;
  const isSelectedOption = role === 'radio' && isSelected;
  return (
    <PressableSurface
      {...getSelectionProps(role, isSelected)}
      disabled={isDisabled}
      dimsWhenDisabled={false}
      onPress={() => onPress()}
      style={[styles.row, isSelectedOption && styles.selected]}
      hoverStyle={styles.selected}
    >
      {icon && (
        <View style={dimmedStyle}>
          {typeof icon === 'string' ? <Icon name={icon} color={color} /> : icon}
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="strong" color={color} style={dimmedStyle}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      {trailing ? <View style={dimmedStyle}>{trailing}</View> : null}
      {isSelectedOption && <Icon name="checkmark" />}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderRadius: RADII.segment,
  },
  selected: { backgroundColor: COLORS.selectedRow },
  dimmed: { opacity: DISABLED_OPACITY },
  text: { flex: 1 },
});
