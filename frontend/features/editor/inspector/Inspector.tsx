import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditorStore } from '../store/useEditorStore';
import { useTransformTools } from '../toolbar/useTransformTools';
import ObstacleFields from './ObstacleFields';
import ToolRow from './ToolRow';

/** Edits the selected obstacles without a gesture. Its parent provides scrolling and gaps. */
export default function Inspector(): ReactElement {
  const { t } = useTranslation();
  const selectedIds = useEditorStore((state) => state.selectedIds);
  const tools = useTransformTools();

  return (
    <>
      {selectedIds.length === 1 && (
        <ObstacleFields key={selectedIds[0]} obstacleId={selectedIds[0]} />
      )}
      <ToolRow label={t('editor.tools.move')} tools={tools.move} />
      <ToolRow label={t('editor.tools.rotate')} tools={tools.rotate} />
      <ToolRow label={t('editor.tools.flip')} tools={tools.flip} />
    </>
  );
}
