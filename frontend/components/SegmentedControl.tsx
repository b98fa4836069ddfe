import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, MAX_FONT_SCALE, RADII, SIZES, SPACING } from '@/constants/theme';

import AppText from './AppText';
import FieldLabel from './FieldLabel';
import { getSelectionProps } from './getSelectionProps';
import PressableSurface from './PressableSurface';

type Props<Value> = {
  /** The accessible name of the group. It is also shown above it if `isLabelVisible`. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** 'tab' switches between views; 'radio' chooses a value. */
  optionRole?: 'tab' | 'radio';
  isLabelVisible?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  optionRole = 'radio',
  isLabelVisible = false,
  style,
}: Props<Value>): ReactElement {
  return (
    <View style={style}>
      {isLabelVisible && <FieldLabel>{label}</FieldLabel>}
      <View
        role={optionRole === 'tab' ? 'tablist' : 'radiogroup'}
        aria-label={label}
        style={styles.track}
      >
        {options.map((option) => (
          <PressableSurface
            key={option.value}
            {...getSelectionProps(optionRole, option.value === value)}
            onPress={() => onChange(option.value)}
            style={[styles.segment, option.value === value && styles.selected]}
          >
            <AppText variant="label" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE.toolbar}>
              {option.label}
            </AppText>
          </PressableSurface>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 3,
    backgroundColor: COLORS.surfaceMuted,
    borderRadius: RADII.control,
  },
  segment: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control - 3,
  },
  selected: { backgroundColor: COLORS.primary },
});
