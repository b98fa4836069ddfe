import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ApiError } from '@/api/ApiError';
import type Notice from '@/components/Notice';
import { useErrorMessage } from '@/components/useErrorMessage';
import { useCourseRecords, useCourseStore } from '@/features/courses/store/hooks';

import { useSyncActions, useSyncStatus } from './hooks';

/** A smaller upload ends before a notice could be read. */
const MIN_REPORTED_UPLOAD_COUNT = 20;
const MAX_REFUSAL_NOTICE_COUNT = 3;

type SyncNotice = ComponentProps<typeof Notice> & { id: string; progress?: number };

function useRetryAction(): SyncNotice['action'] {
  const { t } = useTranslation();
  const { syncNow } = useSyncActions();
  return { label: t('common.tryAgain'), onPress: () => void syncNow() };
}

function useStorageNotices(): SyncNotice[] {
  const { t } = useTranslation();
  const { loadState, unsavedIds } = useStore(useCourseStore().status);
  const action = useRetryAction();

  if (loadState === 'failed') {
    return [{ id: 'storage', tone: 'danger', message: t('sync.notices.loadFailed'), action }];
  }
  if (unsavedIds.length === 0) return [];
  const message = t('sync.notices.writeFailed', { count: unsavedIds.length });
  return [{ id: 'storage', tone: 'danger', message, action }];
}

function useUnreadableNotices(): SyncNotice[] {
  const { t } = useTranslation();
  const store = useCourseStore();
  const records = useCourseRecords();
  const { unreadableIds } = useStore(store.status);
  const count = unreadableIds.length;
  if (count === 0) return [];

  const courseIds = new Set(records.map((record) => record.course.id));
  const message = unreadableIds.every((courseId) => courseIds.has(courseId))
    ? t('sync.notices.recovered', { count })
    : t('sync.notices.unreadable', { count });
  const action = { label: t('common.close'), onPress: () => void store.dismissUnreadableRecords() };
  return [{ id: 'unreadable', tone: 'danger', message, action }];
}

function useRefusalNotices(): SyncNotice[] {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return useCourseRecords()
    .flatMap(({ course, refusal }): SyncNotice[] => {
      if (!refusal) return [];
      const reason = getErrorMessage(new ApiError(refusal.code, null, { limit: refusal.limit }));
      const message = t('sync.notices.refused', { title: course.title, reason });
      return [{ id: course.id, tone: 'danger', message }];
    })
    .slice(0, MAX_REFUSAL_NOTICE_COUNT);
}

/** A conflict stops its course from syncing, and its badge may be far down a long list. */
function useConflictNotices(): SyncNotice[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useCourseRecords().filter((record) => record.syncState === 'conflict');
  if (records.length === 0) return [];

  const message = t('sync.notices.conflicts', { count: records.length });
  const action = {
    label: t('sync.notices.resolve'),
    onPress: () => navigation.navigate('Conflict', { courseId: records[0].course.id }),
  };
  return [{ id: 'conflicts', tone: 'danger', icon: 'warning', message, action }];
}

function useConnectionNotices(): SyncNotice[] {
  const { t } = useTranslation();
  const { isOnline, progress, error } = useSyncStatus();
  const action = useRetryAction();
  const id = 'connection';

  if (progress?.direction === 'download') {
    const message = t('sync.notices.downloading', { completedCount: progress.completedCount });
    return [{ id, tone: 'selection', icon: 'cloud-download', message }];
  }
  if (progress && progress.totalCount >= MIN_REPORTED_UPLOAD_COUNT) {
    const { completedCount, totalCount } = progress;
    const message = t('sync.notices.uploading', { completedCount, totalCount });
    return [
      {
        id,
        tone: 'selection',
        icon: 'cloud-upload',
        message,
        progress: completedCount / totalCount,
      },
    ];
  }
  if (!isOnline) return [{ id, icon: 'cloud-offline', message: t('sync.notices.offline') }];
  return error ? [{ id, icon: 'cloud-offline', message: t('sync.notices.failed'), action }] : [];
}

/** The current notices, most serious first. */
export function useSyncNotices(): SyncNotice[] {
  const storageNotices = useStorageNotices();
  const unreadableNotices = useUnreadableNotices();
  const refusalNotices = useRefusalNotices();
  const conflictNotices = useConflictNotices();
  const connectionNotices = useConnectionNotices();
  return [
    ...storageNotices,
    ...unreadableNotices,
    ...refusalNotices,
    ...conflictNotices,
    ...connectionNotices,
  ];
}
