import type { PathVisibility } from '@/domain/course/pathKinds';
import type { Course } from '@/domain/course/types';

export type ExportOptions = {
  /** A crew copy shows coordinates and equipment, and nothing that reveals the sequence. */
  printoutType: 'course' | 'crew';
  setNo: number;
  visiblePaths: PathVisibility;
  showLegLengths: boolean;
  showCourseTimes: boolean;
  showLabels: boolean;
};

/** `hiddenPaths` is a comma-separated list of path kinds. */
export function createExportOptions(course: Course, hiddenPaths = ''): ExportOptions {
  const hiddenKinds = hiddenPaths.split(',');
  return {
    printoutType: 'course',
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
