import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SIZES } from '@/constants/theme';

import Icon from './Icon';

type Props = { isChecked: boolean; size?: number };

/** The box alone. The row around it is the control, with role checkbox and `aria-checked`. */
export default function Checkbox({ isChecked, size = 28 }: Props): ReactElement {
  return (
    <View style={[styles.box, isChecked && styles.checked, { width: size, height: size }]}>
      {isChecked && <Icon name="checkmark" size={size * 0.72} color="textInverse" />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.card,
    borderColor: COLORS.textSecondary,
    borderRadius: 9,
    borderWidth: SIZES.borderWidth,
  },
  checked: { backgroundColor: COLORS.success, borderColor: COLORS.success },
});
