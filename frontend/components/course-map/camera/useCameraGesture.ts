import { Gesture, MouseButton, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/context/ServicesContext';

import { measurePointers, moveCamera, type Camera, type PointerGroup } from './cameraMath';
import type { MapCamera } from './useMapCamera';

/**
 * Two fingers pan and zoom, and the middle or right mouse button pans. One finger or the left
 * button pans unless `canSinglePointerPan` is false.
 */
export function useCameraGesture(
  { liveCamera, viewSize, commitCamera }: MapCamera,
  canSinglePointerPan?: SharedValue<boolean>,
): ComposedGesture {
  const { desktopInput } = useServices();
  const previousPointers = useSharedValue<PointerGroup | null>(null);
  const pendingCamera = useSharedValue<Camera | null>(null);

  /** A browser reports each finger separately, and would lay the map out again for each. */
  const flushCamera = (): void => {
    'worklet';
    liveCamera.set(pendingCamera.get() ?? liveCamera.get());
    pendingCamera.set(null);
  };

  // Reads raw touches, because in a browser a Pinch gesture ignores the first 45 px of movement
  // and reports its focal point in page coordinates.
  const touchGesture = Gesture.Pan()
    .onTouchesDown(({ allTouches }) => {
      'worklet';
      previousPointers.set(measurePointers(allTouches));
    })
    .onTouchesMove(({ allTouches }) => {
      'worklet';
      const from = previousPointers.get();
      const to = measurePointers(allTouches);
      previousPointers.set(to);
      if (from?.count !== to.count) return;
      if (to.count === 1 && canSinglePointerPan?.get() === false) return;
      const zoomFactor = from.spread > 0 && to.spread > 0 ? to.spread / from.spread : 1;
      const camera = pendingCamera.get();
      if (!camera) requestAnimationFrame(flushCamera);
      pendingCamera.set(moveCamera(camera ?? liveCamera.get(), { from, to, zoomFactor }, viewSize));
    })
    .onFinalize(() => {
      'worklet';
      previousPointers.set(null);
      flushCamera();
      scheduleOnRN(commitCamera, liveCamera.get());
    });

  // In a browser every gesture measures the view on each pointer event, even when it is disabled.
  if (!desktopInput || desktopInput.isTouchOnly()) return Gesture.Simultaneous(touchGesture);

  const mouseGesture = Gesture.Pan()
    .mouseButton(MouseButton.MIDDLE | MouseButton.RIGHT)
    .minDistance(0)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      // In a browser a second finger also activates this gesture, whatever its `mouseButton`.
      if (previousPointers.get() !== null) return;
      const from = { screenX: 0, screenY: 0 };
      const to = { screenX: changeX, screenY: changeY };
      liveCamera.set(moveCamera(liveCamera.get(), { from, to, zoomFactor: 1 }, viewSize));
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(commitCamera, liveCamera.get());
    });

  return Gesture.Simultaneous(touchGesture, mouseGesture);
}
