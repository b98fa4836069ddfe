import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, RADII, SIZES, type ColorName } from '@/constants/theme';

import Icon, { type IconName } from './Icon';
import PressableSurface from './PressableSurface';

type Props = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'primary' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color,
  isDisabled = false,
  style,
}: Props): ReactElement {
  return (
    <PressableSurface
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      <Icon name={icon} color={color} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: SIZES.borderWidth,
  },
  outlined: { backgroundColor: COLORS.card, borderColor: COLORS.border },
  primary: { backgroundColor: COLORS.primary, borderColor: COLORS.primaryBorder },
  plain: { borderColor: COLORS.transparent },
});
