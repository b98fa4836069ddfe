import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import CourseMap from '@/components/course-map/CourseMap';
import { useMeasuredWidth } from '@/components/useMeasuredWidth';
import type { Course } from '@/domain/course/types';

const PREVIEW_HEIGHT = 220;

type Props = { course: Course };

export default function RingPreview({ course }: Props): ReactElement {
  const { width, onLayout } = useMeasuredWidth();
  return (
    <View aria-hidden onLayout={onLayout} style={styles.preview}>
      {width > 0 && (
        <CourseMap course={course} width={width} height={PREVIEW_HEIGHT} setNo={null} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: PREVIEW_HEIGHT },
});
