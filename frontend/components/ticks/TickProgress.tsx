import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import ConfirmDialog from '@/components/ConfirmDialog';
import IconButton from '@/components/IconButton';
import Notice from '@/components/Notice';
import ProgressBar from '@/components/ProgressBar';
import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';

import type { Ticks } from './useTicks';

type Props = {
  ticks: Ticks;
  label: string;
  /** An action beside the button that clears the ticks. */
  children: ReactNode;
};

export default function TickProgress({ ticks, label, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const tickCount = ticks.tickedKeys.size;

  function confirmClear(): void {
    ticks.clearTicks();
    setIsConfirmingClear(false);
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.progress}>
          <AppText
            aria-live="polite"
            variant="strong"
            color={tickCount === ticks.itemCount ? 'success' : 'textStrong'}
            maxFontSizeMultiplier={MAX_FONT_SCALE.toolbar}
          >
            {label}
          </AppText>
          <ProgressBar progress={tickCount / ticks.itemCount} label={label} />
        </View>
        <View style={styles.action}>{children}</View>
        <IconButton
          icon="refresh"
          label={t('build.ticks.clear')}
          isDisabled={tickCount === 0}
          onPress={() => setIsConfirmingClear(true)}
        />
      </View>
      {ticks.hasWriteFailed && <Notice tone="danger" message={t('build.ticks.saveFailed')} />}
      {isConfirmingClear && (
        <ConfirmDialog
          title={t('build.ticks.clearTitle')}
          message={t('build.ticks.clearMessage', { count: tickCount })}
          confirmLabel={t('build.ticks.confirmClear')}
          isDestructive
          onConfirm={confirmClear}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  progress: { flex: 1, gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  action: { maxWidth: '50%' },
});
