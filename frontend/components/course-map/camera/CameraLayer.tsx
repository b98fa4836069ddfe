import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { G } from 'react-native-svg';

import MapSvg from '../MapSvg';
import { getRasterRect, OVERSCAN } from './rasterArea';
import type { MapCamera } from './useMapCamera';

type Props = {
  camera: MapCamera;
  /** Pass false while `children` change on every frame, to keep the redrawn area small. */
  hasOverscan?: boolean;
  /** SVG elements, positioned with `camera.projection`. */
  children: ReactNode;
};

/**
 * An Svg inside a `CameraView`. The group applies the raster camera and the view undoes it. Both
 * change in one React commit, so a redraw never moves the map, however late it arrives.
 */
export default function CameraLayer({
  camera: { committedCamera, rasterCamera, viewSize },
  hasOverscan = true,
  children,
}: Props): ReactElement {
  const rect = getRasterRect(rasterCamera, viewSize, hasOverscan ? OVERSCAN : 0);
  const offsetX = rasterCamera.panX - rect.left;
  const offsetY = rasterCamera.panY - rect.top;
  const scale = rasterCamera.zoom / committedCamera.zoom;
  const groupX = offsetX - committedCamera.panX * scale;
  const groupY = offsetY - committedCamera.panY * scale;
  const transform = [
    { scale: 1 / rasterCamera.zoom },
    { translateX: -offsetX },
    { translateY: -offsetY },
  ];

  return (
    <View collapsable={false} style={[styles.layer, { transform }]}>
      <MapSvg width={rect.right - rect.left} height={rect.bottom - rect.top}>
        <G transform={[scale, 0, 0, scale, groupX, groupY]}>{children}</G>
      </MapSvg>
    </View>
  );
}

const styles = StyleSheet.create({
  // With `willChange` a browser keeps the layer as a bitmap, as iOS and Android do with any Svg.
  layer: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: 'left top',
    willChange: 'transform',
  },
});
