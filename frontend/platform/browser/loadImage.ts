export async function loadImage(blob: Blob): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = await readDataUrl(blob);
  await image.decode();
  return image;
}

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
