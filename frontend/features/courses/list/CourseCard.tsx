import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '@/components/Card';
import Checkbox from '@/components/Checkbox';
import CourseThumbnail from '@/components/course-map/CourseThumbnail';
import { getSelectionProps } from '@/components/getSelectionProps';
import IconButton from '@/components/IconButton';
import { SIZES, SPACING } from '@/constants/theme';

import type { CourseRecord } from '../store/courseRecord';
import { useCourseRecord } from '../store/hooks';
import CourseCardDetails from './CourseCardDetails';

export const CARD_MARGIN = 5;

const THUMBNAIL_SIZES = { row: { width: 120, height: 92 }, tile: { width: 236, height: 156 } };

type Props = {
  courseId: string;
  shape: 'row' | 'tile';
  isPicking: boolean;
  isPicked: boolean;
  onPress: (record: CourseRecord) => void;
  onOpenMenu: (courseId: string) => void;
};

export default function CourseCard({
  courseId,
  shape,
  isPicking,
  isPicked,
  onPress,
  onOpenMenu,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const record = useCourseRecord(courseId);
  if (!record) return null;

  return (
    <View style={styles.cell}>
      <Card
        {...getSelectionProps(isPicking ? 'checkbox' : 'button', isPicked)}
        isSelected={isPicked}
        onPress={() => onPress(record)}
        style={[styles.card, shape === 'row' && styles.rowCard]}
      >
        <View aria-hidden style={styles.thumbnail}>
          <CourseThumbnail course={record.course} {...THUMBNAIL_SIZES[shape]} />
        </View>
        <CourseCardDetails record={record} />
      </Card>
      <View
        style={[styles.corner, shape === 'tile' && styles.tileCorner, isPicking && styles.passive]}
      >
        {isPicking ? (
          <Checkbox isChecked={isPicked} size={24} />
        ) : (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('courses.actions.open', { title: record.course.title })}
            variant="plain"
            onPress={() => onOpenMenu(courseId)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, margin: CARD_MARGIN },
  card: { flexGrow: 1, gap: SPACING.md, padding: 10 },
  rowCard: { flexDirection: 'row' },
  thumbnail: { alignSelf: 'center', pointerEvents: 'none' },
  corner: {
    position: 'absolute',
    top: 2,
    right: 2,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tileCorner: { marginTop: THUMBNAIL_SIZES.tile.height + SPACING.md },
  passive: { pointerEvents: 'none' },
});
