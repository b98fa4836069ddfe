import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import PassageFields from '../inspector/PassageFields';
import ToolRow from '../inspector/ToolRow';
import { getSelectedEntry } from '../store/selection';
import { useEditorActions, useEditorStore } from '../store/useEditorStore';
import { useSequenceTools } from '../toolbar/useSequenceTools';
import Panel from './Panel';
import SequenceList from './SequenceList';

export default function NumberPanel(): ReactElement {
  const { t } = useTranslation();
  const { setSelectedNumber } = useEditorActions();
  const entry = useEditorStore(getSelectedEntry);
  const sequenceTools = useSequenceTools();
  const footer = (
    <>
      {entry && <PassageFields entry={entry} />}
      <ToolRow tools={sequenceTools} />
    </>
  );
  return (
    <Panel title={t('editor.numbers.title')} isScrollable={false} footer={footer}>
      <SequenceList onSelect={setSelectedNumber} />
    </Panel>
  );
}
