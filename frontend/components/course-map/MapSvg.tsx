import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { ViewSize } from '@/domain/camera/projection';

type Props = ViewSize & { children: ReactNode };

/** An Svg that takes no touches: a native hit test would build a region for every path. */
export default function MapSvg({ width, height, children }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <Svg width={width} height={height}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
});
