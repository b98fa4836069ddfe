import type { ReactElement } from 'react';

import type { ScreenProps } from '@/config/routes';
import { useCurrentUser } from '@/features/auth/session/hooks';
import CourseNotFound from '@/features/courses/CourseNotFound';
import { useCourse, useCourseActions } from '@/features/courses/store/hooks';

import BuildView from './BuildView';

export default function BuildScreen({ route, navigation }: ScreenProps<'Build'>): ReactElement {
  const { courseId } = route.params;
  const course = useCourse(courseId);
  const user = useCurrentUser();
  const { setActiveSet } = useCourseActions();
  if (!course) return <CourseNotFound />;

  return (
    <BuildView
      key={courseId}
      course={course}
      storageKey={`user/${user.id}/buildTicks/${courseId}`}
      onSetChange={(setNo) => setActiveSet(courseId, setNo)}
      onOpenEditor={() => navigation.popTo('Editor', { courseId })}
    />
  );
}
