import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Course } from '@/domain/course/types';
import CoursePickerSheet from '@/features/courses/CoursePickerSheet';

import { useEditorActions, useEditorStore } from '../store/useEditorStore';

export default function UnderlayPickerSheet(): ReactElement {
  const { t } = useTranslation();
  const { applyEdit, closeSheet } = useEditorActions();
  const courseId = useEditorStore((state) => state.course.id);

  function selectUnderlay({ id }: Course): void {
    applyEdit((course) =>
      course.underlayCourseId === id ? course : { ...course, underlayCourseId: id },
    );
    closeSheet();
  }

  return (
    <CoursePickerSheet
      title={t('editor.nesting.pickerTitle')}
      excludedCourseId={courseId}
      onSelect={selectUnderlay}
      onClose={closeSheet}
    />
  );
}
