import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Projection, ViewSize } from '@/domain/camera/projection';
import type { RingSize } from '@/domain/course/types';

import { fitMap, type FitOptions } from '../mapLayout';
import { applyCamera, FITTED_CAMERA, isSameCamera, type Camera } from './cameraMath';

export type MapCamera = {
  viewSize: ViewSize;
  fittedProjection: Projection;
  /** Changes on every frame of a pan or zoom, on the UI thread. */
  liveCamera: SharedValue<Camera>;
  /** The camera at the end of the last pan or zoom. Text and lines are sized for it. */
  settledCamera: Camera;
  isFitted: boolean;
  /** The projection of `settledCamera`. */
  projection: Projection;
  settleCamera: (camera: Camera) => void;
  /** Sets the live and the settled camera. */
  setCamera: (camera: Camera) => void;
};

export function useMapCamera(
  { width, length }: RingSize,
  viewSize: ViewSize,
  fitOptions?: FitOptions,
): MapCamera {
  const liveCamera = useSharedValue(FITTED_CAMERA);
  const [settledCamera, setSettledCamera] = useState(FITTED_CAMERA);
  const fittedProjection = fitMap({ width, length }, viewSize, fitOptions);

  function settleCamera(camera: Camera): void {
    setSettledCamera((previous) => (isSameCamera(previous, camera) ? previous : camera));
  }

  function setCamera(camera: Camera): void {
    liveCamera.set(camera);
    settleCamera(camera);
  }

  return {
    viewSize,
    fittedProjection,
    liveCamera,
    settledCamera,
    isFitted: isSameCamera(settledCamera, FITTED_CAMERA),
    projection: applyCamera(fittedProjection, settledCamera),
    settleCamera,
    setCamera,
  };
}
