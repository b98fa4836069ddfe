import type { ReactElement } from 'react';

import type { HighlightedFinding } from '@/domain/rules/types';
import ChecksSheet from '@/features/checks/ChecksSheet';

import { useEditorActions, useEditorStore } from '../store/useEditorStore';

export default function EditorChecksSheet(): ReactElement {
  const { changeRules, clearSelection, setHighlightedFinding, closeSheet } = useEditorActions();
  const course = useEditorStore((state) => state.course);

  function showFinding(finding: HighlightedFinding): void {
    closeSheet();
    clearSelection();
    setHighlightedFinding(finding);
  }

  return (
    <ChecksSheet
      course={course}
      onChangeRules={changeRules}
      onShowFinding={showFinding}
      onClose={closeSheet}
    />
  );
}
