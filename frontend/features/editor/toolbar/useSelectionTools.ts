import { useTranslation } from 'react-i18next';

import { useEditorActions, useEditorStore } from '../store/useEditorStore';
import type { Tool } from './tool';

/** The tools that build a selection. */
export function useSelectionTools(): Record<'multiSelectTool' | 'selectAllTool', Tool> {
  const { t } = useTranslation();
  const { toggleMultiSelect, selectAll } = useEditorActions();
  const isMultiSelect = useEditorStore((state) => state.isMultiSelect);
  const isRingEmpty = useEditorStore((state) => state.course.obstacles.length === 0);
  return {
    multiSelectTool: {
      id: 'multiSelect',
      role: 'switch',
      icon: isMultiSelect ? 'checkmark-done-circle' : 'checkmark-done-circle-outline',
      label: t('editor.tools.multiSelect'),
      accessibilityLabel: t('editor.tools.multiSelect'),
      isSelected: isMultiSelect,
      isDisabled: isRingEmpty,
      onPress: toggleMultiSelect,
    },
    selectAllTool: {
      id: 'selectAll',
      icon: 'apps-outline',
      label: t('editor.tools.selectAll'),
      isDisabled: isRingEmpty,
      onPress: selectAll,
    },
  };
}
