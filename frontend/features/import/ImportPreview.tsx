import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import ZoomableCourseMap from '@/components/course-map/ZoomableCourseMap';
import MapPanelScreen from '@/components/MapPanelScreen';
import RequestErrorNotice from '@/components/RequestErrorNotice';
import ScreenHeader from '@/components/ScreenHeader';
import { SPACING } from '@/constants/theme';
import type { Course, CourseType } from '@/domain/course/types';
import type { CourseImport } from '@/domain/import/types';

import ImportProgressScreen from './ImportProgressScreen';
import PreviewList from './PreviewList';
import { useCourseSaving } from './useCourseSaving';

type Props = {
  courseImport: CourseImport;
  onBack: () => void;
  onImported: (courses: Course[]) => void;
};

export default function ImportPreview({ courseImport, onBack, onImported }: Props): ReactElement {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [chosenTypes, setChosenTypes] = useState<Partial<Record<number, CourseType>>>({});
  const courses = courseImport.courses.map((course, index) => ({
    ...course,
    type: chosenTypes[index] ?? course.type,
  }));
  const { saveCourses, savedCount, isSaving, error } = useCourseSaving(courses, onImported);

  const progress = { completedCount: savedCount, totalCount: courses.length };
  if (isSaving)
    return <ImportProgressScreen title={t('import.progress.saving')} progress={progress} />;

  const selectedCourse = courseImport.courses[selectedIndex];
  const isTypeMissing = courseImport.warnings.some(
    (warning) => warning.code === 'unknownCourseType' && !chosenTypes[warning.courseIndex],
  );

  return (
    <MapPanelScreen
      maxMapHeightRatio={0.4}
      header={<ScreenHeader title={t('import.preview.title')} onBack={onBack} />}
      ringSize={courseImport.courses[0]}
      map={<ZoomableCourseMap key={selectedCourse.id} course={selectedCourse} />}
    >
      <PreviewList
        courseImport={courseImport}
        selectedIndex={selectedIndex}
        chosenTypes={chosenTypes}
        onSelect={setSelectedIndex}
        onChooseType={(index, type) => setChosenTypes({ ...chosenTypes, [index]: type })}
      />
      <View style={styles.footer}>
        <RequestErrorNotice error={error} />
        {savedCount > 0 && (
          <AppText variant="caption" isCentered>
            {t('import.preview.savedCount', progress)}
          </AppText>
        )}
        {isTypeMissing && (
          <AppText variant="caption" isCentered>
            {t('import.preview.typeRequired')}
          </AppText>
        )}
        <Button
          icon="download-outline"
          label={t('import.preview.confirm', { count: courses.length - savedCount })}
          isDisabled={isTypeMissing}
          onPress={saveCourses}
        />
      </View>
    </MapPanelScreen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.sm },
});
