import type { ReactElement } from 'react';

import type { MapScene } from '@/components/course-map/scene/types';

import { useEditorStore } from '../../store/useEditorStore';
import ControlPointLayer from './ControlPointLayer';
import PreviewLayer from './PreviewLayer';
import WarningLayer from './WarningLayer';

type Props = { scene: MapScene };

/** What can change on every frame of a drag: the moving items, the warnings and the control points. */
export default function LiveLayer({ scene }: Props): ReactElement {
  const { projection } = scene.options;
  const isEditingDogPath = useEditorStore(
    ({ mode, pathTool, visiblePaths }) =>
      mode === 'paths' && pathTool === 'dog' && visiblePaths.dog,
  );

  return (
    <>
      <WarningLayer projection={projection} />
      <PreviewLayer scene={scene} />
      {isEditingDogPath && <ControlPointLayer projection={projection} />}
    </>
  );
}
