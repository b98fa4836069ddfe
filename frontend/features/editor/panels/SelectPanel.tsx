import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeSelection } from '../inspector/describeObstacles';
import Inspector from '../inspector/Inspector';
import ToolRow from '../inspector/ToolRow';
import { useEditorActions, useEditorStore } from '../store/useEditorStore';
import { useSelectionTools } from '../toolbar/useSelectionTools';
import { useTransformTools } from '../toolbar/useTransformTools';
import ObstacleList from './ObstacleList';
import Panel from './Panel';

export default function SelectPanel(): ReactElement {
  const { t } = useTranslation();
  const { setSelectedIds, clearSelection } = useEditorActions();
  const { multiSelectTool, selectAllTool } = useSelectionTools();
  const { copyAndDelete } = useTransformTools();
  const course = useEditorStore((state) => state.course);
  const selectedIds = useEditorStore((state) => state.selectedIds);

  if (selectedIds.length === 0) {
    return (
      <Panel
        title={t('editor.obstacleList.title')}
        isScrollable={false}
        footer={<ToolRow tools={[multiSelectTool, selectAllTool]} />}
      >
        <ObstacleList onSelect={(obstacleId) => setSelectedIds([obstacleId])} />
      </Panel>
    );
  }
  return (
    <Panel
      title={describeSelection(course, selectedIds, t)}
      onClose={clearSelection}
      footer={<ToolRow tools={[multiSelectTool, ...copyAndDelete]} />}
    >
      <Inspector />
    </Panel>
  );
}
