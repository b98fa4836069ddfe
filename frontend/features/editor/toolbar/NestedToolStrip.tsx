import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tool } from './tool';
import ToolStrip from './ToolStrip';

type Props = { tools: Tool[]; onDone: () => void };

/** A group of tools that replaces the toolbar until Done is pressed, so that the map stays in view. */
export default function NestedToolStrip({ tools, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const doneTool: Tool = {
    id: 'done',
    icon: 'chevron-back-circle',
    label: t('common.done'),
    color: 'selection',
    onPress: onDone,
  };
  // Done comes first, because the parent toolbar has Delete in the last position.
  return <ToolStrip tools={[doneTool, ...tools]} />;
}
