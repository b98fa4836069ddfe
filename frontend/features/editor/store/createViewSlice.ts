import { toggleItem } from '@/domain/arrays/toggleItem';
import { ALL_PATHS_VISIBLE } from '@/domain/course/pathKinds';
import type { Course } from '@/domain/course/types';

import type { SetEditorState, ViewActions, ViewState } from './editorState';
import { EMPTY_SELECTION } from './selection';

export function createViewSlice(
  set: SetEditorState,
  initialCourse: Course,
): ViewState & ViewActions {
  return {
    ...EMPTY_SELECTION,
    underlayCourse: null,
    mode: initialCourse.obstacles.length === 0 ? 'place' : 'select',
    paletteKind: initialCourse.type === 'hooper' ? 'hoop' : 'jump',
    pathTool: 'dog',
    isMultiSelect: false,
    visiblePaths: ALL_PATHS_VISIBLE,
    showLegLengths: false,
    isViewRotated: false,
    openSheetName: null,

    setMode: (mode) =>
      set((state) => ({
        ...EMPTY_SELECTION,
        mode,
        isMultiSelect: false,
        // A newly placed obstacle stays selected, so that its tools are one tap away.
        selectedIds: mode === 'select' ? state.selectedIds : EMPTY_SELECTION.selectedIds,
      })),
    setPaletteKind: (paletteKind) => set({ paletteKind }),
    setPathTool: (pathTool) =>
      set(({ visiblePaths }) => ({
        pathTool,
        selectedControlPointIndex: null,
        visiblePaths: pathTool === 'erase' ? visiblePaths : { ...visiblePaths, [pathTool]: true },
      })),

    toggleMultiSelect: () => set((state) => ({ isMultiSelect: !state.isMultiSelect })),
    setSelectedIds: (selectedIds) => set({ selectedIds }),
    selectAll: () =>
      set(({ course }) => ({
        ...EMPTY_SELECTION,
        mode: 'select',
        selectedIds: course.obstacles.map(({ id }) => id),
      })),
    toggleSelectedId: (obstacleId) =>
      set(({ selectedIds }) => ({ selectedIds: toggleItem(selectedIds, obstacleId) })),
    setSelectedNumber: (selectedNumber) => set({ selectedNumber, insertionNumber: null }),
    setInsertionNumber: (insertionNumber) => set({ insertionNumber }),
    setSelectedControlPointIndex: (selectedControlPointIndex) => set({ selectedControlPointIndex }),
    setHighlightedFinding: (highlightedFinding) => set({ highlightedFinding }),
    clearSelection: () => set(EMPTY_SELECTION),

    setUnderlayCourse: (underlayCourse) => set({ underlayCourse }),
    togglePathVisibility: (kind) =>
      set(({ visiblePaths }) => ({
        selectedControlPointIndex: null,
        visiblePaths: { ...visiblePaths, [kind]: !visiblePaths[kind] },
      })),
    toggleLegLengths: () => set((state) => ({ showLegLengths: !state.showLegLengths })),
    setViewRotated: (isViewRotated) => set({ isViewRotated }),
    toggleViewRotation: () => set((state) => ({ isViewRotated: !state.isViewRotated })),
    openSheet: (openSheetName) => set({ openSheetName }),
    closeSheet: () => set({ openSheetName: null }),
  };
}
