import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { useFormLayout } from './useFormLayout';

type Props = { left: ReactNode; right: ReactNode };

/** Two columns of sections in a wide window. Otherwise `right` follows `left`. */
export default function FormColumns({ left, right }: Props): ReactElement {
  const { hasTwoColumns } = useFormLayout();
  const columnStyle = [styles.sections, hasTwoColumns && styles.halfWidth];
  return (
    <View style={hasTwoColumns ? styles.columns : styles.sections}>
      <View style={columnStyle}>{left}</View>
      <View style={columnStyle}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.xxl },
  sections: { gap: SPACING.xl },
  halfWidth: { flex: 1 },
});
