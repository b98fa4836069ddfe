import type { PageOrientation } from '@/platform/services';

// Byte offsets in the header chunk, which is the first chunk of every PNG.
const WIDTH_OFFSET = 16;
const HEIGHT_OFFSET = 20;

export function getPngOrientation(png: Uint8Array): PageOrientation {
  const header = new DataView(png.buffer, png.byteOffset);
  return header.getUint32(HEIGHT_OFFSET) > header.getUint32(WIDTH_OFFSET)
    ? 'portrait'
    : 'landscape';
}
