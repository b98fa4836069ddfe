import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, RADII, SPACING } from '@/constants/theme';

import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tones';

type Props = { label: string; icon?: IconName; tone?: Tone; style?: StyleProp<ViewStyle> };

export default function Badge({ label, icon, tone = 'neutral', style }: Props): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: COLORS[background] }, style]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="small" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 9,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
