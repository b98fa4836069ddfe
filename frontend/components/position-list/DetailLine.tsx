import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import type { LabeledPoint } from '@/components/measuring/createMeasuringFormatters';
import { useMeasuring } from '@/components/measuring/useMeasuring';
import { SPACING } from '@/constants/theme';

import CoordinateCells from './CoordinateCells';

/** A position, or a `length` in metres. */
export type RowDetail = LabeledPoint | { label: string; length: number };

type Props = { detail: RowDetail };

export default function DetailLine({ detail }: Props): ReactElement {
  const { formatLength } = useMeasuring();
  return (
    <View accessible style={styles.line}>
      <AppText style={styles.label}>{detail.label}</AppText>
      {'point' in detail ? (
        <CoordinateCells point={detail.point} />
      ) : (
        <AppText variant="title" color="textStrong">
          {formatLength(detail.length)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1, minWidth: 0 },
});
