import { useTranslation } from 'react-i18next';

import { hasManualDogPath, resetDogPath } from '@/domain/path/manualDogPath';

import { useEditorActions, useEditorStore } from '../store/useEditorStore';
import type { Tool } from './tool';

const PATH_TOOLS = [
  { id: 'dog', icon: 'paw-outline' },
  { id: 'handler', icon: 'walk-outline' },
  { id: 'judge', icon: 'clipboard-outline' },
  { id: 'erase', icon: 'cut-outline' },
] as const;

type PathTools = { drawingTools: Tool[]; resetTool: Tool; removePointTool: Tool };

export function usePathTools(): PathTools {
  const { t } = useTranslation();
  const { setPathTool, editActiveSet, deleteSelection } = useEditorActions();
  const pathTool = useEditorStore((state) => state.pathTool);
  const isManual = useEditorStore(({ course }) => hasManualDogPath(course, course.activeSet));
  const hasSelectedPoint = useEditorStore((state) => state.selectedControlPointIndex !== null);

  return {
    drawingTools: PATH_TOOLS.map(({ id, icon }) => ({
      id,
      icon,
      role: 'radio',
      label: t(`editor.paths.tools.${id}`),
      accessibilityLabel: id === 'erase' ? undefined : t(`common.pathKinds.${id}`),
      isSelected: id === pathTool,
      onPress: () => setPathTool(id),
    })),
    resetTool: {
      id: 'reset',
      icon: 'color-wand-outline',
      label: t('editor.paths.reset'),
      accessibilityLabel: t('editor.paths.reset'),
      isDisabled: !isManual,
      onPress: () => editActiveSet(resetDogPath),
    },
    removePointTool: {
      id: 'removePoint',
      icon: 'remove-circle-outline',
      label: t('editor.paths.removePoint'),
      color: 'danger',
      isDisabled: !hasSelectedPoint,
      onPress: deleteSelection,
    },
  };
}
