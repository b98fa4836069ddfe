import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, RADII, SPACING } from '@/constants/theme';

import AppText from './AppText';
import Button from './Button';
import Icon, { type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tones';
import { useAnnouncement } from './useAnnouncement';

type Props = {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Content below the message, such as a progress bar. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export default function Notice({
  message,
  tone = 'neutral',
  icon,
  action,
  children,
  style,
}: Props): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: COLORS[background] }, style]}>
      <Icon
        name={icon ?? (isError ? 'alert-circle' : 'information-circle')}
        size={20}
        color={foreground}
      />
      <View aria-live={isError ? undefined : 'polite'} style={styles.content}>
        <AppText role={isError ? 'alert' : undefined} variant="caption" color={foreground}>
          {message}
        </AppText>
        {children}
      </View>
      {action && <Button {...action} variant="link" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
  },
  content: { flex: 1, gap: 6, paddingVertical: 10 },
  action: { maxWidth: '32%', paddingHorizontal: 0 },
});
