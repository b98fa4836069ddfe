import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeCourseClass } from '@/components/course/describeCourseClass';
import { useFormatters } from '@/components/useFormatters';
import { COLORS } from '@/constants/theme';
import type { Course } from '@/domain/course/types';

import PrintoutText from './PrintoutText';

const LONG_TITLE_LENGTH = 36;

type Props = { course: Course; isCrewCopy: boolean; scale: number };

export default function PrintoutHeader({ course, isCrewCopy, scale }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const subtitle = [course.event, course.club, course.eventDate && formatDate(course.eventDate)]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={{ gap: 8 * scale }}>
      <View style={[styles.row, { gap: 20 * scale }]}>
        <View style={styles.titles}>
          <PrintoutText
            variant={course.title.length > LONG_TITLE_LENGTH ? 'longTitle' : 'title'}
            scale={scale}
          >
            {course.title}
          </PrintoutText>
          {subtitle !== '' && (
            <PrintoutText variant="body" scale={scale}>
              {subtitle}
            </PrintoutText>
          )}
        </View>
        <View
          style={[
            styles.courseClass,
            { paddingHorizontal: 16 * scale, paddingVertical: 8 * scale, borderRadius: 10 * scale },
          ]}
        >
          <PrintoutText variant="value" scale={scale}>
            {describeCourseClass(course, t)}
          </PrintoutText>
          {isCrewCopy && (
            <PrintoutText variant="body" scale={scale}>
              {t('export.options.printoutTypes.crew')}
            </PrintoutText>
          )}
        </View>
      </View>
      <View style={[styles.divider, { height: 2 * scale }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
  courseClass: { maxWidth: '32%', backgroundColor: COLORS.primary },
  divider: { backgroundColor: COLORS.textStrong },
});
