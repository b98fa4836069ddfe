import { File, Paths } from 'expo-file-system';

/**
 * Writes a file for another app to read, replacing any of the same name. The receiver may read it
 * after the share sheet has closed, so deleting it is left to the system.
 */
export function writeCacheFile(name: string, content: Uint8Array | string): File {
  const file = new File(Paths.cache, 'exports', name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}
