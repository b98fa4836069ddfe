import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Checkbox from '@/components/Checkbox';
import PressableSurface from '@/components/PressableSurface';
import { RADII } from '@/constants/theme';

import type { Ticks } from './useTicks';

type Props = {
  ticks: Ticks;
  itemKey: string;
  /** The accessible name. */
  label: string;
};

export default function TickCheckbox({ ticks, itemKey, label }: Props): ReactElement {
  const isChecked = ticks.tickedKeys.has(itemKey);
  return (
    <PressableSurface
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      onPress={() => ticks.toggleTick(itemKey)}
      style={styles.touchTarget}
    >
      <Checkbox isChecked={isChecked} size={34} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    width: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.segment,
  },
});
