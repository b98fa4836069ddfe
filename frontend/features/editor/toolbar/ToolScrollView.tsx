import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useEditorLayout } from '../useEditorLayout';
import ScrollCue from './ScrollCue';

/** An overflow up to this width hides only padding, so it gets no cue. */
const OVERFLOW_TOLERANCE = 8;

type Props = { children: ReactNode; ref?: Ref<ScrollView> };

/** Lays out tools as one scrolling row on an upright phone, and as a wrapping grid elsewhere. */
export default function ToolScrollView({ children, ref }: Props): ReactElement {
  const { hasBottomToolbar } = useEditorLayout();
  const [visibleWidth, setVisibleWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [leftOverflow, setLeftOverflow] = useState(0);
  const rightOverflow = contentWidth - visibleWidth - leftOverflow;

  return (
    <View style={styles.container}>
      <ScrollView
        ref={ref}
        testID="tool-scroll-view"
        horizontal={hasBottomToolbar}
        alwaysBounceHorizontal={false}
        alwaysBounceVertical={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={(event) => setVisibleWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={(event) => setLeftOverflow(event.nativeEvent.contentOffset.x)}
        contentContainerStyle={[styles.content, hasBottomToolbar ? styles.row : styles.grid]}
      >
        {children}
      </ScrollView>
      {leftOverflow > OVERFLOW_TOLERANCE && <ScrollCue edge="left" />}
      {rightOverflow > OVERFLOW_TOLERANCE && <ScrollCue edge="right" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexDirection: 'row', padding: 3 },
  row: { flexGrow: 1 },
  grid: { flexWrap: 'wrap' },
});
