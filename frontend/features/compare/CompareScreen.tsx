import type { ReactElement } from 'react';

import MeasuringProvider from '@/components/measuring/MeasuringProvider';
import type { ScreenProps } from '@/config/routes';
import CourseNotFound from '@/features/courses/CourseNotFound';
import { useCourse } from '@/features/courses/store/hooks';

import CompareView from './CompareView';

export default function CompareScreen({ route, navigation }: ScreenProps<'Compare'>): ReactElement {
  const { sourceCourseId, targetCourseId } = route.params;
  const sourceCourse = useCourse(sourceCourseId);
  const targetCourse = useCourse(targetCourseId);
  if (!sourceCourse || !targetCourse) return <CourseNotFound />;

  function swapCourses(): void {
    navigation.setParams({ sourceCourseId: targetCourseId, targetCourseId: sourceCourseId });
  }

  return (
    <MeasuringProvider course={targetCourse}>
      <CompareView sourceCourse={sourceCourse} targetCourse={targetCourse} onSwap={swapCourses} />
    </MeasuringProvider>
  );
}
