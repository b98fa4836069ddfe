import type { ReactElement } from 'react';

import type { MapScene } from '@/components/course-map/scene/types';

import { useEditorStore } from '../../store/useEditorStore';
import { previewScene } from '../previewScene';
import ControlPointLayer from './ControlPointLayer';
import SelectableSceneLayer from './SelectableSceneLayer';
import WarningLayer from './WarningLayer';

type Props = { scene: MapScene };

/** What can change on every frame of a drag: the moving items, the warnings and the control points. */
export default function LiveLayer({ scene }: Props): ReactElement {
  const { projection } = scene.options;
  const previewCourse = useEditorStore((state) => state.previewCourse);
  const isEditingDogPath = useEditorStore(
    ({ mode, pathTool, visiblePaths }) =>
      mode === 'paths' && pathTool === 'dog' && visiblePaths.dog,
  );

  return (
    <>
      <WarningLayer projection={projection} />
      {previewCourse && (
        <SelectableSceneLayer scene={previewScene(previewCourse, scene).changedScene} />
      )}
      {isEditingDogPath && <ControlPointLayer projection={projection} />}
    </>
  );
}
