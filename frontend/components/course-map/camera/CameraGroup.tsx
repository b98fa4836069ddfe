import type { ReactElement, ReactNode } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { G } from 'react-native-svg';

import type { MapCamera } from './useMapCamera';

const AnimatedGroup = Animated.createAnimatedComponent(G);

type Props = { camera: MapCamera; children: ReactNode };

/**
 * Moves `children`, drawn with `camera.projection`, with the live camera. The inner group undoes
 * the settled camera and changes in the same commit as the children, so settling never flickers.
 * It must be a direct child of the Svg: Android scales a nested group around the view's centre.
 */
export default function CameraGroup({ camera, children }: Props): ReactElement {
  const { liveCamera, settledCamera } = camera;
  const animatedProps = useAnimatedProps(() => {
    'worklet';
    const { zoom, panX, panY } = liveCamera.get();
    return { transform: [{ translateX: panX }, { translateY: panY }, { scale: zoom }] };
  });
  const { zoom, panX, panY } = settledCamera;

  return (
    <AnimatedGroup animatedProps={animatedProps}>
      <G transform={[1 / zoom, 0, 0, 1 / zoom, -panX / zoom, -panY / zoom]}>{children}</G>
    </AnimatedGroup>
  );
}
