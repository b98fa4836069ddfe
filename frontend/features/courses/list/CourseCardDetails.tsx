import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import { describeCourseClass } from '@/components/course/describeCourseClass';
import { useFormatters } from '@/components/useFormatters';
import { SPACING } from '@/constants/theme';
import SyncBadge from '@/features/sync/SyncBadge';

import type { CourseRecord } from '../store/courseRecord';
import { selectVisibleLabels } from './selectVisibleLabels';

type Props = { record: CourseRecord };

export default function CourseCardDetails({ record }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatRingSize } = useFormatters();
  const { course } = record;
  const visibleLabels = selectVisibleLabels(course.labels);
  const hiddenLabelCount = course.labels.length - visibleLabels.length;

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
        {visibleLabels.map((label, index) => (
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
