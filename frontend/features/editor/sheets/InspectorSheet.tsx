import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Sheet from '@/components/Sheet';

import { describeSelection } from '../inspector/describeObstacles';
import Inspector from '../inspector/Inspector';
import { useEditorActions, useEditorStore } from '../store/useEditorStore';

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
      <Inspector />
    </Sheet>
  );
}
