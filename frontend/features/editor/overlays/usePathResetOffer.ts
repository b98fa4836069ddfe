import { useState } from 'react';

import { getEntries } from '@/domain/course/getEntries';
import type { Course, Point } from '@/domain/course/types';
import { findStoredControlPoints } from '@/domain/path/manualDogPath';

import type { HistoryStep } from '../store/history';
import { useEditorStore } from '../store/useEditorStore';

/** Returns the active set's manual dog path if obstacles or numbers have changed since its last edit. */
function findOutdatedControlPoints(course: Course, undoStack: HistoryStep[]): Point[] | null {
  const setNo = course.activeSet;
  const controlPoints = findStoredControlPoints(course, setNo);
  if (!controlPoints) return null;
  const isOutdated = undoStack.some(
    ({ before }) =>
      findStoredControlPoints(before, setNo) === controlPoints &&
      (before.obstacles !== course.obstacles ||
        getEntries(before, setNo) !== getEntries(course, setNo)),
  );
  return isOutdated ? controlPoints : null;
}

/** Offers "reset to auto" once for each version of a manual dog path. Paths mode has its own button. */
export function usePathResetOffer(): { isOffered: boolean; dismissOffer: () => void } {
  const course = useEditorStore((state) => state.course);
  const undoStack = useEditorStore((state) => state.undoStack);
  const isPathsMode = useEditorStore((state) => state.mode === 'paths');
  const [dismissedPoints, setDismissedPoints] = useState<Point[] | null>(null);
  const outdatedPoints = findOutdatedControlPoints(course, undoStack);
  return {
    isOffered: !isPathsMode && outdatedPoints !== null && outdatedPoints !== dismissedPoints,
    dismissOffer: () => setDismissedPoints(outdatedPoints),
  };
}
