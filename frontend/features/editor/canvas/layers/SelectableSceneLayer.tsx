import type { ReactElement } from 'react';

import OutlineLayer from '@/components/course-map/layers/OutlineLayer';
import SceneLayer from '@/components/course-map/layers/SceneLayer';
import type { MapScene } from '@/components/course-map/scene/types';

import { useEditorStore } from '../../store/useEditorStore';

type Props = { scene: MapScene };

/** Draws `scene` with the selected obstacles and the selected number marked. */
export default function SelectableSceneLayer({ scene }: Props): ReactElement {
  const selectedIds = useEditorStore((state) => state.selectedIds);
  const selectedNumber = useEditorStore((state) => state.selectedNumber);
  const selectedIdSet = new Set(selectedIds);
  const selectedObstacles = scene.obstacles.filter(({ id }) => selectedIdSet.has(id));

  return (
    <>
      <OutlineLayer
        type="selection"
        obstacles={selectedObstacles}
        projection={scene.options.projection}
      />
      <SceneLayer scene={scene} highlightedNumber={selectedNumber} />
    </>
  );
}
