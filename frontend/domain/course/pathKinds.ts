import { getEntries } from './getEntries';
import type { Course, PathKind } from './types';

export const PATH_KINDS: PathKind[] = ['dog', 'handler', 'judge'];

export function hasPath(course: Course, setNo: number, kind: PathKind): boolean {
  if (kind === 'dog') return getEntries(course, setNo).length > 1;
  return course.paths.some(
    (path) => path.setNo === setNo && path.kind === kind && path.points.length > 1,
  );
}
