import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import Card from '@/components/Card';
import MeasuredView from '@/components/course-map/camera/MeasuredView';
import CourseMap from '@/components/course-map/CourseMap';
import Icon from '@/components/Icon';
import { SPACING } from '@/constants/theme';
import type { Course } from '@/domain/course/types';

type Props = {
  /** Null while the ring size is invalid. */
  course: Course | null;
  style?: StyleProp<ViewStyle>;
};

export default function RingPreview({ course, style }: Props): ReactElement {
  return (
    <Card aria-hidden style={[styles.preview, style]}>
      {course ? (
        <MeasuredView testID="ring-preview">
          {(viewSize) => <CourseMap course={course} {...viewSize} setNo={null} />}
        </MeasuredView>
      ) : (
        <Icon name="resize" size={56} color="borderStrong" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', justifyContent: 'center', padding: SPACING.sm },
});
