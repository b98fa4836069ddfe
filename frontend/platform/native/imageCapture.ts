import { File } from 'expo-file-system';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { ImageCapture } from '../services';

export const imageCapture: ImageCapture = {
  async capturePng(view) {
    const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
    try {
      // iOS returns a path and Android a URI.
      return await new File(location.startsWith('/') ? `file://${location}` : location).bytes();
    } finally {
      releaseCapture(location);
    }
  },
};
