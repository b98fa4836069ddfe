import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/useToast';
import type { Course } from '@/domain/course/types';
import { useCourseActions } from '@/features/courses/store/hooks';

type CourseSaving = {
  /** After a failure, continues with the first course that is not saved. */
  saveCourses: () => void;
  savedCount: number;
  isSaving: boolean;
  error: Error | null;
};

/** Saving continues if the caller unmounts, but `onSaved` is then not called. */
export function useCourseSaving(
  courses: Course[],
  onSaved: (courses: Course[]) => void,
): CourseSaving {
  const { t } = useTranslation();
  const { addCourses } = useCourseActions();
  const showToast = useToast();
  const [savedCount, setSavedCount] = useState(0);

  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (startIndex: number) =>
      addCourses(courses.slice(startIndex), (addedCount) => setSavedCount(startIndex + addedCount)),
    onSuccess: () => showToast(t('import.imported', { count: courses.length })),
    onError: () => showToast(t('import.interrupted'), { isError: true }),
  });

  return {
    saveCourses: () => mutate(savedCount, { onSuccess: () => onSaved(courses) }),
    savedCount,
    isSaving: isPending || isSuccess,
    error,
  };
}
