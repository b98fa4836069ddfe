import type { ReactElement } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { DEFAULT_MEASURING_ORIGIN } from '@/domain/build/measuringOrigin';
import { unprojectPoint, type ViewSize } from '@/domain/camera/projection';
import type { Point } from '@/domain/course/types';
import { findObstaclesNearPoint } from '@/domain/obstacles/findObstaclesNearPoint';

import CameraControls from './camera/CameraControls';
import CameraGroup from './camera/CameraGroup';
import LiveRulers from './camera/LiveRulers';
import MapViewport from './camera/MapViewport';
import MeasuredView from './camera/MeasuredView';
import { DRAG_THRESHOLD, getTouchRadius } from './camera/touchMetrics';
import { useCameraGesture } from './camera/useCameraGesture';
import { useMapCamera } from './camera/useMapCamera';
import MapContent, { type MapContentProps } from './MapContent';
import MapSvg from './MapSvg';
import { useMapDescription } from './useMapDescription';

type Props = MapContentProps & {
  /** Called with the nearest obstacle within reach of a tap. */
  onPressObstacle?: (obstacleId: string) => void;
  /** Called on every tap. `touchRadius` is the reach of a finger, in metres. */
  onPressPoint?: (point: Point, touchRadius: number) => void;
};

/** A read-only map that fills its parent and can be panned and zoomed. */
export default function ZoomableCourseMap(props: Props): ReactElement {
  return (
    <MeasuredView testID="course-map">
      {(viewSize) => <MeasuredMap {...props} viewSize={viewSize} />}
    </MeasuredView>
  );
}

function MeasuredMap({
  viewSize,
  onPressObstacle,
  onPressPoint,
  ...contentProps
}: Props & { viewSize: ViewSize }): ReactElement {
  const { course, rulerOrigin = DEFAULT_MEASURING_ORIGIN } = contentProps;
  const description = useMapDescription(course);
  const camera = useMapCamera(course, viewSize, false);
  const cameraGesture = useCameraGesture(camera);
  const { projection } = camera;

  const tapGesture = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x, y }) => {
      const point = unprojectPoint(projection, { screenX: x, screenY: y });
      const touchRadius = getTouchRadius(projection);
      const [obstacle] = findObstaclesNearPoint(course.obstacles, point, touchRadius);
      if (obstacle) onPressObstacle?.(obstacle.id);
      onPressPoint?.(point, touchRadius);
    });

  return (
    <>
      <MapViewport
        camera={camera}
        gesture={Gesture.Simultaneous(cameraGesture, tapGesture)}
        description={description}
      >
        <MapSvg {...viewSize}>
          <CameraGroup camera={camera}>
            <MapContent {...contentProps} projection={projection} />
          </CameraGroup>
          <LiveRulers
            width={course.width}
            length={course.length}
            units={course.units}
            rulerOrigin={rulerOrigin}
            camera={camera}
          />
        </MapSvg>
      </MapViewport>
      <CameraControls camera={camera} />
    </>
  );
}
