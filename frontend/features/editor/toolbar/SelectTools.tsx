import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditorActions, useEditorStore } from '../store/useEditorStore';
import SelectedObstacleTools from './SelectedObstacleTools';
import ToolStrip from './ToolStrip';
import { useSelectionTools } from './useSelectionTools';

export default function SelectTools(): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useEditorActions();
  const { multiSelectTool, selectAllTool } = useSelectionTools();
  const hasSelectedObstacles = useEditorStore((state) => state.selectedIds.length > 0);
  if (hasSelectedObstacles) return <SelectedObstacleTools />;

  return (
    <ToolStrip
      tools={[
        multiSelectTool,
        selectAllTool,
        {
          id: 'list',
          icon: 'list',
          label: t('editor.tools.listShort'),
          accessibilityLabel: t('editor.obstacleList.title'),
          onPress: () => openSheet('obstacles'),
        },
        {
          id: 'mirror',
          icon: 'swap-horizontal',
          label: t('editor.tools.mirrorShort'),
          isDisabled: selectAllTool.isDisabled,
          onPress: () => openSheet('mirror'),
        },
      ]}
    />
  );
}
