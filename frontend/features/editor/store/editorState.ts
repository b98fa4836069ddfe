import type { StoreApi } from 'zustand';

import type { PathVisibility } from '@/domain/course/pathKinds';
import type { Course, CourseRules, ObstacleKind, PathKind, Point } from '@/domain/course/types';
import type { EditRefusedError } from '@/domain/editing/EditRefusedError';
import type { HighlightedFinding } from '@/domain/rules/types';

import type { HistoryStep } from './history';
import type { ScreenAxis, ScreenDirection } from './screenDirections';

export type EditorMode = 'select' | 'place' | 'number' | 'paths';

/** 'dog' edits control points, 'handler' and 'judge' draw strokes, and 'erase' removes strokes. */
export type PathTool = PathKind | 'erase';

/** A pure edit. It returns its argument to change nothing, or throws `EditRefusedError`. */
export type CourseEdit = (course: Course) => Course;

export type EditorSheetName =
  | 'menu'
  | 'set'
  | 'inspector'
  | 'obstacles'
  | 'sequence'
  | 'courseTime'
  | 'checks'
  | 'mirror'
  | 'nesting'
  | 'underlayPicker'
  | 'share'
  | 'shortcuts';

/** The edited course and its undo history. */
export type DocumentState = {
  /** The committed course. `course.activeSet` is the set shown. */
  course: Course;
  /** The course under the finger. It is null outside a gesture. */
  previewCourse: Course | null;
  isGestureActive: boolean;
  undoStack: HistoryStep[];
  redoStack: HistoryStep[];
};

export type DocumentActions = {
  /** Applies and saves `edit` as one undo step. Returns false if it was refused or changed nothing. */
  applyEdit: (edit: CourseEdit) => boolean;
  beginGesture: () => void;
  /** Sets `previewCourse` to `edit` applied to the gesture's start course. */
  previewGesture: (edit: CourseEdit) => void;
  commitGesture: () => void;
  cancelGesture: () => void;
  undo: () => void;
  redo: () => void;
  /** Shows set `setNo`. This is not an edit. */
  showSet: (setNo: number) => void;
  /** Takes the library's copy of the course whenever that changes. */
  receiveCourse: (course: Course) => void;
  /** Calls `listener` before each edit, gesture and undo. Returns the unsubscribe function. */
  subscribeToEditStart: (listener: () => void) => () => void;
};

/** Tools, selection and view options. None of these is saved with the course. */
export type ViewState = {
  underlayCourse: Course | null;
  mode: EditorMode;
  paletteKind: ObstacleKind;
  pathTool: PathTool;
  isMultiSelect: boolean;
  selectedIds: string[];
  selectedNumber: number | null;
  /** The number that the next tapped obstacle gets, or null to append. */
  insertionNumber: number | null;
  selectedControlPointIndex: number | null;
  visiblePaths: PathVisibility;
  showLegLengths: boolean;
  /** When true, ring +x points up the screen and ring +y points left. */
  isViewRotated: boolean;
  highlightedFinding: HighlightedFinding | null;
  openSheetName: EditorSheetName | null;
};

export type ViewActions = {
  setUnderlayCourse: (underlayCourse: Course | null) => void;
  setMode: (mode: EditorMode) => void;
  setPaletteKind: (paletteKind: ObstacleKind) => void;
  setPathTool: (pathTool: PathTool) => void;
  toggleMultiSelect: () => void;
  setSelectedIds: (selectedIds: string[]) => void;
  selectAll: () => void;
  toggleSelectedId: (obstacleId: string) => void;
  setSelectedNumber: (selectedNumber: number | null) => void;
  setInsertionNumber: (insertionNumber: number | null) => void;
  setSelectedControlPointIndex: (selectedControlPointIndex: number | null) => void;
  /** Clears the selected obstacles, number and control point, and the highlighted finding. */
  clearSelection: () => void;
  togglePathVisibility: (kind: PathKind) => void;
  toggleLegLengths: () => void;
  setViewRotated: (isViewRotated: boolean) => void;
  toggleViewRotation: () => void;
  setHighlightedFinding: (highlightedFinding: HighlightedFinding | null) => void;
  openSheet: (sheetName: EditorSheetName) => void;
  closeSheet: () => void;
};

/** The edits that toolbars, sheets, shortcuts and taps share. */
export type ToolActions = {
  placeObstacle: (point: Point) => void;
  numberObstacle: (obstacleId: string) => void;
  editActiveSet: (edit: (course: Course, setNo: number) => Course) => void;
  changeRules: (changes: Partial<CourseRules>) => void;
  nudgeSelection: (direction: ScreenDirection, isLargeStep: boolean) => void;
  /** `degrees` is anticlockwise. */
  rotateSelection: (degrees: number) => void;
  flipSelection: (axis: ScreenAxis) => void;
  copySelection: () => void;
  /** Removes the selected control point, number or obstacles, depending on the mode. */
  deleteSelection: () => void;
};

export type EditorActions = DocumentActions & ViewActions & ToolActions;
export type EditorState = DocumentState & ViewState & EditorActions;

export type SetEditorState = StoreApi<EditorState>['setState'];
export type GetEditorState = () => EditorState;

export type EditorDependencies = {
  saveCourse: (course: Course) => void;
  setActiveSet: (courseId: string, setNo: number) => void;
  createId: () => string;
  playHaptic: () => void;
  onEditRefused: (error: EditRefusedError) => void;
  /** Called when a gesture's result is dropped because the course was replaced during the gesture. */
  onGestureDiscarded: () => void;
};
