import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Sheet from '@/components/Sheet';
import CourseTimePanel from '@/features/checks/CourseTimePanel';

import LegLengthsSwitch from '../panels/LegLengthsSwitch';
import { useEditorActions, useEditorStore } from '../store/useEditorStore';

export default function CourseTimeSheet(): ReactElement {
  const { t } = useTranslation();
  const { changeRules, closeSheet } = useEditorActions();
  const course = useEditorStore((state) => state.course);
  return (
    <Sheet title={t('editor.courseTimeTitle')} onClose={closeSheet}>
      <CourseTimePanel course={course} onChange={changeRules} />
      <LegLengthsSwitch />
    </Sheet>
  );
}
