import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Notice from '@/components/Notice';
import { SPACING } from '@/constants/theme';
import { useCourseRecord, useCourseStore, useSaveStatus } from '@/features/courses/store/hooks';

import { useEditorStore } from '../store/useEditorStore';

/** Reports a failed write or a sync conflict of the open course. Editing continues in both cases. */
export default function StorageNotices(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const courseStore = useCourseStore();
  const courseId = useEditorStore((state) => state.course.id);
  const saveStatus = useSaveStatus(courseId);
  const syncState = useCourseRecord(courseId)?.syncState;

  if (saveStatus === 'failed') {
    return (
      <Notice
        tone="danger"
        message={t('editor.notices.saveFailed')}
        action={{
          label: t('common.tryAgain'),
          onPress: () => void courseStore.retryFailedWrites(),
        }}
        style={styles.notice}
      />
    );
  }
  if (syncState !== 'conflict') return null;
  return (
    <Notice
      tone="danger"
      icon="warning"
      message={t('editor.notices.conflict')}
      action={{
        label: t('sync.notices.resolve'),
        onPress: () => navigation.navigate('Conflict', { courseId }),
      }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.sm, marginTop: SPACING.xs },
});
