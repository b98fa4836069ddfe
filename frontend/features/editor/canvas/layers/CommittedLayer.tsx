import type { ReactElement } from 'react';
import { G } from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';

import ObstacleLayer from '@/components/course-map/layers/ObstacleLayer';
import RingLayer from '@/components/course-map/layers/RingLayer';
import type { MapScene } from '@/components/course-map/scene/types';

import { useEditorStore } from '../../store/useEditorStore';
import { omitSceneItems, previewScene } from '../previewScene';
import FindingLayer from './FindingLayer';
import SelectableSceneLayer from './SelectableSceneLayer';

type Props = { scene: MapScene };

/** Everything that the current drag leaves unchanged. It renders when a drag starts and ends. */
export default function CommittedLayer({ scene }: Props): ReactElement {
  const { projection } = scene.options;
  const { width, length, units } = useEditorStore((state) => state.course);
  const underlayCourse = useEditorStore((state) => state.underlayCourse);
  const replacedItems = useEditorStore(
    useShallow(({ previewCourse }) =>
      previewCourse ? previewScene(previewCourse, scene).replacedItems : [],
    ),
  );

  const unchangedScene = omitSceneItems(scene, replacedItems);

  return (
    <>
      <RingLayer width={width} length={length} units={units} projection={projection} />
      {underlayCourse && (
        <G testID="underlay">
          <ObstacleLayer obstacles={underlayCourse.obstacles} projection={projection} isFaded />
        </G>
      )}
      <FindingLayer scene={unchangedScene} />
      <SelectableSceneLayer scene={unchangedScene} />
    </>
  );
}
