import { getObstacleNumbers } from '@/domain/course/getObstacleNumbers';
import { COURSE_LIMITS } from '@/domain/course/limits';
import type { Course, Obstacle } from '@/domain/course/types';

import { compareByEquipment, groupByEquipment } from './equipment';

export type ChecklistItem = { obstacle: Obstacle; numbers: number[] };

type EquipmentCount = {
  /** Any one of the interchangeable obstacles. */
  obstacle: Obstacle;
  count: number;
};

function getSortNumber({ numbers }: ChecklistItem): number {
  return numbers[0] ?? COURSE_LIMITS.entriesPerSet + 1;
}

/** One item per physical obstacle: heavy ones first, then by kind, then by number in `setNo`. */
export function listChecklistItems(course: Course, setNo: number): ChecklistItem[] {
  return course.obstacles
    .map((obstacle) => ({ obstacle, numbers: getObstacleNumbers(course, setNo, obstacle.id) }))
    .sort(
      (first, second) =>
        compareByEquipment(first.obstacle, second.obstacle) ||
        getSortNumber(first) - getSortNumber(second),
    );
}

/** Counts interchangeable obstacles, heavy ones first. */
export function countEquipment(obstacles: Obstacle[]): EquipmentCount[] {
  return [...groupByEquipment(obstacles).values()]
    .map((group) => ({ obstacle: group[0], count: group.length }))
    .sort((first, second) => compareByEquipment(first.obstacle, second.obstacle));
}
