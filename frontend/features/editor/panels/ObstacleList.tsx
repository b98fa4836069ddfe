import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import ObstacleIcon from '@/components/course-map/ObstacleIcon';
import EmptyState from '@/components/EmptyState';
import ListRow from '@/components/ListRow';
import { useFormatters } from '@/components/useFormatters';
import { SPACING } from '@/constants/theme';
import { findObstacle } from '@/domain/course/findObstacles';
import type { Course, Obstacle } from '@/domain/course/types';

import { describeObstacle } from '../inspector/describeObstacles';
import { getActiveEntries } from '../store/selection';
import { useEditorStore } from '../store/useEditorStore';

type Props = { onSelect: (obstacleId: string) => void };

/** Returns the numbered obstacles in running order, then the others. */
function sortByRunningOrder(course: Course): Obstacle[] {
  const numberedObstacles = getActiveEntries({ course }).flatMap(
    ({ obstacleId }) => findObstacle(course, obstacleId) ?? [],
  );
  return [...new Set([...numberedObstacles, ...course.obstacles])];
}

export default function ObstacleList({ onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const course = useEditorStore((state) => state.course);

  return (
    <FlatList
      data={sortByRunningOrder(course)}
      initialNumToRender={14}
      windowSize={3}
      contentContainerStyle={styles.list}
      renderItem={({ item: obstacle }) => (
        <ListRow
          icon={<ObstacleIcon kind={obstacle.kind} size={32} />}
          label={describeObstacle(course, obstacle, t)}
          description={t('editor.obstacleList.position', {
            x: formatDistance(obstacle.x, course.units),
            y: formatDistance(obstacle.y, course.units),
          })}
          onPress={() => onSelect(obstacle.id)}
        />
      )}
      ListEmptyComponent={<EmptyState isCompact title={t('editor.obstacleList.empty')} />}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACING.sm },
});
