import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

import { useServices } from '@/context/ServicesContext';

import { moveCamera } from './cameraMath';
import type { MapCamera } from './useMapCamera';

const ZOOM_RATE_PER_PIXEL = 0.002;
const COMMIT_DELAY_MS = 120;

/** Zooms around the pointer when the mouse wheel turns over `viewRef`. */
export function useWheelZoom(
  viewRef: RefObject<View | null>,
  { liveCamera, viewSize, commitCamera }: MapCamera,
): void {
  const { desktopInput } = useServices();

  useEffect(() => {
    if (!desktopInput || !viewRef.current) return undefined;
    let commitTimer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = desktopInput.subscribeToWheel(viewRef.current, ({ x, y, deltaY }) => {
      const pointer = { screenX: x, screenY: y };
      const zoomFactor = Math.exp(-deltaY * ZOOM_RATE_PER_PIXEL);
      liveCamera.set(
        moveCamera(liveCamera.get(), { from: pointer, to: pointer, zoomFactor }, viewSize),
      );
      clearTimeout(commitTimer);
      commitTimer = setTimeout(() => commitCamera(liveCamera.get()), COMMIT_DELAY_MS);
    });
    return () => {
      clearTimeout(commitTimer);
      unsubscribe();
    };
  }, [desktopInput, viewRef, liveCamera, viewSize, commitCamera]);
}
