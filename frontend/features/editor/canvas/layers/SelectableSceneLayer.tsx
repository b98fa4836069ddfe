import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import OutlineLayer from '@/components/course-map/layers/OutlineLayer';
import SceneLayer from '@/components/course-map/layers/SceneLayer';
import type { MapScene } from '@/components/course-map/scene/types';
import { IDENTITY_MATRIX, type Matrix } from '@/components/course-map/svgPathData';

import { useEditorStore } from '../../store/useEditorStore';

type Props = { scene: MapScene; obstacleTransform?: Matrix };

/** Draws `scene` with the selected obstacles and the selected number marked. */
export default function SelectableSceneLayer({
  scene,
  obstacleTransform = IDENTITY_MATRIX,
}: Props): ReactElement {
  const selectedIds = useEditorStore((state) => state.selectedIds);
  const selectedNumber = useEditorStore((state) => state.selectedNumber);
  const selectedIdSet = new Set(selectedIds);
  const selectedObstacles = scene.obstacles.filter(({ id }) => selectedIdSet.has(id));

  return (
    <>
      <G transform={obstacleTransform}>
        <OutlineLayer
          type="selection"
          obstacles={selectedObstacles}
          projection={scene.options.projection}
        />
      </G>
      <SceneLayer
        scene={scene}
        obstacleTransform={obstacleTransform}
        highlightedNumber={selectedNumber}
      />
    </>
  );
}
