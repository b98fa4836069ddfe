import { screen } from '@testing-library/react-native';

import type { Course } from '@/domain/course/types';

import { layOutCanvas } from './canvasGestures';
import { renderApp, type RenderedApp } from './renderApp';

/** Renders the whole app with `course` open in the editor, ready for gestures. */
export async function renderEditor(
  course: Course,
  otherCourses: Course[] = [],
): Promise<RenderedApp> {
  const app = await renderApp({ courses: [course, ...otherCourses], path: `/course/${course.id}` });
  await screen.findByRole('heading', { name: course.title });
  await layOutCanvas();
  return app;
}
