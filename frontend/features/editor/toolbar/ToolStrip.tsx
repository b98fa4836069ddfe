import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import ToolButton from '@/components/ToolButton';
import { COLORS, RADII, SPACING } from '@/constants/theme';

import { useEditorLayout } from '../useEditorLayout';
import { getAccessibleName } from './getAccessibleName';
import type { Tool } from './tool';
import ToolScrollView from './ToolScrollView';

type Props = { tools: Tool[] };

/** In a row, a trailing destructive tool stays in view when long labels make the others scroll. */
export default function ToolStrip({ tools }: Props): ReactElement {
  const { hasBottomToolbar } = useEditorLayout();
  const buttons = tools.map(({ id, ...tool }) => (
    <ToolButton
      key={id}
      {...tool}
      accessibilityLabel={getAccessibleName(tool)}
      style={hasBottomToolbar ? styles.rowButton : styles.gridButton}
    />
  ));
  if (!hasBottomToolbar) return <ToolScrollView>{buttons}</ToolScrollView>;

  const hasFixedTool = tools.at(-1)?.color === 'danger';
  return (
    <View style={styles.row}>
      <ToolScrollView>{hasFixedTool ? buttons.slice(0, -1) : buttons}</ToolScrollView>
      {hasFixedTool && <View style={styles.fixedArea}>{buttons.at(-1)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    marginHorizontal: SPACING.xs,
    marginBottom: SPACING.xs,
    overflow: 'hidden',
    backgroundColor: COLORS.surfaceMuted,
    borderRadius: RADII.control,
  },
  fixedArea: {
    marginVertical: 6,
    paddingHorizontal: 2,
    borderLeftColor: COLORS.borderStrong,
    borderLeftWidth: 1,
  },
  rowButton: { flexGrow: 1, marginVertical: 1, paddingHorizontal: 2 },
  gridButton: { flexGrow: 1, minWidth: '44%', maxWidth: '100%', minHeight: 62, margin: 1 },
});
