import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MapScene } from '@/components/course-map/scene/types';
import { unprojectPoint, type Projection, type ScreenPoint } from '@/domain/camera/projection';
import type { Point } from '@/domain/course/types';

import type { EditorState } from '../store/editorState';
import { createDragGesture } from './gestures/createDragGesture';
import { applyTap } from './gestures/tapGesture';
import type { DragFeedback, DragGesture, GestureContext } from './gestures/types';

/** `pointer` is the finger's position. The state is null outside a drag. */
export type FeedbackStore = StoreApi<(DragFeedback & { pointer: Point }) | null>;

/** Turns the events of one pointer into edits. It has no dependency on React or native code. */
export type CanvasController = {
  feedbackStore: FeedbackStore;
  pressPointer: (position: ScreenPoint, projection: Projection, isModifierHeld?: boolean) => void;
  /** Ends a press that did not move. */
  tapPointer: (scene: MapScene) => void;
  /** Turns the press into a drag. Returns false if the drag edits nothing. */
  startDrag: () => boolean;
  updateDrag: (position: ScreenPoint) => void;
  /** Like `updateDrag`, but at most once per frame where only the latest position matters. */
  scheduleDragUpdate: (position: ScreenPoint) => void;
  finishDrag: () => void;
  /** Reverts a drag in progress and ignores the pointer until its next press. */
  cancelPointer: () => void;
};

type Press = { point: Point; projection: Projection; isModifierHeld: boolean };

type Drag = { gesture: DragGesture; projection: Projection; initialState: EditorState };

export function createCanvasController(
  store: StoreApi<EditorState>,
  playHaptic: () => void,
): CanvasController {
  const feedbackStore: FeedbackStore = createStore(() => null);
  let press: Press | null = null;
  let drag: Drag | null = null;
  let pendingPosition: ScreenPoint | null = null;

  function createContext({ projection, isModifierHeld }: Press): GestureContext {
    const editor = store.getState();
    return {
      editor,
      projection,
      extendsSelection: editor.isMultiSelect || isModifierHeld,
      playHaptic,
    };
  }

  function pressPointer(
    position: ScreenPoint,
    projection: Projection,
    isModifierHeld = false,
  ): void {
    press = { point: unprojectPoint(projection, position), projection, isModifierHeld };
  }

  function tapPointer(scene: MapScene): void {
    if (!press) return;
    applyTap(createContext(press), press.point, scene);
    press = null;
  }

  function startDrag(): boolean {
    if (!press) return false;
    // This can commit a typed value, so the state is read after it.
    store.getState().beginGesture();
    const context = createContext(press);
    const gesture = createDragGesture(context, press.point);
    const { editor, projection } = context;
    press = null;
    if (gesture) drag = { gesture, projection, initialState: editor };
    else editor.cancelGesture();
    return gesture !== null;
  }

  /** Escape, undo or a change of set ends the store's gesture while the pointer is still down. */
  function clearAbandonedDrag(): void {
    if (!store.getState().isGestureActive) clearDrag();
  }

  function updateDrag(position: ScreenPoint): void {
    clearAbandonedDrag();
    if (!drag) return;
    const pointer = unprojectPoint(drag.projection, position);
    feedbackStore.setState({ ...drag.gesture.update(pointer), pointer }, true);
  }

  function flushDragUpdate(): void {
    if (pendingPosition) updateDrag(pendingPosition);
    pendingPosition = null;
  }

  function scheduleDragUpdate(position: ScreenPoint): void {
    if (!drag) return;
    if (drag.gesture.needsEveryPoint) {
      updateDrag(position);
      return;
    }
    if (!pendingPosition) requestAnimationFrame(flushDragUpdate);
    pendingPosition = position;
  }

  function clearDrag(): void {
    drag = null;
    pendingPosition = null;
    feedbackStore.setState(null, true);
  }

  function finishDrag(): void {
    flushDragUpdate();
    clearAbandonedDrag();
    if (!drag) return;
    store.getState().commitGesture();
    drag.gesture.finish?.(store.getState().course !== drag.initialState.course);
    clearDrag();
  }

  function cancelPointer(): void {
    press = null;
    if (!drag) return;
    const { selectedIds, selectedNumber, selectedControlPointIndex } = drag.initialState;
    store.setState({ selectedIds, selectedNumber, selectedControlPointIndex });
    store.getState().cancelGesture();
    clearDrag();
  }

  return {
    feedbackStore,
    pressPointer,
    tapPointer,
    startDrag,
    updateDrag,
    scheduleDragUpdate,
    finishDrag,
    cancelPointer,
  };
}
