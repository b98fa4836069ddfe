import { useEffect } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { applyCamera } from '@/components/course-map/camera/cameraMath';
import { DRAG_THRESHOLD } from '@/components/course-map/camera/touchMetrics';
import { useCameraGesture } from '@/components/course-map/camera/useCameraGesture';
import type { MapCamera } from '@/components/course-map/camera/useMapCamera';
import type { MapScene } from '@/components/course-map/scene/types';
import { useServices } from '@/context/ServicesContext';

import type { CanvasController } from './createCanvasController';

/** A careful tap, or one with a glove, can take much longer than the default of 500 ms. */
const MAX_TAP_DURATION_MS = 2000;

type Options = {
  controller: CanvasController;
  camera: MapCamera;
  scene: MapScene;
  /** When true, every drag pans the view. */
  isPanToolActive: boolean;
};

/** One finger edits, on the JavaScript thread. Two fingers cancel the edit and move the camera. */
export function useCanvasGesture({
  controller,
  camera,
  scene,
  isPanToolActive,
}: Options): ComposedGesture {
  const { desktopInput } = useServices();
  const { fittedProjection, liveCamera } = camera;
  const canSinglePointerPan = useSharedValue(false);
  const cameraGesture = useCameraGesture(camera, canSinglePointerPan);

  useEffect(() => controller.cancelPointer, [controller]);

  const dragGesture = Gesture.Pan()
    .withTestId('canvas-drag')
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD)
    .onTouchesDown(({ numberOfTouches, changedTouches: [{ x, y }] }) => {
      const projection = applyCamera(fittedProjection, liveCamera.get());
      if (numberOfTouches > 1) controller.cancelPointer();
      else
        controller.pressPointer(
          { screenX: x, screenY: y },
          projection,
          desktopInput?.isSelectionModifierHeld(),
        );
    })
    .onStart(() => {
      if (isPanToolActive) controller.cancelPointer();
      canSinglePointerPan.set(!controller.startDrag());
    })
    .onUpdate(({ x, y, numberOfPointers }) => {
      if (numberOfPointers > 1) controller.cancelPointer();
      else controller.scheduleDragUpdate({ screenX: x, screenY: y });
    })
    .onEnd((_event, isCompleted) => {
      canSinglePointerPan.set(false);
      if (isCompleted) controller.finishDrag();
      else controller.cancelPointer();
    });

  const tapGesture = Gesture.Tap()
    .withTestId('canvas-tap')
    .runOnJS(true)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart(() => controller.tapPointer(scene));

  return Gesture.Simultaneous(cameraGesture, Gesture.Race(dragGesture, tapGesture));
}
