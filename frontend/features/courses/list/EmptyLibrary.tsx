import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import LoadingState from '@/components/LoadingState';
import { useLayout } from '@/components/useLayout';
import { SPACING } from '@/constants/theme';
import { useSyncStatus } from '@/features/sync/hooks';
import { useManualSync } from '@/features/sync/useManualSync';

import ExampleCourses from './ExampleCourses';

export default function EmptyLibrary(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLandscapePhone } = useLayout();
  const { isAwaitingFirstSync } = useSyncStatus();
  const { startSync, isSyncing } = useManualSync();
  if (isAwaitingFirstSync) return <LoadingState />;

  return (
    <ScrollView
      refreshControl={<RefreshControl refreshing={isSyncing} onRefresh={startSync} />}
      contentContainerStyle={[styles.content, isLandscapePhone && styles.sideBySide]}
    >
      <View style={[styles.message, isLandscapePhone && styles.sideMessage]}>
        <EmptyState
          title={t('courses.empty.title')}
          action={{
            label: t('courses.create'),
            icon: 'add',
            onPress: () => navigation.navigate('NewCourse'),
          }}
        />
      </View>
      <View style={styles.alternatives}>
        <ExampleCourses />
        <Button
          label={t('courses.empty.import')}
          variant="link"
          onPress={() => navigation.navigate('Import')}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  sideBySide: { flexDirection: 'row' },
  sideMessage: { flex: 1, maxWidth: 320 },
  alternatives: { alignItems: 'center', gap: SPACING.md },
  // Without a definite width, Yoga grows this view to the height of the whole page.
  message: { alignSelf: 'stretch' },
});
