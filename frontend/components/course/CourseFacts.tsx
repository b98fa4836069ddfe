import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import { useFormatters } from '@/components/useFormatters';
import { SPACING } from '@/constants/theme';
import { getEntries } from '@/domain/course/getEntries';
import type { Course } from '@/domain/course/types';
import { isNumberable } from '@/domain/obstacles/obstacleSpecs';
import { buildDogPath } from '@/domain/path/buildDogPath';

type Props = { course: Course; setNo: number };

/** A course's figures and properties in two columns, without those that it lacks. */
export default function CourseFacts({ course, setNo }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDistance, formatHeight, formatRingSize } = useFormatters();
  const { units, height, eventDate } = course;
  const obstacleCount = course.obstacles.filter(({ kind }) => isNumberable(kind)).length;
  const { totalLength } = buildDogPath(course, setNo);

  const facts = [
    { label: t('common.facts.ringSize'), value: formatRingSize(course, units) },
    { label: t('common.facts.obstacleCount'), value: String(obstacleCount) },
    { label: t('common.pathKinds.dog'), value: totalLength && formatDistance(totalLength, units) },
    { label: t('common.facts.numberCount'), value: getEntries(course, setNo).length },
    { label: t('courses.fields.judge'), value: course.judge },
    { label: t('common.facts.height'), value: height && formatHeight(height, units) },
    { label: t('courses.fields.event'), value: course.event },
    { label: t('courses.fields.eventDate'), value: eventDate && formatDate(eventDate) },
    { label: t('courses.fields.club'), value: course.club },
  ].filter(({ value }) => Boolean(value));

  return (
    <View style={styles.grid}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={styles.fact}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="strong">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  // A value that is wider than its column takes a whole row.
  fact: { minWidth: '50%', maxWidth: '100%', paddingHorizontal: SPACING.xs },
});
