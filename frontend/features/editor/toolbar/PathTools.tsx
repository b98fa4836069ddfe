import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PATH_KINDS } from '@/domain/course/pathKinds';

import { useEditorActions, useEditorStore } from '../store/useEditorStore';
import NestedToolStrip from './NestedToolStrip';
import type { Tool } from './tool';
import ToolStrip from './ToolStrip';
import { usePathTools } from './usePathTools';

function getVisibilityProps(isVisible: boolean): Pick<Tool, 'role' | 'icon' | 'isSelected'> {
  return { role: 'switch', icon: isVisible ? 'eye' : 'eye-off-outline', isSelected: isVisible };
}

export default function PathTools(): ReactElement {
  const { t } = useTranslation();
  const { togglePathVisibility, toggleLegLengths, clearSelection } = useEditorActions();
  const { drawingTools, resetTool, removePointTool } = usePathTools();
  const visiblePaths = useEditorStore((state) => state.visiblePaths);
  const showLegLengths = useEditorStore((state) => state.showLegLengths);
  const [isVisibilityOpen, setIsVisibilityOpen] = useState(false);

  if (!removePointTool.isDisabled) {
    return <NestedToolStrip tools={[removePointTool, resetTool]} onDone={clearSelection} />;
  }

  if (isVisibilityOpen) {
    const visibilityTools: Tool[] = [
      ...PATH_KINDS.map((kind) => ({
        ...getVisibilityProps(visiblePaths[kind]),
        id: kind,
        label: t(`editor.paths.tools.${kind}`),
        accessibilityLabel: t(`editor.paths.showKind.${kind}`),
        onPress: () => togglePathVisibility(kind),
      })),
      {
        ...getVisibilityProps(showLegLengths),
        id: 'legLengths',
        label: t('editor.paths.legLengthsShort'),
        accessibilityLabel: t('editor.paths.showLegLengths'),
        onPress: toggleLegLengths,
      },
    ];
    return <NestedToolStrip tools={visibilityTools} onDone={() => setIsVisibilityOpen(false)} />;
  }

  return (
    <ToolStrip
      tools={[
        ...drawingTools,
        {
          id: 'show',
          icon: 'eye-outline',
          label: t('editor.paths.show'),
          onPress: () => setIsVisibilityOpen(true),
        },
        { ...resetTool, label: t('editor.paths.resetShort') },
      ]}
    />
  );
}
