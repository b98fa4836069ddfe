import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Sheet from '@/components/Sheet';

import { describeSelection } from '../inspector/describeObstacles';
import ObstacleFields from '../inspector/ObstacleFields';
import { useEditorActions, useEditorStore } from '../store/useEditorStore';

/** The fields of the selected obstacle. Move, rotate and flip stay in the toolbar, beside the map. */
export default function InspectorSheet(): ReactElement {
  const { t } = useTranslation();
  const { closeSheet } = useEditorActions();
  const course = useEditorStore((state) => state.course);
  const selectedIds = useEditorStore((state) => state.selectedIds);

  // A pull can remove the selected obstacles.
  useEffect(() => {
    if (selectedIds.length === 0) closeSheet();
  }, [closeSheet, selectedIds]);

  return (
    <Sheet title={describeSelection(course, selectedIds, t)} onClose={closeSheet}>
      <ObstacleFields obstacleId={selectedIds[0]} />
    </Sheet>
  );
}
