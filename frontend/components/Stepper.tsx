import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES } from '@/constants/theme';

import AppText from './AppText';
import FieldLabel from './FieldLabel';
import IconButton from './IconButton';

type Props = {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  step?: number;
  /** Shown instead of the bare `value`, for example with its unit. */
  valueText?: string;
};

export default function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  step = 1,
  valueText,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <FieldLabel>{label}</FieldLabel>
      <View style={styles.track}>
        <IconButton
          icon="remove"
          label={t('common.decrease', { name: label })}
          isDisabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <AppText variant="heading" isCentered aria-live="polite" style={styles.value}>
          {valueText ?? value}
        </AppText>
        <IconButton
          icon="add"
          label={t('common.increase', { name: label })}
          isDisabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    minHeight: SIZES.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 3,
    backgroundColor: COLORS.surfaceMuted,
    borderRadius: RADII.pill,
  },
  value: { flex: 1, minWidth: 0 },
});
