import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import type { ViewSize } from '@/domain/camera/projection';

type Props = ViewSize & { style?: StyleProp<ViewStyle>; children: ReactNode };

/** An Svg that takes no touches: a native hit test would build a region for every path. */
export default function MapSvg({ width, height, style, children }: Props): ReactElement {
  return (
    <View style={[styles.container, style]}>
      <Svg width={width} height={height}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
});
