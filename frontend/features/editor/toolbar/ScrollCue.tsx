import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '@/components/Icon';
import { COLORS, RADII } from '@/constants/theme';

type Props = { edge: 'left' | 'right' };

/** Marks an `edge` of a scrolling row that has more content beyond it. */
export default function ScrollCue({ edge }: Props): ReactElement {
  return (
    <View testID={`scroll-cue-${edge}`} style={[styles.cue, styles[edge]]}>
      <Icon name={edge === 'left' ? 'chevron-back' : 'chevron-forward'} size={14} />
    </View>
  );
}

const styles = StyleSheet.create({
  cue: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    justifyContent: 'center',
    backgroundColor: COLORS.surfaceMuted,
    pointerEvents: 'none',
  },
  left: { left: 0, borderTopRightRadius: RADII.card, borderBottomRightRadius: RADII.card },
  right: { right: 0, borderTopLeftRadius: RADII.card, borderBottomLeftRadius: RADII.card },
});
