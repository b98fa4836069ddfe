import type { ReactElement } from 'react';

import type { ScreenProps } from '@/config/routes';
import CourseNotFound from '@/features/courses/CourseNotFound';
import { useCourse } from '@/features/courses/store/hooks';
import { usePauseThumbnails } from '@/features/sync/hooks';

import EditorLayout from './EditorLayout';
import EditorStoreProvider from './store/EditorStoreProvider';

export default function EditorScreen({ route }: ScreenProps<'Editor'>): ReactElement {
  const course = useCourse(route.params.courseId);
  usePauseThumbnails();
  if (!course) return <CourseNotFound />;

  return (
    <EditorStoreProvider key={course.id} course={course}>
      <EditorLayout />
    </EditorStoreProvider>
  );
}
