import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import EmptyState from '@/components/EmptyState';
import LoadingState from '@/components/LoadingState';
import { COLORS } from '@/constants/theme';

type Props = { isActivating: boolean; onActivate: () => void };

export default function InactiveTabPage({ isActivating, onActivate }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView role="main" style={styles.page} contentContainerStyle={styles.content}>
      {isActivating ? (
        <LoadingState />
      ) : (
        <EmptyState
          title={t('tabs.title')}
          message={t('tabs.message')}
          action={{ label: t('tabs.useHere'), onPress: onActivate }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: COLORS.background },
  content: { flexGrow: 1 },
});
