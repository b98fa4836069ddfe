import { buildMapScene } from '@/components/course-map/scene/buildMapScene';
import type { MapScene, SceneOptions } from '@/components/course-map/scene/types';
import { projectPoint, type Projection } from '@/domain/camera/projection';
import { ALL_PATHS_VISIBLE } from '@/domain/course/pathKinds';
import type { Course, Point } from '@/domain/course/types';
import {
  createCanvasController,
  type CanvasController,
} from '@/features/editor/canvas/createCanvasController';
import { getSelectionHandles, type HandleType } from '@/features/editor/canvas/selectionHandles';
import { createEditorStore } from '@/features/editor/store/createEditorStore';
import type { EditorState } from '@/features/editor/store/editorState';

import { createFixtureId } from './courseFixtures';

export type CanvasDriver = {
  controller: CanvasController;
  getState: () => EditorState;
  getScene: () => MapScene;
  getHapticCount: () => number;
  locateHandle: (type: HandleType) => Point;
  pressPoint: (point: Point) => void;
  tapPoint: (point: Point) => void;
  /** Drags through `points` without lifting the finger. */
  holdDrag: (...points: Point[]) => void;
  dragThrough: (...points: Point[]) => void;
};

/** `scale` is in points per metre. */
export function createSceneOptions(scale: number, overrides?: Partial<SceneOptions>): SceneOptions {
  const projection: Projection = { scale, origin: { screenX: 0, screenY: 600 }, isRotated: false };
  return {
    setNo: 1,
    visiblePaths: ALL_PATHS_VISIBLE,
    measuredLegs: [],
    showCoordinates: false,
    projection,
    symbolScale: 1,
    texts: {
      captions: {},
      formatLength: (metres) => metres.toFixed(1),
      formatCoordinates: () => '',
    },
    ...overrides,
  };
}

/** Drives the canvas's gesture logic and a real editor store by ring coordinates, without React. */
export function createCanvasDriver(
  course: Course,
  initialState: Partial<EditorState> = {},
  scale = 20,
): CanvasDriver {
  const options = createSceneOptions(scale);
  const { projection } = options;
  let hapticCount = 0;
  let nextIdIndex = 1000;
  const playHaptic = (): void => {
    hapticCount += 1;
  };
  const ignoreCall = (): void => {};
  const store = createEditorStore(course, {
    saveCourse: ignoreCall,
    setActiveSet: ignoreCall,
    onEditRefused: ignoreCall,
    onGestureDiscarded: ignoreCall,
    createId: () => createFixtureId(nextIdIndex++),
    playHaptic,
  });
  store.setState(initialState);
  const controller = createCanvasController(store, playHaptic);
  const getScene = (): MapScene => buildMapScene(store.getState().course, options);

  function pressPoint(point: Point): void {
    controller.pressPointer(projectPoint(projection, point), projection);
  }

  function holdDrag(...[start, ...points]: Point[]): void {
    pressPoint(start);
    controller.startDrag();
    for (const point of points) controller.updateDrag(projectPoint(projection, point));
  }

  return {
    controller,
    getState: store.getState,
    getScene,
    getHapticCount: () => hapticCount,
    locateHandle: (type) => {
      const handle = getSelectionHandles(store.getState(), projection).find(
        (candidate) => candidate.type === type,
      );
      if (!handle) throw new Error(`The selection has no handle of type "${type}"`);
      return handle.point;
    },
    pressPoint,
    tapPoint: (point) => {
      pressPoint(point);
      controller.tapPointer(getScene());
    },
    holdDrag,
    dragThrough: (...points) => {
      holdDrag(...points);
      controller.finishDrag();
    },
  };
}
