import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type Role, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, MAX_FONT_SCALE, RADII, SIZES, SPACING } from '@/constants/theme';

import AppText from './AppText';
import { getSelectionProps } from './getSelectionProps';
import Icon, { type IconName } from './Icon';
import PressableSurface from './PressableSurface';
import { TONE_COLORS, type Tone } from './tones';

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  tone?: Tone;
  accessibilityLabel?: string;
  /** Use 'tab', 'radio' or 'checkbox' together with `isSelected`. */
  role?: Role;
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Text shown in place of `label`. It can update without rendering the chip again. */
  children?: ReactNode;
};

/** A pressable pill, 36 high inside a 44 high touch target. `Badge` is the static counterpart. */
export default function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  tone = 'neutral',
  accessibilityLabel = label,
  role = 'button',
  isSelected = false,
  isDisabled = false,
  style,
  children,
}: Props): ReactElement {
  const { foreground, background } = TONE_COLORS[isSelected ? 'primary' : tone];
  return (
    <PressableSurface
      {...getSelectionProps(role, isSelected)}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.touchTarget, style]}
    >
      <View style={[styles.pill, { backgroundColor: COLORS[background] }]}>
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <AppText
          variant="label"
          color={foreground}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE.toolbar}
          style={styles.label}
        >
          {children ?? label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={foreground} />}
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
