import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '@/constants/theme';

type Props = {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
};

export default function ProgressBar({ progress, label }: Props): ReactElement {
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 10,
    overflow: 'hidden',
    backgroundColor: COLORS.borderStrong,
    borderRadius: RADII.pill,
  },
  fill: { height: '100%', backgroundColor: COLORS.success, borderRadius: RADII.pill },
});
