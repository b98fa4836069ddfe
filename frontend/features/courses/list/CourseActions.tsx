import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SheetAction } from '@/components/ActionSheet';
import ConfirmDialog from '@/components/ConfirmDialog';
import ListRow from '@/components/ListRow';
import Sheet from '@/components/Sheet';
import { useToast } from '@/components/useToast';
import { useServices } from '@/context/ServicesContext';
import { duplicateCourse } from '@/domain/course/duplicateCourse';
import { useCreateNextCourse } from '@/features/editor/useCreateNextCourse';
import ShareSheet from '@/features/sharing/ShareSheet';

import { useCourseActions, useCourseRecord } from '../store/hooks';

type CourseRouteName = 'Conflict' | 'Build' | 'Export' | 'Properties';
type Props = { courseId: string; canCompare: boolean; onCompare: () => void; onClose: () => void };

/** The menu of one course, and the sheet or dialog that a menu item leads to. */
export default function CourseActions({
  courseId,
  canCompare,
  onCompare,
  onClose,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { createId } = useServices();
  const { saveCourse, deleteCourse } = useCourseActions();
  const createNextCourse = useCreateNextCourse();
  const record = useCourseRecord(courseId);
  const [step, setStep] = useState<'menu' | 'share' | 'confirmDelete'>('menu');
  if (!record) return null;
  const { course } = record;

  const closeAndRun = (action: () => void): void => {
    onClose();
    action();
  };
  const openRoute = (routeName: CourseRouteName): void =>
    closeAndRun(() => navigation.navigate(routeName, { courseId }));
  const saveDuplicate = (): void => {
    const duplicate = duplicateCourse(course, createId(), t('courses.actions.copySuffix'));
    saveCourse(duplicate);
    showToast(t('courses.actions.duplicated', { title: duplicate.title }));
  };

  if (step === 'share') return <ShareSheet courseId={courseId} onClose={onClose} />;

  if (step === 'confirmDelete') {
    return (
      <ConfirmDialog
        title={t('courses.actions.confirmDeleteTitle')}
        message={t('courses.actions.confirmDeleteMessage', { title: course.title })}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => closeAndRun(() => deleteCourse(courseId))}
        onClose={onClose}
      />
    );
  }

  const actions: SheetAction[] = [
    {
      icon: 'hammer-outline',
      label: t('courses.actions.build'),
      onPress: () => openRoute('Build'),
    },
    {
      icon: 'git-compare-outline',
      label: t('courses.actions.compare'),
      isDisabled: !canCompare,
      onPress: () => closeAndRun(onCompare),
    },
    {
      icon: 'image-outline',
      label: t('courses.actions.export'),
      onPress: () => openRoute('Export'),
    },
    { icon: 'link-outline', label: t('common.share'), onPress: () => setStep('share') },
    {
      icon: 'document-text-outline',
      label: t('courses.properties.title'),
      onPress: () => openRoute('Properties'),
    },
    {
      icon: 'copy-outline',
      label: t('courses.actions.duplicate'),
      onPress: () => closeAndRun(saveDuplicate),
    },
    {
      icon: 'layers-outline',
      label: t('courses.actions.nextCourse'),
      onPress: () => closeAndRun(() => createNextCourse(course)),
    },
    {
      icon: 'trash-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => setStep('confirmDelete'),
    },
  ];

  return (
    <Sheet title={course.title} onClose={onClose}>
      {record.syncState === 'conflict' && (
        <ListRow
          icon="warning-outline"
          label={t('courses.actions.resolveConflict')}
          isDestructive
          onPress={() => openRoute('Conflict')}
        />
      )}
      {!course.deletedAt && (
        <View>
          {actions.map((action) => (
            <ListRow key={action.label} {...action} />
          ))}
        </View>
      )}
    </Sheet>
  );
}
