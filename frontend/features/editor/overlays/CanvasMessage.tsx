import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasManualDogPath, resetDogPath } from '@/domain/path/manualDogPath';

import { useEditorActions, useEditorStore } from '../store/useEditorStore';
import FloatingNotice from './FloatingNotice';
import ModeHint from './ModeHint';

/** Shows one message at a time: a check's finding, the offer to reset the dog path, or a hint. */
export default function CanvasMessage(): ReactElement {
  const { t } = useTranslation();
  const { setHighlightedFinding, editActiveSet, dismissPathReset } = useEditorActions();
  const finding = useEditorStore((state) => state.highlightedFinding);
  // Paths mode has its own reset button.
  const isResetOffered = useEditorStore(
    ({ isPathResetOffered, mode, course }) =>
      isPathResetOffered && mode !== 'paths' && hasManualDogPath(course, course.activeSet),
  );

  if (finding) {
    return <FloatingNotice message={finding.message} onClose={() => setHighlightedFinding(null)} />;
  }
  if (!isResetOffered) return <ModeHint />;
  return (
    <FloatingNotice
      message={t('editor.paths.manualPathKept')}
      action={{ label: t('editor.paths.reset'), onPress: () => editActiveSet(resetDogPath) }}
      onClose={dismissPathReset}
    />
  );
}
