import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import { useFormatters } from '@/components/useFormatters';
import { SPACING } from '@/constants/theme';
import SyncBadge from '@/features/sync/SyncBadge';

import { describeCourseClass } from '../describeCourseClass';
import type { CourseRecord } from '../store/courseRecord';

const VISIBLE_LABEL_COUNT = 3;

type Props = { record: CourseRecord };

export default function CourseCardDetails({ record }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatRingSize } = useFormatters();
  const { course } = record;
  const hiddenLabelCount = course.labels.length - VISIBLE_LABEL_COUNT;

  return (
    <View style={styles.details}>
      <AppText variant="heading" numberOfLines={2} style={styles.title}>
        {course.title}
      </AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        {describeCourseClass(course, t)}
      </AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        {course.eventDate ? formatDate(course.eventDate) : formatRingSize(course, course.units)}
      </AppText>
      <View style={styles.badges}>
        {course.labels.slice(0, VISIBLE_LABEL_COUNT).map((label, index) => (
          <Badge key={index} label={label} />
        ))}
        {hiddenLabelCount > 0 && <Badge label={`+${hiddenLabelCount}`} />}
        <SyncBadge record={record} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 1, flexShrink: 1 },
  title: { marginRight: SPACING.xxl },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: 6 },
});
