import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '@/components/Button';
import Notice from '@/components/Notice';
import { SPACING } from '@/constants/theme';
import type { CourseRecord } from '@/features/courses/store/courseRecord';
import { useSyncStatus } from '@/features/sync/hooks';
import { useManualSync } from '@/features/sync/useManualSync';

type Props = { record: CourseRecord };

/** A link shows the server's copy. This says when that differs from the course on this device. */
export default function UnsyncedNotice({ record }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { isOnline, isSyncing } = useSyncStatus();
  const { startSync } = useManualSync();
  if (record.syncState === 'synced') return null;
  if (record.syncState === 'conflict') {
    return <Notice tone="danger" icon="warning" message={t('sharing.link.conflict')} />;
  }

  return (
    <Notice
      tone="selection"
      icon="time"
      message={record.base ? t('sharing.link.unsyncedEdits') : t('sharing.link.notUploaded')}
    >
      {isOnline && (
        <Button
          label={t('sharing.link.syncNow')}
          variant="link"
          isLoading={isSyncing}
          onPress={startSync}
          style={styles.action}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start', marginVertical: -SPACING.sm, paddingHorizontal: 0 },
});
