import type { ReactElement } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { unprojectPoint, type ViewSize } from '@/domain/camera/projection';
import type { Point, RingSize } from '@/domain/course/types';

import CameraControls from './camera/CameraControls';
import CameraLayer from './camera/CameraLayer';
import CameraView from './camera/CameraView';
import LiveRulers from './camera/LiveRulers';
import MapViewport from './camera/MapViewport';
import MeasuredView from './camera/MeasuredView';
import { DRAG_THRESHOLD, getTouchRadius } from './camera/touchMetrics';
import { useCameraGesture } from './camera/useCameraGesture';
import { useMapCamera } from './camera/useMapCamera';
import { useRevealedPoint } from './camera/useRevealedPoint';
import MapContent, { type MapContentProps } from './MapContent';
import { chooseSymbolScale } from './mapLayout';
import { findTapTarget } from './scene/findTapTarget';
import { useMapScene } from './scene/useMapScene';
import { useMapDescription } from './useMapDescription';

type Props = MapContentProps & {
  /** The area that the fitted view shows, from ring coordinate (0, 0). By default it is the ring. */
  fitSize?: RingSize;
  /** A zoomed map pans to this point when it changes and is out of view. */
  revealedPoint?: Point;
  /** Called for a tap on an obstacle, or on one of its numbers. */
  onPressObstacle?: (obstacleId: string, number?: number) => void;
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
  fitSize,
  revealedPoint,
  onPressObstacle,
  onPressPoint,
  ...contentProps
}: Props & { viewSize: ViewSize }): ReactElement {
  const { course, rulerOrigin } = contentProps;
  const description = useMapDescription(course);
  const camera = useMapCamera(fitSize ?? course, viewSize);
  const cameraGesture = useCameraGesture(camera);
  useRevealedPoint(camera, revealedPoint);
  const { projection } = camera;
  const scene = useMapScene(
    { symbolScale: chooseSymbolScale(projection), ...contentProps },
    projection,
  );

  const tapGesture = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x, y }) => {
      const point = unprojectPoint(projection, { screenX: x, screenY: y });
      const target = findTapTarget(scene, point);
      if (target) onPressObstacle?.(target.obstacleId, target.number);
      onPressPoint?.(point, getTouchRadius(projection));
    });

  return (
    <>
      <MapViewport
        camera={camera}
        gesture={Gesture.Simultaneous(cameraGesture, tapGesture)}
        description={description}
      >
        <CameraView camera={camera}>
          <CameraLayer camera={camera}>
            <MapContent {...contentProps} scene={scene} />
          </CameraLayer>
        </CameraView>
        <LiveRulers
          width={course.width}
          length={course.length}
          units={course.units}
          rulerOrigin={rulerOrigin}
          camera={camera}
        />
      </MapViewport>
      <CameraControls camera={camera} />
    </>
  );
}
