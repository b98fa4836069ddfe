import { getEntries } from '@/domain/course/getEntries';
import type { Course, PathKind } from '@/domain/course/types';

export const PATH_KINDS: PathKind[] = ['dog', 'handler', 'judge'];

export type ExportOptions = {
  /** A crew copy shows coordinates and equipment, and nothing that reveals the sequence. */
  sheetType: 'course' | 'crew';
  setNo: number;
  visiblePaths: Record<PathKind, boolean>;
  showLegLengths: boolean;
  showCourseTimes: boolean;
  showLabels: boolean;
};

export function hasPath(course: Course, setNo: number, kind: PathKind): boolean {
  if (kind === 'dog') return getEntries(course, setNo).length > 1;
  return course.paths.some(
    (path) => path.setNo === setNo && path.kind === kind && path.points.length > 1,
  );
}

/** `hiddenPaths` is a comma-separated list of path kinds. */
export function createExportOptions(course: Course, hiddenPaths = ''): ExportOptions {
  const hiddenKinds = hiddenPaths.split(',');
  return {
    sheetType: 'course',
    setNo: course.activeSet,
    visiblePaths: {
      dog: !hiddenKinds.includes('dog'),
      handler: !hiddenKinds.includes('handler'),
      judge: !hiddenKinds.includes('judge'),
    },
    showLegLengths: false,
    showCourseTimes: false,
    showLabels: false,
  };
}
