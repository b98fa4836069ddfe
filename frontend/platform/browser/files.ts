import type { FileExchange, OutputFile, PickedFile } from '../services';
import { clipboard } from './clipboard';
import { printPng } from './printPng';

/** Safari reads the object URL only after the user has confirmed the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

async function downloadFile({ name, mimeType, content }: OutputFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

async function shareText(text: string): Promise<'shareSheet' | 'clipboard'> {
  if (!navigator.share) {
    await clipboard.writeText(text);
    return 'clipboard';
  }
  try {
    await navigator.share({ text });
  } catch (error) {
    const isCancellation = error instanceof DOMException && error.name === 'AbortError';
    if (!isCancellation) throw error;
  }
  return 'shareSheet';
}

async function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  // Safari fires no change event on an input that is outside the document.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  return file ? { name: file.name, byteCount: file.size, readText: () => file.text() } : null;
}

export const files: FileExchange = {
  delivery: 'download',
  shareFile: downloadFile,
  shareText,
  printPng,
  pickFile,
};
