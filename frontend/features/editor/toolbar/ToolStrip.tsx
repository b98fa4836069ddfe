import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import ToolButton from '@/components/ToolButton';

import { useEditorLayout } from '../useEditorLayout';
import type { Tool } from './tool';
import ToolScrollView from './ToolScrollView';

type Props = { tools: Tool[] };

export default function ToolStrip({ tools }: Props): ReactElement {
  const { hasBottomToolbar } = useEditorLayout();
  return (
    <ToolScrollView>
      {tools.map(({ id, ...tool }) => (
        <ToolButton
          key={id}
          {...tool}
          style={hasBottomToolbar ? styles.rowButton : styles.gridButton}
        />
      ))}
    </ToolScrollView>
  );
}

const styles = StyleSheet.create({
  rowButton: { flexGrow: 1, margin: 1 },
  gridButton: { flexGrow: 1, minWidth: '48%', maxWidth: '100%', minHeight: 62, margin: 1 },
});
