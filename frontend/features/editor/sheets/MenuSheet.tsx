import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ActionSheet, { type SheetAction } from '@/components/ActionSheet';
import { useServices } from '@/context/ServicesContext';

import { useEditorActions, useEditorStore } from '../store/useEditorStore';
import { useCreateNextCourse } from '../useCreateNextCourse';
import { useOpenExport } from '../useOpenExport';

export default function MenuSheet(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { desktopInput } = useServices();
  const openExport = useOpenExport();
  const createNextCourse = useCreateNextCourse();
  const { openSheet, closeSheet } = useEditorActions();
  const course = useEditorStore((state) => state.course);
  const underlayCourse = useEditorStore((state) => state.underlayCourse);
  const params = { courseId: course.id };

  const actions: SheetAction[] = [
    {
      icon: 'document-text-outline',
      label: t('courses.properties.title'),
      onPress: () => navigation.navigate('Properties', params),
    },
    { icon: 'image-outline', label: t('editor.menu.export'), onPress: openExport },
    { icon: 'link-outline', label: t('common.share'), onPress: () => openSheet('share') },
    {
      icon: 'hammer-outline',
      label: t('courses.actions.build'),
      onPress: () => navigation.navigate('Build', params),
    },
    { icon: 'list', label: t('editor.obstacleList.title'), onPress: () => openSheet('obstacles') },
    {
      icon: 'swap-horizontal',
      label: t('editor.menu.mirror'),
      isDisabled: course.obstacles.length === 0,
      onPress: () => openSheet('mirror'),
    },
    {
      icon: 'duplicate-outline',
      label: t('courses.actions.nextCourse'),
      onPress: () => createNextCourse(course),
    },
    {
      icon: 'layers-outline',
      label: t('editor.menu.underlay'),
      description: underlayCourse
        ? t('editor.nesting.current', { title: underlayCourse.title })
        : undefined,
      onPress: () => openSheet('nesting'),
    },
  ];
  if (desktopInput) {
    actions.push({
      icon: 'help-circle-outline',
      label: t('editor.shortcuts.title'),
      onPress: () => openSheet('shortcuts'),
    });
  }
  return <ActionSheet title={course.title} actions={actions} onClose={closeSheet} />;
}
