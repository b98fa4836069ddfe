import { getEntries } from './getEntries';
import type { Course, PathKind } from './types';

/** A kind of path that is drawn freehand. */
export type StrokeKind = Exclude<PathKind, 'dog'>;

export type PathVisibility = Record<PathKind, boolean>;

export const PATH_KINDS: PathKind[] = ['dog', 'handler', 'judge'];

/** In drawing order. */
export const STROKE_KINDS: StrokeKind[] = ['judge', 'handler'];

export const ALL_PATHS_VISIBLE: PathVisibility = { dog: true, handler: true, judge: true };

export function hasPath(course: Course, setNo: number, kind: PathKind): boolean {
  if (kind === 'dog') return getEntries(course, setNo).length > 1;
  return course.paths.some(
    (path) => path.setNo === setNo && path.kind === kind && path.points.length > 1,
  );
}
