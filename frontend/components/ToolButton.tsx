import type { ReactElement } from 'react';
import { StyleSheet, type Role, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, MAX_FONT_SCALE, RADII, SIZES, SPACING, type ColorName } from '@/constants/theme';

import AppText from './AppText';
import { getSelectionProps } from './getSelectionProps';
import Icon, { type IconName } from './Icon';
import PressableSurface from './PressableSurface';

type Props = {
  icon: IconName | ReactElement;
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  /** Use 'tab', 'radio' or 'checkbox' together with `isSelected`. */
  role?: Role;
  color?: ColorName;
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** An icon above a short label, for toolbars and tool rails. */
export default function ToolButton({
  icon,
  label,
  onPress,
  accessibilityLabel = label,
  role = 'button',
  color,
  isSelected = false,
  isDisabled = false,
  style,
}: Props): ReactElement {
  return (
    <PressableSurface
      {...getSelectionProps(role, isSelected)}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isSelected && styles.selected, style]}
    >
      {typeof icon === 'string' ? <Icon name={icon} color={color} /> : icon}
      <AppText
        variant="small"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.toolbar}
      >
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.controlHeight,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.card,
  },
  selected: { backgroundColor: COLORS.primary },
});
