import type { ReactElement } from 'react';

import type { ScreenProps } from '@/config/routes';

import CourseNotFound from '../CourseNotFound';
import { useCourse } from '../store/hooks';
import PropertiesForm from './PropertiesForm';

export default function PropertiesScreen({ route }: ScreenProps<'Properties'>): ReactElement {
  const course = useCourse(route.params.courseId);
  return course ? <PropertiesForm key={course.id} course={course} /> : <CourseNotFound />;
}
