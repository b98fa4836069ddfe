import { PixelRatio } from 'react-native';

import type { ImageCapture } from '../services';
import { getElement } from './getElement';
import { paintElement } from './paintElement';

async function encodePng(canvas: HTMLCanvasElement): Promise<Uint8Array> {
  const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/png'));
  if (!blob) throw new Error(`Cannot encode a ${canvas.width}x${canvas.height} canvas as PNG`);
  return new Uint8Array(await blob.arrayBuffer());
}

export const imageCapture: ImageCapture = {
  async capturePng(view) {
    await document.fonts.ready;
    const element = getElement(view);
    const { left, top, width, height } = element.getBoundingClientRect();
    const pixelRatio = PixelRatio.get();

    const canvas = document.createElement('canvas');
    canvas.width = Math.round(width * pixelRatio);
    canvas.height = Math.round(height * pixelRatio);
    const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
    if (!context) throw new Error(`Cannot allocate a ${canvas.width}x${canvas.height} canvas`);

    context.scale(canvas.width / width, canvas.height / height);
    context.translate(-left, -top);
    await paintElement(context, element);
    if (!element.isConnected) throw new Error('view was unmounted during capturePng');
    return encodePng(canvas);
  },
};
