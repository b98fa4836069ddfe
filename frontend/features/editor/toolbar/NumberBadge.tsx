import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import { COLORS, MAX_FONT_SCALE, RADII } from '@/constants/theme';

type Props = { number: number };

export default function NumberBadge({ number }: Props): ReactElement {
  return (
    <View style={styles.badge}>
      <AppText variant="small" color="textStrong" maxFontSizeMultiplier={MAX_FONT_SCALE.toolbar}>
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    backgroundColor: COLORS.primary,
    borderColor: COLORS.textStrong,
    borderWidth: 1.5,
    borderRadius: RADII.pill,
  },
});
