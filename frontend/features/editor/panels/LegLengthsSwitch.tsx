import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import SwitchRow from '@/components/SwitchRow';

import { useEditorActions, useEditorStore } from '../store/useEditorStore';

export default function LegLengthsSwitch(): ReactElement {
  const { t } = useTranslation();
  const { toggleLegLengths } = useEditorActions();
  const showLegLengths = useEditorStore((state) => state.showLegLengths);
  return (
    <SwitchRow
      label={t('editor.paths.showLegLengths')}
      value={showLegLengths}
      onChange={toggleLegLengths}
    />
  );
}
