import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Sheet from '@/components/Sheet';

import SequenceList from '../panels/SequenceList';
import { useEditorActions } from '../store/useEditorStore';

export default function SequenceSheet(): ReactElement {
  const { t } = useTranslation();
  const { setSelectedNumber, closeSheet } = useEditorActions();

  function selectNumber(number: number): void {
    setSelectedNumber(number);
    closeSheet();
  }

  return (
    <Sheet title={t('editor.numbers.title')} isScrollable={false} onClose={closeSheet}>
      <SequenceList onSelect={selectNumber} />
    </Sheet>
  );
}
