import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import OutlineLayer from '@/components/course-map/layers/OutlineLayer';
import { memoizeWeakly } from '@/domain/cache/memoizeWeakly';
import type { Projection } from '@/domain/camera/projection';
import type { Course, Obstacle } from '@/domain/course/types';
import { findWarnedObstacleIds } from '@/domain/obstacles/findWarnedObstacleIds';

import { useEditorStore } from '../../store/useEditorStore';

const listWarnedObstacles = memoizeWeakly((course: Course): Obstacle[] => {
  const warnedIds = findWarnedObstacleIds(course);
  return course.obstacles.filter(({ id }) => warnedIds.has(id));
});

function useWarnedObstacles(isSelected: boolean): Obstacle[] {
  return useEditorStore(
    useShallow(({ course, previewCourse, selectedIds }) =>
      listWarnedObstacles(previewCourse ?? course).filter(
        ({ id }) => selectedIds.includes(id) === isSelected,
      ),
    ),
  );
}

type Props = { projection: Projection };

/** Outlines overlaps and overhangs. The selection has its own path, as only it moves in a drag. */
export default function WarningLayer({ projection }: Props): ReactElement {
  const unselectedObstacles = useWarnedObstacles(false);
  const selectedObstacles = useWarnedObstacles(true);
  return (
    <>
      <OutlineLayer type="warning" obstacles={unselectedObstacles} projection={projection} />
      <OutlineLayer type="warning" obstacles={selectedObstacles} projection={projection} />
    </>
  );
}
