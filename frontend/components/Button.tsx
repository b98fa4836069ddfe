import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';

import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import PressableSurface from './PressableSurface';

type Props = {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'danger' | 'link';
  icon?: IconName;
  /** Replaces `label` for screen readers where several buttons share one label. */
  accessibilityLabel?: string;
  /** 44 high with smaller text, for toolbars and rows. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
}: Props): ReactElement {
  const color = variant === 'danger' ? 'danger' : 'text';
  return (
    <PressableSurface
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      dimsWhenDisabled={!isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={COLORS[color]} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 18 : 21} color={color} />}
      <AppText
        variant={isCompact || variant === 'link' ? 'label' : 'heading'}
        color={color}
        isCentered
        style={[styles.label, variant === 'link' && styles.linkLabel]}
      >
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: SIZES.borderWidth,
  },
  compact: {
    minHeight: SIZES.touchTarget,
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 0,
  },
  primary: { backgroundColor: COLORS.primary, borderColor: COLORS.primaryBorder },
  secondary: { backgroundColor: COLORS.surfaceMuted, borderColor: COLORS.borderStrong },
  danger: { backgroundColor: COLORS.dangerSurface, borderColor: COLORS.danger },
  link: { minHeight: SIZES.touchTarget, borderColor: COLORS.transparent },
  label: { flexShrink: 1, minWidth: 0 },
  linkLabel: { textDecorationLine: 'underline' },
});
