import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '@/constants/theme';

import AppText from './AppText';

type Props = { message?: string };

export default function LoadingState({ message }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-live="polite" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={COLORS.text} />
      <AppText color="textSecondary" isCentered>
        {message ?? t('common.loading')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
