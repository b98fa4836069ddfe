import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { projectRing } from '@/domain/camera/projection';

import { getContentRect, RULER_METRICS } from '../mapLayout';
import { useRulerTicks, type RulerProps } from '../useRulerTicks';
import LiveRulerBand from './LiveRulerBand';
import LiveRulerLabel from './LiveRulerLabel';
import { getCoveredRect, OVERSCAN } from './rasterArea';
import type { MapCamera } from './useMapCamera';

type Props = RulerProps & { camera: MapCamera };

/**
 * Rulers along the ring's left and bottom edges, pinned to the view once an edge leaves it. React
 * chooses the ticks for the raster camera, and the UI thread moves them with the live camera.
 */
export default function LiveRulers({
  width,
  length,
  units,
  rulerOrigin,
  camera,
}: Props): ReactElement {
  const { liveCamera, rasterCamera, fittedProjection, viewSize } = camera;
  const minSpacing = RULER_METRICS.minTickSpacing / rasterCamera.zoom;
  const ticks = useRulerTicks({ width, length, units, rulerOrigin }, fittedProjection, minSpacing);
  const { left, top, right, bottom } = getCoveredRect(rasterCamera, viewSize, OVERSCAN);
  const frame = {
    ringRect: projectRing(fittedProjection, { width, length }),
    contentRect: getContentRect(viewSize),
  };
  const placementProps = { frame, liveCamera };

  return (
    <View aria-hidden style={styles.rulers}>
      <LiveRulerBand side="left" {...placementProps} />
      <LiveRulerBand side="bottom" {...placementProps} />
      {ticks.left
        .filter(({ screenY }) => screenY >= top && screenY <= bottom)
        .map(({ key, ...tick }) => (
          <LiveRulerLabel key={key} side="left" {...tick} {...placementProps} />
        ))}
      {ticks.bottom
        .filter(({ screenX }) => screenX >= left && screenX <= right)
        .map(({ key, ...tick }) => (
          <LiveRulerLabel key={key} side="bottom" {...tick} {...placementProps} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rulers: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
