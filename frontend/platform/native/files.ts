import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileExchange } from '../services';
import { printPng } from './printPng';
import { writeCacheFile } from './writeCacheFile';

export const files: FileExchange = {
  delivery: 'shareSheet',
  async shareFile({ name, mimeType, content }) {
    await shareAsync(writeCacheFile(name, content).uri, { mimeType, dialogTitle: name });
  },
  async shareText(text) {
    await Share.share({ message: text });
    return 'shareSheet';
  },
  printPng,
  async pickFile() {
    // Messengers store course files under unreliable MIME types, so every type is offered.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (result.canceled) return null;
    const [{ name, uri }] = result.assets;
    const file = new File(uri);
    return { name, byteCount: file.size, readText: () => file.text() };
  },
};
