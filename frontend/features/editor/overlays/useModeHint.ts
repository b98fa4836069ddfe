import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoredValue } from '@/context/useStoredValue';

import type { EditorMode, EditorState, PathTool } from '../store/editorState';
import { getActiveEntries } from '../store/selection';
import { useEditorStore, useEditorStoreApi } from '../store/useEditorStore';

type ToolName = Exclude<EditorMode, 'paths'> | PathTool | 'selectNumber';

type Hint = { message: string; isFirstUse?: boolean };

const NO_TOOLS: ToolName[] = [];

function getToolName(state: EditorState): ToolName {
  const { mode, pathTool, selectedNumber } = state;
  if (mode === 'paths') return pathTool;
  const canSelectNumber = selectedNumber === null && getActiveEntries(state).length > 1;
  return mode === 'number' && canSelectNumber ? 'selectNumber' : mode;
}

function isToolUse(toolName: ToolName, state: EditorState, previousState: EditorState): boolean {
  if (toolName === 'select') return state.selectedIds.length > 0;
  // An appended number is selected automatically, so only an earlier one counts.
  if (toolName === 'selectNumber') {
    return state.selectedNumber !== null && state.selectedNumber < getActiveEntries(state).length;
  }
  return (
    state.undoStack.length > previousState.undoStack.length &&
    state.openSheetName === null &&
    state.course.activeSet === previousState.course.activeSet
  );
}

/** Returns what the current tool needs first, or else its hint until its first use on this device. */
export function useModeHint(): Hint | null {
  const { t } = useTranslation();
  const store = useEditorStoreApi();
  const toolName = useEditorStore(getToolName);
  const insertionNumber = useEditorStore((state) => state.insertionNumber);
  const hasObstacles = useEditorStore((state) => state.course.obstacles.length > 0);
  const hasDogPath = useEditorStore((state) => getActiveEntries(state).length > 1);
  const {
    value: usedTools,
    setValue: setUsedTools,
    isLoaded,
  } = useStoredValue('device/usedEditorTools', NO_TOOLS);
  const isFirstUse = isLoaded && !usedTools.includes(toolName);

  useEffect(() => {
    if (!isFirstUse) return;
    return store.subscribe((state, previousState) => {
      if (isToolUse(toolName, state, previousState)) setUsedTools([...usedTools, toolName]);
    });
  }, [isFirstUse, setUsedTools, store, toolName, usedTools]);

  if (insertionNumber !== null)
    return { message: t('editor.hints.insertion', { number: insertionNumber }) };
  if (!hasObstacles && (toolName === 'select' || toolName === 'number'))
    return { message: t('editor.hints.noObstacles') };
  if (!hasDogPath && toolName === 'dog') return { message: t('editor.hints.noDogPath') };
  return isFirstUse ? { message: t(`editor.hints.${toolName}`), isFirstUse } : null;
}
