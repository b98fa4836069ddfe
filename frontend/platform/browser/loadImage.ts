import { readDataUrl } from './readDataUrl';

export async function loadImage(blob: Blob): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = await readDataUrl(blob);
  await image.decode();
  return image;
}
