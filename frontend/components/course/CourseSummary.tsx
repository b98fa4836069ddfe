import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import CourseThumbnail from '@/components/course-map/CourseThumbnail';
import { SPACING } from '@/constants/theme';
import type { Course } from '@/domain/course/types';

type Props = { course: Course; description: string; trailing?: ReactNode };

/** A small map, the title and one line of text. */
export default function CourseSummary({ course, description, trailing }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <CourseThumbnail course={course} width={76} height={56} />
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={2}>
          {course.title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {description}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
