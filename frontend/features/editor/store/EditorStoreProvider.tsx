import { useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLayout } from '@/components/useLayout';
import { useToast } from '@/components/useToast';
import { useServices } from '@/context/ServicesContext';
import type { Course } from '@/domain/course/types';
import { useCourse, useCourseStore } from '@/features/courses/store/hooks';

import { createEditorStore } from './createEditorStore';
import { EditorStoreContext } from './useEditorStore';

/** A ring that is nearer to square gains too little from a turned view. */
const MIN_ROTATED_ASPECT_RATIO = 1.15;

type Props = { course: Course; children: ReactNode };

/** Creates the store of one open editor and connects it to the library in both directions. */
export default function EditorStoreProvider({ course, children }: Props): ReactElement {
  const { i18n } = useTranslation();
  const { createId, playHaptic } = useServices();
  const showToast = useToast();
  const courseStore = useCourseStore();
  const underlayCourse = useCourse(course.underlayCourseId) ?? null;
  const { isLandscape } = useLayout();
  const shouldRotateView = !isLandscape && course.width / course.length >= MIN_ROTATED_ASPECT_RATIO;
  const courseId = course.id;

  const [store] = useState(() =>
    createEditorStore(course, {
      saveCourse: courseStore.saveCourse,
      setActiveSet: courseStore.setActiveSet,
      createId,
      playHaptic,
      onEditRefused: ({ reason, limit }) =>
        showToast(i18n.t(`editor.refusals.${reason}`, { limit }), { isError: true }),
      onGestureDiscarded: () =>
        showToast(i18n.t('editor.notices.gestureDiscarded'), { isError: true }),
    }),
  );

  // A synchronous subscription leaves no moment in which an edit could start from a replaced course.
  useEffect(() => {
    function forwardCourse(): void {
      const record = courseStore.getRecord(courseId);
      if (record) store.getState().receiveCourse(record.course);
    }
    forwardCourse();
    return courseStore.subscribe(forwardCourse);
  }, [courseId, courseStore, store]);

  useLayoutEffect(
    () => store.getState().setUnderlayCourse(underlayCourse),
    [store, underlayCourse],
  );
  useLayoutEffect(
    () => store.getState().setViewRotated(shouldRotateView),
    [store, shouldRotateView],
  );

  return <EditorStoreContext value={store}>{children}</EditorStoreContext>;
}
