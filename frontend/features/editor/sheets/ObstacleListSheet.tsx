import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Sheet from '@/components/Sheet';

import AddAtCenterButton from '../panels/AddAtCenterButton';
import ObstacleList from '../panels/ObstacleList';
import { useEditorActions } from '../store/useEditorStore';
import { useEditorLayout } from '../useEditorLayout';

export default function ObstacleListSheet(): ReactElement {
  const { t } = useTranslation();
  const { hasSidePanel } = useEditorLayout();
  const { setMode, setSelectedIds, openSheet, closeSheet } = useEditorActions();

  function inspectObstacle(obstacleId: string): void {
    setMode('select');
    setSelectedIds([obstacleId]);
    if (hasSidePanel) closeSheet();
    else openSheet('inspector');
  }

  return (
    <Sheet
      title={t('editor.obstacleList.title')}
      isScrollable={false}
      footer={<AddAtCenterButton />}
      onClose={closeSheet}
    >
      <ObstacleList onSelect={inspectObstacle} />
    </Sheet>
  );
}
