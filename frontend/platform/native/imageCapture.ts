import { File } from 'expo-file-system';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { ImageCapture } from '../services';

/** React runs effects before the UI thread has mounted the views of the same commit. */
function waitForNativeMount(): Promise<unknown> {
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}

export const imageCapture: ImageCapture = {
  async capturePng(view) {
    await waitForNativeMount();
    // Without useRenderInContext, iOS returns a blank image for a large view.
    const location = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      useRenderInContext: true,
    });
    try {
      // iOS returns a path and Android a URI.
      return await new File(location.startsWith('/') ? `file://${location}` : location).bytes();
    } finally {
      releaseCapture(location);
    }
  },
};
