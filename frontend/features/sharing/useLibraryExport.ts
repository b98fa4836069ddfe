import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/useToast';
import { formatCalendarDate } from '@/domain/units/calendarDate';
import { listUndeletedCourses } from '@/features/courses/store/courseRecord';
import { useCourseStore } from '@/features/courses/store/hooks';
import { useSyncStatus } from '@/features/sync/hooks';

import { useCourseFileExport } from './useCourseFileExport';

type LibraryExport = { exportLibrary: () => void; isExporting: boolean };

/** Exports every course on this device, except deleted ones, as one course file. */
export function useLibraryExport(): LibraryExport {
  const { t } = useTranslation();
  const store = useCourseStore();
  const { progress, error, isAwaitingFirstSync } = useSyncStatus();
  const showToast = useToast();
  const { exportCourseFile, isExporting } = useCourseFileExport();

  /** An interrupted download leaves courses on the server that the file lacks. */
  function warnIfUnsynced(): void {
    if (error || isAwaitingFirstSync) showToast(t('sharing.library.deviceOnly'));
  }

  function exportLibrary(): void {
    if (progress?.direction === 'download') return showToast(t('sharing.library.stillDownloading'));

    const courses = listUndeletedCourses(store.getRecords());
    if (courses.length === 0) return showToast(t('sharing.library.empty'));

    const baseName = t('sharing.library.fileName', { date: formatCalendarDate(new Date()) });
    exportCourseFile({ baseName, courses }, { onSuccess: warnIfUnsynced });
  }

  return { exportLibrary, isExporting };
}
