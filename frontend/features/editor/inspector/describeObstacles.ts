import type { TFunction } from 'i18next';

import { findObstacles } from '@/domain/course/findObstacles';
import { getObstacleNumbers } from '@/domain/course/getObstacleNumbers';
import type { Course, Obstacle } from '@/domain/course/types';

/** Returns the kind with the obstacle's numbers in the active set, such as "Jump · 11, 17". */
export function describeObstacle(course: Course, obstacle: Obstacle, t: TFunction): string {
  const name = t(`common.obstacles.${obstacle.kind}`);
  const numbers = getObstacleNumbers(course, course.activeSet, obstacle.id);
  return numbers.length > 0 ? `${name} · ${numbers.join(', ')}` : name;
}

export function describeSelection(course: Course, selectedIds: string[], t: TFunction): string {
  const obstacles = findObstacles(course, selectedIds);
  return obstacles.length === 1
    ? describeObstacle(course, obstacles[0], t)
    : t('editor.inspector.groupTitle', { count: obstacles.length });
}
