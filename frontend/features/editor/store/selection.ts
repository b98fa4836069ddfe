import { findObstacles } from '@/domain/course/findObstacles';
import { getEntries } from '@/domain/course/getEntries';
import type { Course, NumberEntry } from '@/domain/course/types';

import type { EditorState } from './editorState';

type Selection = Pick<
  EditorState,
  | 'selectedIds'
  | 'selectedNumber'
  | 'insertionNumber'
  | 'selectedControlPointIndex'
  | 'highlightedFinding'
>;

export const EMPTY_SELECTION: Selection = {
  selectedIds: [],
  selectedNumber: null,
  insertionNumber: null,
  selectedControlPointIndex: null,
  highlightedFinding: null,
};

export function hasSelection(state: Selection): boolean {
  return (
    state.selectedIds.length > 0 ||
    state.selectedNumber !== null ||
    state.insertionNumber !== null ||
    state.selectedControlPointIndex !== null ||
    state.highlightedFinding !== null
  );
}

export function getActiveEntries({ course }: Pick<EditorState, 'course'>): NumberEntry[] {
  return getEntries(course, course.activeSet);
}

export function getSelectedEntry(state: EditorState): NumberEntry | undefined {
  return state.selectedNumber === null
    ? undefined
    : getActiveEntries(state)[state.selectedNumber - 1];
}

function countControlPoints({ paths, activeSet }: Course): number {
  return paths.find(({ setNo, kind }) => setNo === activeSet && kind === 'dog')?.points.length ?? 0;
}

/** Returns the part of the selection that still names the same things once `course` is shown. */
export function reconcileSelection(state: EditorState, course: Course): Selection {
  const existingIds = findObstacles(course, state.selectedIds).map(({ id }) => id);
  const isSameSet = course.activeSet === state.course.activeSet;
  const hasSameNumbers =
    isSameSet && getActiveEntries({ course }).length === getActiveEntries(state).length;
  const hasSameControlPoints =
    isSameSet && countControlPoints(course) === countControlPoints(state.course);
  return {
    selectedIds: existingIds.length === state.selectedIds.length ? state.selectedIds : existingIds,
    selectedNumber: hasSameNumbers ? state.selectedNumber : null,
    insertionNumber: hasSameNumbers ? state.insertionNumber : null,
    selectedControlPointIndex: hasSameControlPoints ? state.selectedControlPointIndex : null,
    highlightedFinding: null,
  };
}
