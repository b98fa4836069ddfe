import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { ViewSize } from '@/domain/camera/projection';

type Props = { testID: string; children: (viewSize: ViewSize) => ReactNode };

/** Fills its parent, and renders `children` once its size is known. */
export default function MeasuredView({ testID, children }: Props): ReactElement {
  const [viewSize, setViewSize] = useState<ViewSize | null>(null);

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // A browser reports 0 × 0 while another screen covers this one.
    if (width === 0 || height === 0) return;
    if (width !== viewSize?.width || height !== viewSize.height) setViewSize({ width, height });
  }

  return (
    <View testID={testID} style={styles.container} onLayout={handleLayout}>
      {viewSize && children(viewSize)}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignSelf: 'stretch', overflow: 'hidden' },
});
