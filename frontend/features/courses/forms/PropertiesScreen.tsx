import type { ReactElement } from 'react';

import LoadingState from '@/components/LoadingState';
import type { ScreenProps } from '@/config/routes';
import { useStoredValue } from '@/context/useStoredValue';
import { useCurrentUser } from '@/features/auth/session/hooks';

import CourseNotFound from '../CourseNotFound';
import { useCourseRecord } from '../store/hooks';
import PropertiesForm from './PropertiesForm';
import type { PropertyDraft } from './propertyDraft';

/** The draft is stored, so that it outlives a reload, a closed app and an expired sign-in. */
export default function PropertiesScreen({ route }: ScreenProps<'Properties'>): ReactElement {
  const { courseId } = route.params;
  const user = useCurrentUser();
  const course = useCourseRecord(courseId)?.course;
  const storedDraft = useStoredValue<PropertyDraft | null>(
    `user/${user.id}/propertyDraft/${courseId}`,
    null,
  );

  if (!storedDraft.isLoaded) return <LoadingState />;
  // If another device deletes the course, a form with changes stays open.
  if (!course || (course.deletedAt && !storedDraft.value)) return <CourseNotFound />;
  return <PropertiesForm key={courseId} course={course} storedDraft={storedDraft} />;
}
