import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import CameraControls from '@/components/course-map/camera/CameraControls';
import CameraLayer from '@/components/course-map/camera/CameraLayer';
import { FITTED_CAMERA } from '@/components/course-map/camera/cameraMath';
import CameraView from '@/components/course-map/camera/CameraView';
import LiveRulers from '@/components/course-map/camera/LiveRulers';
import MapViewport from '@/components/course-map/camera/MapViewport';
import MeasuredView from '@/components/course-map/camera/MeasuredView';
import { useMapCamera } from '@/components/course-map/camera/useMapCamera';
import { useMapDescription } from '@/components/course-map/useMapDescription';
import IconButton from '@/components/IconButton';
import { useServices } from '@/context/ServicesContext';
import type { ViewSize } from '@/domain/camera/projection';

import { useEditorStore, useEditorStoreApi } from '../store/useEditorStore';
import { createCanvasController } from './createCanvasController';
import CommittedLayer from './layers/CommittedLayer';
import FeedbackLayer from './layers/FeedbackLayer';
import LiveLayer from './layers/LiveLayer';
import RotateViewButton from './RotateViewButton';
import { useCanvasGesture } from './useCanvasGesture';
import { useEditorScene } from './useEditorScene';

/** The editable map of the course in the editor store. It fills its parent. */
export default function EditorCanvas(): ReactElement {
  return (
    <MeasuredView testID="editor-canvas">
      {(viewSize) => <MeasuredCanvas viewSize={viewSize} />}
    </MeasuredView>
  );
}

function MeasuredCanvas({ viewSize }: { viewSize: ViewSize }): ReactElement {
  const { t } = useTranslation();
  const { playHaptic, desktopInput } = useServices();
  const store = useEditorStoreApi();
  const course = useEditorStore((state) => state.course);
  const isViewRotated = useEditorStore((state) => state.isViewRotated);
  const isGestureActive = useEditorStore((state) => state.isGestureActive);
  const toggleViewRotation = useEditorStore((state) => state.toggleViewRotation);
  const description = useMapDescription(course);
  const camera = useMapCamera(course, viewSize, {
    isRotated: isViewRotated,
    hasCornerButton: true,
  });
  const scene = useEditorScene(camera.projection);

  const [isPanToolActive, setIsPanToolActive] = useState(false);
  const hasPanTool = desktopInput !== null && (isPanToolActive || !camera.isFitted);

  const [controller] = useState(() => createCanvasController(store, playHaptic));
  const gesture = useCanvasGesture({ controller, camera, scene, isPanToolActive });

  const { setCamera } = camera;
  useEffect(
    () =>
      store.subscribe((state, previous) => {
        const hasNewFinding =
          state.highlightedFinding && state.highlightedFinding !== previous.highlightedFinding;
        if (hasNewFinding || state.isViewRotated !== previous.isViewRotated)
          setCamera(FITTED_CAMERA);
      }),
    [store, setCamera],
  );

  // Android redraws a whole Svg on any change, so whatever a drag changes has an Svg of its own.
  return (
    <>
      <MapViewport camera={camera} gesture={gesture} description={description}>
        <CameraView camera={camera}>
          <CameraLayer camera={camera}>
            <CommittedLayer scene={scene} />
          </CameraLayer>
          <CameraLayer camera={camera} hasOverscan={!isGestureActive}>
            <LiveLayer scene={scene} />
            <FeedbackLayer
              feedbackStore={controller.feedbackStore}
              options={scene.options}
              viewWidth={viewSize.width}
            />
          </CameraLayer>
        </CameraView>
        <LiveRulers
          width={course.width}
          length={course.length}
          units={course.units}
          camera={camera}
        />
      </MapViewport>
      <CameraControls camera={camera}>
        <RotateViewButton onPress={toggleViewRotation} />
        {hasPanTool && (
          <IconButton
            icon={isPanToolActive ? 'hand-left' : 'hand-left-outline'}
            label={t(isPanToolActive ? 'map.stopMovingView' : 'map.moveView')}
            variant={isPanToolActive ? 'primary' : 'outlined'}
            onPress={() => setIsPanToolActive(!isPanToolActive)}
          />
        )}
      </CameraControls>
    </>
  );
}
