import { useState } from 'react';

import { getEntries } from '@/domain/course/getEntries';
import type { Course, NumberEntry, Point } from '@/domain/course/types';
import { findStoredControlPoints } from '@/domain/path/manualDogPath';

import type { HistoryStep } from '../store/history';
import { useEditorStore } from '../store/useEditorStore';

type DismissedOffer = { points: Point[] | null; entries: NumberEntry[] };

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

/**
 * Offers "reset to auto" outside Paths mode, which has its own button. A dismissed offer returns when
 * a number changes, because a new side or turn has no effect on a manual path.
 */
export function usePathResetOffer(): { isOffered: boolean; dismissOffer: () => void } {
  const course = useEditorStore((state) => state.course);
  const undoStack = useEditorStore((state) => state.undoStack);
  const isPathsMode = useEditorStore((state) => state.mode === 'paths');
  const [dismissedOffer, setDismissedOffer] = useState<DismissedOffer | null>(null);
  const points = findOutdatedControlPoints(course, undoStack);
  const entries = getEntries(course, course.activeSet);
  const isDismissed = dismissedOffer?.points === points && dismissedOffer.entries === entries;
  return {
    isOffered: !isPathsMode && points !== null && !isDismissed,
    dismissOffer: () => setDismissedOffer({ points, entries }),
  };
}
