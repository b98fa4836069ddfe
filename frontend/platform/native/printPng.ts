import { printAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { PageOrientation } from '../services';
import { writeCacheFile } from './writeCacheFile';

function createPageHtml(base64Png: string): string {
  return `<!DOCTYPE html>
    <style>
      @page { margin: 6mm; }
      img { position: fixed; top: 0; left: 0; width: 100%; height: 100%; object-fit: contain; }
    </style>
    <img src="data:image/png;base64,${base64Png}">`;
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export async function printPng(png: Uint8Array, orientation: PageOrientation): Promise<void> {
  const file = writeCacheFile('Pawcours.png', png);
  // iOS prints an image file. Android prints only PDF files and HTML.
  const content =
    Platform.OS === 'ios' ? { uri: file.uri } : { html: createPageHtml(await file.base64()) };
  try {
    await printAsync({ ...content, orientation });
  } catch (error) {
    if (!isCancellation(error)) throw error;
  }
}
