import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useEditorLayout } from '../useEditorLayout';

type Props = { children: ReactNode; ref?: Ref<ScrollView> };

/** Lays out tools as one scrolling row on an upright phone, and as a wrapping grid elsewhere. */
export default function ToolScrollView({ children, ref }: Props): ReactElement {
  const { hasBottomToolbar } = useEditorLayout();
  return (
    <ScrollView
      ref={ref}
      horizontal={hasBottomToolbar}
      alwaysBounceHorizontal={false}
      alwaysBounceVertical={false}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[styles.content, hasBottomToolbar ? styles.row : styles.grid]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', padding: 3 },
  row: { flexGrow: 1 },
  grid: { flexWrap: 'wrap' },
});
