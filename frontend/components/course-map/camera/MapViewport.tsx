import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';

import { clampCamera } from './cameraMath';
import type { MapCamera } from './useMapCamera';
import { useWheelZoom } from './useWheelZoom';

type Props = {
  camera: MapCamera;
  gesture: ComposedGesture;
  description: string;
  children: ReactNode;
};

/** The surface of a zoomable map that receives touches and the mouse wheel. */
export default function MapViewport({
  camera,
  gesture,
  description,
  children,
}: Props): ReactElement {
  const viewRef = useRef<View>(null);
  useWheelZoom(viewRef, camera);

  const { liveCamera, viewSize, setCamera } = camera;
  useEffect(
    () => setCamera(clampCamera(liveCamera.get(), viewSize)),
    [liveCamera, viewSize, setCamera],
  );

  return (
    <View
      ref={viewRef}
      accessible
      role="img"
      aria-label={description}
      style={StyleSheet.absoluteFill}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </GestureDetector>
    </View>
  );
}
