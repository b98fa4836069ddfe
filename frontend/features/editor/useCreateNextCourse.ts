import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/useToast';
import { useServices } from '@/context/ServicesContext';
import { duplicateCourse } from '@/domain/course/duplicateCourse';
import type { Course } from '@/domain/course/types';
import { useCourseActions } from '@/features/courses/store/hooks';

/** Returns a function that duplicates a course and opens the copy with the original as its underlay. */
export function useCreateNextCourse(): (course: Course) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId } = useServices();
  const { saveCourse } = useCourseActions();
  const showToast = useToast();

  return (course) => {
    const nextCourse = duplicateCourse(course, createId(), t('editor.nesting.titleSuffix'));
    saveCourse({ ...nextCourse, underlayCourseId: course.id });
    navigation.navigate('Editor', { courseId: nextCourse.id });
    showToast(t('editor.nesting.created'));
  };
}
