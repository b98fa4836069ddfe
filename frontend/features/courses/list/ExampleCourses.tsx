import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import CourseThumbnail from '@/components/course-map/CourseThumbnail';
import { useLayout } from '@/components/useLayout';
import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { COURSE_TYPES } from '@/domain/course/enumValues';
import type { Course } from '@/domain/course/types';
import { createExampleCourse } from '@/domain/examples/createExampleCourse';
import { useCurrentUser } from '@/features/auth/session/hooks';

import { useCourseActions } from '../store/hooks';
import { useListLayout } from './useListLayout';

const PHONE_THUMBNAIL_SIZE = { width: 86, height: 64 };
const TABLET_THUMBNAIL_SIZE = { width: 164, height: 112 };
const WIDE_TABLET_THUMBNAIL_SIZE = { width: 204, height: 140 };

export default function ExampleCourses(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const { isWide } = useListLayout();
  const tabletThumbnailSize = isWide ? WIDE_TABLET_THUMBNAIL_SIZE : TABLET_THUMBNAIL_SIZE;
  const { createId } = useServices();
  const { units } = useCurrentUser();
  const { saveCourse } = useCourseActions();

  const exampleCourses = useMemo(
    () =>
      COURSE_TYPES.map((type) =>
        createExampleCourse(type, {
          title: t(`courses.empty.exampleTitles.${type}`),
          units,
          createId,
        }),
      ),
    [t, units, createId],
  );

  function openExample(exampleCourse: Course): void {
    const courseId = createId();
    saveCourse({ ...exampleCourse, id: courseId });
    navigation.navigate('Editor', { courseId });
  }

  return (
    <>
      <AppText color="textSecondary" isCentered>
        {t('courses.empty.examples')}
      </AppText>
      <View style={styles.cards}>
        {exampleCourses.map((course) => (
          <Card
            key={course.type}
            aria-label={course.title}
            onPress={() => openExample(course)}
            style={styles.card}
          >
            <CourseThumbnail
              course={course}
              {...(isTablet ? tabletThumbnailSize : PHONE_THUMBNAIL_SIZE)}
            />
            <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE.toolbar}>
              {t(`common.courseTypes.${course.type}`)}
            </AppText>
          </Card>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: SPACING.sm },
  card: { alignItems: 'center', gap: SPACING.xs, padding: 7 },
});
