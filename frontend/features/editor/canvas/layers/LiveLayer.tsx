import type { ReactElement } from 'react';

import OutlineLayer from '@/components/course-map/layers/OutlineLayer';
import SceneLayer from '@/components/course-map/layers/SceneLayer';
import type { MapScene } from '@/components/course-map/scene/types';
import { findObstacles } from '@/domain/editing/findObstacles';
import { findWarnedObstacleIds } from '@/domain/obstacles/findWarnedObstacleIds';

import { useEditorStore } from '../../store/useEditorStore';
import { previewScene } from '../previewScene';
import ControlPointLayer from './ControlPointLayer';

type Props = { scene: MapScene };

/** What can change on every frame of a drag: the moving items, the outlines and the control points. */
export default function LiveLayer({ scene }: Props): ReactElement {
  const { projection } = scene.options;
  const previewCourse = useEditorStore((state) => state.previewCourse);
  const course = useEditorStore((state) => state.previewCourse ?? state.course);
  const selectedIds = useEditorStore((state) => state.selectedIds);
  const selectedNumber = useEditorStore((state) => state.selectedNumber);
  const isEditingDogPath = useEditorStore(
    ({ mode, pathTool, visiblePaths }) =>
      mode === 'paths' && pathTool === 'dog' && visiblePaths.dog,
  );
  const warnedIds = findWarnedObstacleIds(course);
  const warnedObstacles = course.obstacles.filter(({ id }) => warnedIds.has(id));

  return (
    <>
      <OutlineLayer
        type="selection"
        obstacles={findObstacles(course, selectedIds)}
        projection={projection}
      />
      <OutlineLayer type="warning" obstacles={warnedObstacles} projection={projection} />
      {previewCourse && (
        <SceneLayer
          scene={previewScene(previewCourse, scene).changedScene}
          highlightedNumber={selectedNumber}
        />
      )}
      {isEditingDogPath && <ControlPointLayer course={course} projection={projection} />}
    </>
  );
}
