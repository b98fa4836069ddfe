import type { Course } from '@/domain/course/types';
import { assertCourseSize } from '@/domain/editing/assertCourseSize';
import { EditRefusedError } from '@/domain/editing/EditRefusedError';

import type {
  CourseEdit,
  DocumentActions,
  DocumentState,
  EditorDependencies,
  GetEditorState,
  SetEditorState,
} from './editorState';
import { hasSameDesign, pushHistoryStep, restoreDesign } from './history';
import { reconcileSelection } from './selection';

function tryEdit(edit: CourseEdit, course: Course): Course | EditRefusedError {
  try {
    return edit(course);
  } catch (error) {
    if (error instanceof EditRefusedError) return error;
    throw error;
  }
}

function addSizeCheck(edit: CourseEdit): CourseEdit {
  return (course) => {
    const editedCourse = edit(course);
    assertCourseSize(editedCourse, course);
    return editedCourse;
  };
}

export function createDocumentSlice(
  set: SetEditorState,
  get: GetEditorState,
  initialCourse: Course,
  dependencies: EditorDependencies,
): DocumentState & DocumentActions {
  let gestureEdit: CourseEdit | null = null;
  /** A course that arrived during the active gesture. */
  let deferredCourse: Course | null = null;
  const editStartListeners = new Set<() => void>();

  function showCourse(course: Course, changes?: Partial<DocumentState>): void {
    set({ course, ...reconcileSelection(get(), course), ...changes });
  }

  function commitCourse(course: Course, changes: Partial<DocumentState>): void {
    if (course.deletedAt !== null) return;
    showCourse(course, changes);
    dependencies.saveCourse(course);
  }

  function receiveCourse(course: Course): void {
    const state = get();
    if (course === state.course) return;
    if (state.isGestureActive) deferredCourse = course;
    else if (hasSameDesign(course, state.course)) showCourse(course);
    else showCourse(course, { undoStack: [], redoStack: [] });
  }

  function endGesture(): void {
    if (!get().isGestureActive) return;
    const receivedCourse = deferredCourse;
    gestureEdit = null;
    deferredCourse = null;
    set({ isGestureActive: false, previewCourse: null });
    if (receivedCourse) receiveCourse(receivedCourse);
  }

  /** Lets a field commit its typed value first, because a touch elsewhere does not blur it. */
  function prepareEdit(): void {
    endGesture();
    editStartListeners.forEach((listener) => listener());
  }

  function applyEdit(edit: CourseEdit): boolean {
    prepareEdit();
    const { course, undoStack } = get();
    const result = tryEdit(addSizeCheck(edit), course);
    if (result instanceof EditRefusedError) {
      dependencies.onEditRefused(result);
      return false;
    }
    if (result === course) return false;

    const step = { before: course, after: result };
    commitCourse(result, {
      undoStack: pushHistoryStep(undoStack, step),
      redoStack: [],
    });
    return true;
  }

  return {
    course: initialCourse,
    previewCourse: null,
    isGestureActive: false,
    undoStack: [],
    redoStack: [],

    applyEdit,
    receiveCourse,
    cancelGesture: endGesture,

    subscribeToEditStart: (listener) => {
      editStartListeners.add(listener);
      return () => editStartListeners.delete(listener);
    },

    beginGesture: () => {
      prepareEdit();
      set({ isGestureActive: true });
    },

    previewGesture: (edit) => {
      if (!get().isGestureActive) return;
      gestureEdit = edit;
      // The last valid preview stays. A refusal is only reported if the gesture ends on it.
      const result = tryEdit(edit, get().course);
      if (!(result instanceof EditRefusedError)) set({ previewCourse: result });
    },

    commitGesture: () => {
      const edit = gestureEdit;
      const isStale = deferredCourse !== null;
      endGesture();
      if (!edit) return;
      if (isStale) dependencies.onGestureDiscarded();
      else applyEdit(edit);
    },

    undo: () => {
      prepareEdit();
      const { course, undoStack, redoStack } = get();
      const step = undoStack.at(-1);
      if (!step) return;
      commitCourse(restoreDesign(course, step.before), {
        undoStack: undoStack.slice(0, -1),
        redoStack: [...redoStack, step],
      });
    },

    redo: () => {
      endGesture();
      const { course, undoStack, redoStack } = get();
      const step = redoStack.at(-1);
      if (!step) return;
      commitCourse(restoreDesign(course, step.after), {
        undoStack: [...undoStack, step],
        redoStack: redoStack.slice(0, -1),
      });
    },

    showSet: (setNo) => {
      endGesture();
      showCourse({ ...get().course, activeSet: setNo });
      dependencies.setActiveSet(initialCourse.id, setNo);
    },
  };
}
