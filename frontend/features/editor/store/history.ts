import type { Course } from '@/domain/course/types';

export type HistoryStep = { before: Course; after: Course };

const MAX_UNDO_STEPS = 200;

/** The fields that undo restores, and the ring size for which they were valid. */
const DESIGN_FIELDS = [
  'obstacles',
  'numberSets',
  'paths',
  'rules',
  'underlayCourseId',
  'width',
  'length',
] as const;

export function pushHistoryStep(stack: HistoryStep[], step: HistoryStep): HistoryStep[] {
  return [...stack, step].slice(-MAX_UNDO_STEPS);
}

/** Compares by identity, so a pulled copy always differs and a change of properties does not. */
export function hasSameDesign(first: Course, second: Course): boolean {
  return DESIGN_FIELDS.every((field) => first[field] === second[field]);
}

/** Returns `course` with the design of `snapshot`. Its title and other properties are kept. */
export function restoreDesign(course: Course, snapshot: Course): Course {
  const { obstacles, numberSets, paths, rules, underlayCourseId } = snapshot;
  // A change to a set is only visible while that set is shown.
  const hasSetChanged = numberSets !== course.numberSets || paths !== course.paths;
  const activeSet = hasSetChanged ? snapshot.activeSet : course.activeSet;
  return { ...course, obstacles, numberSets, paths, rules, underlayCourseId, activeSet };
}
