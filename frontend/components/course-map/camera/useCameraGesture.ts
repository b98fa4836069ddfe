import {
  Gesture,
  MouseButton,
  type ComposedGesture,
  type GestureTouchEvent,
  type PanGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/context/ServicesContext';

import { measurePointers, moveCamera, type PointerGroup } from './cameraMath';
import type { MapCamera } from './useMapCamera';

type PointerSample = PointerGroup & { pointerCount: number };

/**
 * Pans and zooms from raw touch events. A Pinch gesture would ignore the first 45 px of movement,
 * and reports its focal point in page coordinates in a browser.
 */
function createPanZoomGesture(
  { liveCamera, viewSize, settleCamera }: MapCamera,
  previousSample: SharedValue<PointerSample | null>,
  canSinglePointerPan: SharedValue<boolean> | undefined,
): PanGesture {
  function samplePointers({ allTouches }: GestureTouchEvent): PointerSample {
    'worklet';
    return { ...measurePointers(allTouches), pointerCount: allTouches.length };
  }

  return Gesture.Pan()
    .onTouchesDown((event) => {
      'worklet';
      previousSample.set(samplePointers(event));
    })
    .onTouchesMove((event) => {
      'worklet';
      const from = previousSample.get();
      const to = samplePointers(event);
      previousSample.set(to);
      if (from?.pointerCount !== to.pointerCount) return;
      if (to.pointerCount === 1 && canSinglePointerPan?.get() === false) return;
      const zoomFactor = from.spread > 0 && to.spread > 0 ? to.spread / from.spread : 1;
      liveCamera.set(moveCamera(liveCamera.get(), { from, to, zoomFactor }, viewSize));
    })
    .onFinalize(() => {
      'worklet';
      scheduleOnRN(settleCamera, liveCamera.get());
    });
}

/**
 * Two fingers pan and zoom, and the middle or right mouse button pans. One finger or the left
 * button pans unless `canSinglePointerPan` is false.
 */
export function useCameraGesture(
  camera: MapCamera,
  canSinglePointerPan?: SharedValue<boolean>,
): ComposedGesture {
  const { desktopInput } = useServices();
  const previousSample = useSharedValue<PointerSample | null>(null);

  return Gesture.Simultaneous(
    createPanZoomGesture(camera, previousSample, canSinglePointerPan).withTestId('map-camera'),
    createPanZoomGesture(camera, previousSample, undefined)
      .mouseButton(MouseButton.MIDDLE | MouseButton.RIGHT)
      .enabled(desktopInput !== null),
  );
}
