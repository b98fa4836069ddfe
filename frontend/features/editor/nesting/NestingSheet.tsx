import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ActionSheet, { type SheetAction } from '@/components/ActionSheet';

import { useEditorActions, useEditorStore } from '../store/useEditorStore';
import UnderlayPickerSheet from './UnderlayPickerSheet';

export default function NestingSheet(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { applyEdit, openSheet, closeSheet } = useEditorActions();
  const courseId = useEditorStore((state) => state.course.id);
  const underlayCourse = useEditorStore((state) => state.underlayCourse);
  if (!underlayCourse) return <UnderlayPickerSheet />;

  const actions: SheetAction[] = [
    {
      icon: 'git-compare-outline',
      label: t('editor.nesting.openPlan'),
      onPress: () =>
        navigation.navigate('Compare', {
          sourceCourseId: underlayCourse.id,
          targetCourseId: courseId,
        }),
    },
    {
      icon: 'layers-outline',
      label: t('editor.nesting.change'),
      description: t('editor.nesting.current', { title: underlayCourse.title }),
      onPress: () => openSheet('underlayPicker'),
    },
    {
      icon: 'eye-off-outline',
      label: t('editor.nesting.remove'),
      onPress: () => applyEdit((course) => ({ ...course, underlayCourseId: null })),
    },
  ];
  return <ActionSheet title={t('editor.nesting.title')} actions={actions} onClose={closeSheet} />;
}
