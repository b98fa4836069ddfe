import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import { useMeasuring } from '@/components/measuring/useMeasuring';
import ScreenHeader from '@/components/ScreenHeader';
import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';

type Props = { sourceTitle: string; targetTitle: string; onSwap: () => void };

export default function CompareHeader({ sourceTitle, targetTitle, onSwap }: Props): ReactElement {
  const { t } = useTranslation();
  const { openMeasuringSheet } = useMeasuring();
  const titleProps = {
    numberOfLines: 2,
    maxFontSizeMultiplier: MAX_FONT_SCALE.toolbar,
    style: styles.title,
  };

  return (
    <>
      <ScreenHeader title={t('compare.title')}>
        <IconButton icon="swap-horizontal" label={t('compare.swap')} onPress={onSwap} />
        <IconButton
          icon="options-outline"
          label={t('build.measuring.open')}
          onPress={openMeasuringSheet}
        />
      </ScreenHeader>
      <View
        accessible
        role="heading"
        aria-label={t('compare.direction', { source: sourceTitle, target: targetTitle })}
        style={styles.direction}
      >
        <AppText variant="caption" {...titleProps}>
          {sourceTitle}
        </AppText>
        <Icon name="arrow-forward" size={16} />
        <AppText variant="label" color="textStrong" {...titleProps}>
          {targetTitle}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  direction: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  title: { flexShrink: 1, minWidth: 0, maxWidth: '60%', textAlign: 'center' },
});
