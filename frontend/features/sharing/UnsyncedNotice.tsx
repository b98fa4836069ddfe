import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '@/components/Notice';
import { useManualSync } from '@/features/courses/list/useManualSync';
import type { CourseRecord } from '@/features/courses/store/courseRecord';
import { useSyncStatus } from '@/features/sync/hooks';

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
      tone="primary"
      icon="time"
      message={record.base ? t('sharing.link.unsyncedEdits') : t('sharing.link.notUploaded')}
      action={
        isOnline && !isSyncing
          ? { label: t('sharing.link.syncNow'), onPress: startSync }
          : undefined
      }
    />
  );
}
