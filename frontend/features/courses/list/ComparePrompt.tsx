import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Icon from '@/components/Icon';
import { SHADOWS, SIZES, SPACING } from '@/constants/theme';

import { useListLayout } from './useListLayout';

type Props = { hasSourceCourse: boolean; onCancel: () => void };

/** Says which of the two courses to pick next. */
export default function ComparePrompt({ hasSourceCourse, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useListLayout();
  return (
    <View style={styles.overlay}>
      <Card isSelected style={styles.prompt}>
        {isWide && <Icon name="git-compare-outline" size={26} />}
        <View aria-live="polite" style={styles.text}>
          <AppText variant="caption" color="textSecondary">
            {t('courses.compare.step', { step: hasSourceCourse ? 2 : 1 })}
          </AppText>
          <AppText variant="strong">
            {hasSourceCourse ? t('courses.compare.pickTarget') : t('courses.compare.pickSource')}
          </AppText>
        </View>
        <Button label={t('common.cancel')} variant="secondary" isCompact onPress={onCancel} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  prompt: {
    width: '100%',
    maxWidth: SIZES.formMaxWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    boxShadow: SHADOWS.floating,
  },
  text: { flex: 1 },
});
