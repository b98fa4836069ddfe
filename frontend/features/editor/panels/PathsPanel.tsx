import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import PathSwitchRow from '@/components/course/PathSwitchRow';
import FieldLabel from '@/components/FieldLabel';
import { PATH_KINDS } from '@/domain/course/pathKinds';

import ToolRow from '../inspector/ToolRow';
import { useEditorActions, useEditorStore } from '../store/useEditorStore';
import { usePathTools } from '../toolbar/usePathTools';
import LegLengthsSwitch from './LegLengthsSwitch';
import Panel from './Panel';

export default function PathsPanel(): ReactElement {
  const { t } = useTranslation();
  const { togglePathVisibility } = useEditorActions();
  const { drawingTools, resetTool, removePointTool } = usePathTools();
  const visiblePaths = useEditorStore((state) => state.visiblePaths);

  return (
    <Panel title={t('editor.modes.paths')}>
      <ToolRow tools={drawingTools} />
      <ToolRow label={t('common.pathKinds.dog')} tools={[removePointTool, resetTool]} />
      <View>
        <FieldLabel>{t('editor.paths.show')}</FieldLabel>
        {PATH_KINDS.map((kind) => (
          <PathSwitchRow
            key={kind}
            kind={kind}
            value={visiblePaths[kind]}
            onChange={() => togglePathVisibility(kind)}
          />
        ))}
        <LegLengthsSwitch />
      </View>
    </Panel>
  );
}
