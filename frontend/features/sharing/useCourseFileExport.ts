import { useMutation, type UseMutateFunction } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/useToast';
import { useServices } from '@/context/ServicesContext';
import type { Course } from '@/domain/course/types';
import { serializeCourseFile } from '@/domain/import/course-file/serializeCourseFile';
import { ImportRefusedError } from '@/domain/import/ImportRefusedError';
import { createSafeFileName } from '@/domain/text/createSafeFileName';

type CourseFile = { baseName: string; courses: Course[] };
type CourseFileExport = {
  exportCourseFile: UseMutateFunction<void, Error, CourseFile>;
  isExporting: boolean;
};

export function useCourseFileExport(): CourseFileExport {
  const { t } = useTranslation();
  const { files } = useServices();
  const showToast = useToast();

  function describeError(error: Error): string {
    return error instanceof ImportRefusedError && error.refusal.code === 'fileTooLarge'
      ? t('import.refusals.fileTooLarge', { limitMegabytes: error.refusal.limitMegabytes })
      : t('export.failed');
  }

  const { mutate, isPending } = useMutation({
    mutationFn: ({ baseName, courses }: CourseFile) =>
      files.shareFile({
        name: createSafeFileName(baseName, 'json'),
        mimeType: 'application/json',
        content: serializeCourseFile(courses),
      }),
    onError: (error) => showToast(describeError(error), { isError: true }),
  });

  return { exportCourseFile: mutate, isExporting: isPending };
}
