import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import CourseMap from '@/components/course-map/CourseMap';
import Icon from '@/components/Icon';
import { useFormatters } from '@/components/useFormatters';
import { useLayout } from '@/components/useLayout';
import { useMeasuredWidth } from '@/components/useMeasuredWidth';
import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';
import type { Course, Obstacle } from '@/domain/course/types';

import type { ConflictChoice } from '../engine/resolveConflict';
import type { VersionObstacles } from './findDesignDifferences';
import type { PropertyDifference } from './usePropertyDifferences';

const VERSION_ICONS = { mine: 'phone-portrait-outline', server: 'cloud-outline' } as const;
/** As fractions of the window's height. */
const MAX_MAP_HEIGHTS = { landscape: 0.5, portrait: 0.27 };

/** For example "2 × Jump, 1 × Tunnel". */
function describeObstacles(obstacles: Obstacle[], t: TFunction): string {
  const kinds = obstacles.map((obstacle) => obstacle.kind);
  return [...new Set(kinds)]
    .map(
      (kind) =>
        `${kinds.filter((other) => other === kind).length}\u00A0×\u00A0${t(`common.obstacles.${kind}`)}`,
    )
    .join(', ');
}

type Props = {
  version: ConflictChoice;
  course: Course;
  setNo: number;
  editedAt: string | null;
  obstacles: VersionObstacles;
  properties: PropertyDifference[];
  style?: StyleProp<ViewStyle>;
};

export default function VersionCard({
  version,
  course,
  setNo,
  editedAt,
  obstacles,
  properties,
  style,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const layout = useLayout();
  const { width, onLayout } = useMeasuredWidth();
  const maxMapHeight =
    layout.height * MAX_MAP_HEIGHTS[layout.isLandscape ? 'landscape' : 'portrait'];
  const { deletedAt } = course;

  const rows = properties.map((property) => ({ label: property.label, value: property[version] }));
  if (obstacles.exclusive.length > 0) {
    const value = describeObstacles(obstacles.exclusive, t);
    rows.push({ label: t('sync.conflict.exclusiveObstacles'), value });
  }

  return (
    <Card style={[styles.card, style]}>
      <View style={styles.header}>
        <View style={[styles.iconFrame, deletedAt !== null && styles.deletedIconFrame]}>
          {deletedAt ? (
            <Icon name="trash-outline" color="danger" />
          ) : (
            <Icon name={VERSION_ICONS[version]} />
          )}
        </View>
        <View style={styles.titles}>
          <AppText role="heading" variant="heading">
            {t(`sync.conflict.versions.${version}`)}
          </AppText>
          <AppText
            variant={deletedAt ? 'label' : 'caption'}
            color={deletedAt ? 'danger' : 'textSecondary'}
          >
            {deletedAt
              ? t('sync.conflict.deletedAt', { time: formatDateTime(deletedAt) })
              : editedAt && t('sync.conflict.editedAt', { time: formatDateTime(editedAt) })}
          </AppText>
        </View>
      </View>
      <View onLayout={onLayout} style={deletedAt !== null && styles.deletedMap}>
        {width > 0 && (
          <CourseMap
            course={course}
            setNo={setNo}
            width={width}
            height={Math.min((width * course.length) / course.width, maxMapHeight) + SPACING.sm}
            highlightedObstacleIds={[...obstacles.moved, ...obstacles.exclusive].map(
              ({ id }) => id,
            )}
            symbolScale={layout.isTablet ? 1 : 0.8}
          />
        )}
      </View>
      {rows.map(({ label, value }) => (
        <View key={label} accessible style={styles.row}>
          <AppText variant="caption" color="textSecondary" style={styles.rowLabel}>
            {label}
          </AppText>
          <AppText variant="label" style={styles.rowValue}>
            {value}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  iconFrame: { padding: 10, backgroundColor: COLORS.surfaceMuted, borderRadius: RADII.pill },
  deletedIconFrame: { backgroundColor: COLORS.dangerSurface },
  titles: { flex: 1 },
  deletedMap: { opacity: 0.45 },
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    borderTopColor: COLORS.border,
    borderTopWidth: SIZES.borderWidth,
  },
  rowLabel: { flex: 3 },
  rowValue: { flex: 4 },
});
