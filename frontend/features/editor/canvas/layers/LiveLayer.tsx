import type { ReactElement } from 'react';

import OutlineLayer from '@/components/course-map/layers/OutlineLayer';
import type { MapScene } from '@/components/course-map/scene/types';
import { findWarnedObstacleIds } from '@/domain/obstacles/findWarnedObstacleIds';

import { useEditorStore } from '../../store/useEditorStore';
import { previewScene } from '../previewScene';
import ControlPointLayer from './ControlPointLayer';
import SelectableSceneLayer from './SelectableSceneLayer';

type Props = { scene: MapScene };

/** What can change on every frame of a drag: the moving items, the warnings and the control points. */
export default function LiveLayer({ scene }: Props): ReactElement {
  const { projection } = scene.options;
  const previewCourse = useEditorStore((state) => state.previewCourse);
  const course = useEditorStore((state) => state.previewCourse ?? state.course);
  const isEditingDogPath = useEditorStore(
    ({ mode, pathTool, visiblePaths }) =>
      mode === 'paths' && pathTool === 'dog' && visiblePaths.dog,
  );
  const warnedIds = findWarnedObstacleIds(course);
  const warnedObstacles = course.obstacles.filter(({ id }) => warnedIds.has(id));

  return (
    <>
      <OutlineLayer type="warning" obstacles={warnedObstacles} projection={projection} />
      {previewCourse && (
        <SelectableSceneLayer scene={previewScene(previewCourse, scene).changedScene} />
      )}
      {isEditingDogPath && <ControlPointLayer course={course} projection={projection} />}
    </>
  );
}
