import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '@/components/Screen';
import ScreenHeader from '@/components/ScreenHeader';
import type { ScreenProps } from '@/config/routes';
import { SIZES } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import type { Course } from '@/domain/course/types';
import type { ImportProgress } from '@/domain/import/parseCoursesIncrementally';

import ImportPreview from './ImportPreview';
import ImportProgressScreen from './ImportProgressScreen';
import ImportSourceForm from './ImportSourceForm';
import { readCourseImport, type ImportInput } from './readCourseImport';

export default function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const [text, setText] = useState('');
  const [progress, setProgress] = useState<ImportProgress | null>(null);

  const reading = useMutation({
    mutationFn: (input: ImportInput) =>
      readCourseImport(input, { createId, fallbackTitle: t('import.fallbackTitle') }, setProgress),
    onMutate: () => setProgress(null),
  });

  function changeText(nextText: string): void {
    setText(nextText);
    reading.reset();
  }

  function openCourses(courses: Course[]): void {
    if (courses.length === 1) navigation.replace('Editor', { courseId: courses[0].id });
    else navigation.popTo('CourseList');
  }

  if (reading.isPending && progress) {
    return <ImportProgressScreen title={t('import.progress.reading')} progress={progress} />;
  }

  if (reading.isSuccess) {
    return (
      <ImportPreview courseImport={reading.data} onBack={reading.reset} onImported={openCourses} />
    );
  }

  return (
    <Screen maxWidth={SIZES.pageMaxWidth}>
      <ScreenHeader title={t('import.title')} />
      <ImportSourceForm text={text} reading={reading} onChangeText={changeText} />
    </Screen>
  );
}
