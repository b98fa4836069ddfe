import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/useToast';
import { formatCalendarDate } from '@/domain/units/calendarDate';
import { useCourseStore } from '@/features/courses/store/hooks';
import { useSyncStatus } from '@/features/sync/hooks';

import { useCourseFileExport } from './useCourseFileExport';

type LibraryExport = { exportLibrary: () => void; isExporting: boolean };

/** Exports every course on this device, except deleted ones, as one course file. */
export function useLibraryExport(): LibraryExport {
  const { t } = useTranslation();
  const store = useCourseStore();
  const { progress } = useSyncStatus();
  const showToast = useToast();
  const { exportCourseFile, isExporting } = useCourseFileExport();

  function exportLibrary(): void {
    if (progress?.direction === 'download') return showToast(t('sharing.library.stillDownloading'));

    const courses = store
      .getRecords()
      .map(({ course }) => course)
      .filter(({ deletedAt }) => !deletedAt);
    if (courses.length === 0) return showToast(t('sharing.library.empty'));

    const date = formatCalendarDate(new Date());
    exportCourseFile({ baseName: t('sharing.library.fileName', { date }), courses });
  }

  return { exportLibrary, isExporting };
}
