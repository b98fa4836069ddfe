import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditorActions, useEditorStore } from '../store/useEditorStore';
import NestedToolStrip from './NestedToolStrip';
import type { Tool } from './tool';
import ToolStrip from './ToolStrip';
import { useSelectionTools } from './useSelectionTools';
import { useTransformTools } from './useTransformTools';

const TOOL_GROUPS = [
  { id: 'move', icon: 'move' },
  { id: 'rotate', icon: 'refresh' },
  { id: 'flip', icon: 'swap-horizontal' },
] as const;

type ToolGroupId = (typeof TOOL_GROUPS)[number]['id'];

export default function SelectedObstacleTools(): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useEditorActions();
  const { multiSelectTool } = useSelectionTools();
  const transformTools = useTransformTools();
  const isSingleObstacle = useEditorStore((state) => state.selectedIds.length === 1);
  const [openGroupId, setOpenGroupId] = useState<ToolGroupId | null>(null);

  if (openGroupId) {
    return (
      <NestedToolStrip tools={transformTools[openGroupId]} onDone={() => setOpenGroupId(null)} />
    );
  }

  const detailsTool: Tool = {
    id: 'details',
    icon: 'options-outline',
    label: t('editor.tools.details'),
    onPress: () => openSheet('inspector'),
  };
  return (
    <ToolStrip
      tools={[
        { ...multiSelectTool, label: t('editor.tools.multiSelectShort') },
        ...(isSingleObstacle ? [detailsTool] : []),
        ...TOOL_GROUPS.map(({ id, icon }) => ({
          id,
          icon,
          label: t(`editor.tools.${id}`),
          onPress: () => setOpenGroupId(id),
        })),
        ...transformTools.copyAndDelete,
      ]}
    />
  );
}
