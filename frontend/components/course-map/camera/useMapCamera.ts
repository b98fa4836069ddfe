import { useLayoutEffect, useState } from 'react';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Projection, ViewSize } from '@/domain/camera/projection';
import type { RingSize } from '@/domain/course/types';

import { fitMap, type FitOptions } from '../mapLayout';
import { applyCamera, FITTED_CAMERA, isSameCamera, type Camera } from './cameraMath';
import { isRasterStale } from './rasterArea';

export type MapCamera = {
  viewSize: ViewSize;
  fittedProjection: Projection;
  /** Changes on every frame of a pan or zoom, on the UI thread. */
  liveCamera: SharedValue<Camera>;
  /** The camera at the end of the last pan or zoom. Text and lines are sized for it. */
  committedCamera: Camera;
  /** The camera at the last redraw: the committed one, or one that a long pan or zoom has passed. */
  rasterCamera: Camera;
  isFitted: boolean;
  /** The projection of `committedCamera`. */
  projection: Projection;
  commitCamera: (camera: Camera) => void;
  /** Sets the live and the committed camera. */
  setCamera: (camera: Camera) => void;
};

export function useMapCamera(
  { width, length }: RingSize,
  viewSize: ViewSize,
  fitOptions?: FitOptions,
): MapCamera {
  const liveCamera = useSharedValue(FITTED_CAMERA);
  const [committedCamera, setCommittedCamera] = useState(FITTED_CAMERA);
  const [rasterCamera, setRasterCamera] = useState(FITTED_CAMERA);
  const requestedRasterCamera = useSharedValue(FITTED_CAMERA);
  const [jump, setJump] = useState<{ target: Camera } | null>(null);
  const fittedProjection = fitMap({ width, length }, viewSize, fitOptions);
  const projection = applyCamera(fittedProjection, committedCamera);

  useAnimatedReaction(
    () => {
      'worklet';
      return liveCamera.get();
    },
    (camera) => {
      'worklet';
      if (!isRasterStale(requestedRasterCamera.get(), camera, viewSize)) return;
      requestedRasterCamera.set(camera);
      scheduleOnRN(setRasterCamera, camera);
    },
  );

  // Moving before the target is drawn would show an undrawn area for as long as React renders.
  useLayoutEffect(() => {
    if (jump) liveCamera.set(jump.target);
  }, [jump, liveCamera]);

  function commitCamera(camera: Camera): void {
    const updateCamera = (previous: Camera): Camera =>
      isSameCamera(previous, camera) ? previous : camera;
    requestedRasterCamera.set(camera);
    setCommittedCamera(updateCamera);
    setRasterCamera(updateCamera);
  }

  function setCamera(camera: Camera): void {
    if (!isSameCamera(camera, liveCamera.get())) setJump({ target: camera });
    commitCamera(camera);
  }

  return {
    viewSize,
    fittedProjection,
    liveCamera,
    committedCamera,
    rasterCamera,
    isFitted: isSameCamera(committedCamera, FITTED_CAMERA),
    projection,
    commitCamera,
    setCamera,
  };
}
