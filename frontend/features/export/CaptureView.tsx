import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAP_COLORS } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';

export type CaptureRequest = {
  content: ReactElement;
  width: number;
  resolve: (png: Uint8Array) => void;
  reject: (error: unknown) => void;
};

type Props = { request: CaptureRequest };

/** Mounts `request.content` where it cannot be seen, and settles `request` with its PNG. */
export default function CaptureView({ request }: Props): ReactElement {
  const { imageCapture } = useServices();
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (viewRef.current)
      imageCapture.capturePng(viewRef.current).then(request.resolve, request.reject);
    return () => request.reject(new Error('CaptureView was unmounted before the capture ended'));
  }, [imageCapture, request]);

  return (
    <View aria-hidden style={styles.clip}>
      <View
        ref={viewRef}
        testID="capture-view"
        collapsable={false}
        style={[styles.content, { width: request.width }]}
      >
        {request.content}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 0,
    height: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  content: { position: 'absolute', backgroundColor: MAP_COLORS.printGround },
});
