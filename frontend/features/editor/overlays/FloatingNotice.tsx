import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import { COLORS, MAX_FONT_SCALE, RADII, SHADOWS, SIZES, SPACING } from '@/constants/theme';

type Props = {
  message: string;
  action?: { label: string; onPress: () => void };
  onClose: () => void;
};

export default function FloatingNotice({ message, action, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.notice}>
      <AppText
        aria-live="polite"
        variant="caption"
        maxFontSizeMultiplier={MAX_FONT_SCALE.toolbar}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && <Button {...action} isCompact style={styles.action} />}
      <IconButton icon="close" variant="plain" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.xs,
    backgroundColor: COLORS.card,
    borderColor: COLORS.primaryBorder,
    borderRadius: RADII.dialog,
    borderWidth: SIZES.borderWidth,
    boxShadow: SHADOWS.floating,
  },
  message: { flexShrink: 1 },
  action: { maxWidth: 150, marginLeft: SPACING.sm },
});
