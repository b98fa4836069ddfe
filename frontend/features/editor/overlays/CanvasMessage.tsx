import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { resetDogPath } from '@/domain/path/manualDogPath';

import { useEditorActions, useEditorStore } from '../store/useEditorStore';
import FloatingNotice from './FloatingNotice';
import ModeHint from './ModeHint';
import { usePathResetOffer } from './usePathResetOffer';

/** Shows one message at a time: a check's finding, the offer to reset the dog path, or a hint. */
export default function CanvasMessage(): ReactElement {
  const { t } = useTranslation();
  const { setHighlightedFinding, editActiveSet } = useEditorActions();
  const finding = useEditorStore((state) => state.highlightedFinding);
  const { isOffered, dismissOffer } = usePathResetOffer();

  if (finding) {
    return <FloatingNotice message={finding.message} onClose={() => setHighlightedFinding(null)} />;
  }
  if (!isOffered) return <ModeHint />;
  return (
    <FloatingNotice
      message={t('editor.paths.manualPathKept')}
      action={{ label: t('editor.paths.reset'), onPress: () => editActiveSet(resetDogPath) }}
      onClose={dismissOffer}
    />
  );
}
