import type { Projection } from '@/domain/camera/projection';
import type { StrokeKind } from '@/domain/course/pathKinds';
import type { Point } from '@/domain/course/types';

import type { EditorState } from '../../store/editorState';
import type { SelectionHandle } from '../selectionHandles';

/** The line that the finger has drawn. */
export type Trace = { type: 'lasso' | 'erase' | StrokeKind; points: Point[] };

/** A value shown above the finger. */
export type Readout =
  | { type: 'position'; position: Point }
  | { type: 'angle'; degrees: number }
  | { type: 'length'; metres: number };

/** What the canvas draws for a drag, besides the previewed course. */
export type DragFeedback = { trace?: Trace; readout?: Readout; handle?: SelectionHandle };

export type DragGesture = {
  /** Previews the result of the finger being at `point`. */
  update: (point: Point) => DragFeedback;
  /** Runs after the finger has lifted. `hasChanged` is true if the preview changed the course. */
  finish?: (hasChanged: boolean) => void;
  /** True if the result depends on the finger's whole route, not just on its last position. */
  needsEveryPoint?: boolean;
};

export type GestureContext = {
  /** The editor's state when the gesture started. */
  editor: EditorState;
  projection: Projection;
  /** True in multi-select, or while Shift, Control or Command is held. */
  extendsSelection: boolean;
  playHaptic: () => void;
};
