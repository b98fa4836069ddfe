import { getObstacleNumbers } from '@/domain/course/getObstacleNumbers';
import type { Course } from '@/domain/course/types';

/** `number` tells the passages of a repeated obstacle apart. It is null for an unnumbered one. */
export type BuildSelection = { obstacleId: string; number: number | null };

/** Keeps `selection` on its obstacle after a change of set or a renumbering on another device. */
export function resolveSelection(
  selection: BuildSelection,
  course: Course,
  setNo: number,
): BuildSelection {
  const numbers = getObstacleNumbers(course, setNo, selection.obstacleId);
  const isCurrent = numbers.some((number) => number === selection.number);
  return isCurrent ? selection : { ...selection, number: numbers[0] ?? null };
}
