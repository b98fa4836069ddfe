import { useState, type ReactElement } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { MeasuringOrigin } from '@/domain/build/measuringOrigin';
import type { RingSize, Units } from '@/domain/course/types';

import RulerLayer from '../layers/RulerLayer';
import { applyCamera } from './cameraMath';
import type { MapCamera } from './useMapCamera';

type Props = RingSize & { units: Units; rulerOrigin?: MeasuringOrigin; camera: MapCamera };

/** The only part of a map that React renders during a pan or zoom. */
export default function LiveRulers({ camera, ...rulerProps }: Props): ReactElement {
  const { liveCamera, settledCamera, fittedProjection, viewSize } = camera;
  const [currentCamera, setCurrentCamera] = useState(settledCamera);
  useAnimatedReaction(
    () => {
      'worklet';
      return liveCamera.get();
    },
    (nextCamera, previousCamera) => {
      'worklet';
      if (previousCamera) scheduleOnRN(setCurrentCamera, nextCamera);
    },
  );

  return (
    <RulerLayer
      {...rulerProps}
      projection={applyCamera(fittedProjection, currentCamera)}
      viewSize={viewSize}
    />
  );
}
