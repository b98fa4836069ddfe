import { printAsync } from 'expo-print';
import { Platform } from 'react-native';

import { printPng } from './printPng';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('./writeCacheFile', () => ({
  writeCacheFile: () => ({ uri: 'file:///cache/Pawcours.png', base64: async () => 'AQID' }),
}));

const PNG = new Uint8Array([1, 2, 3]);

test('iOS prints the image file, and Android a page that embeds it', async () => {
  await printPng(PNG, 'landscape');

  const expectedContent = Platform.select<object>({
    ios: { uri: 'file:///cache/Pawcours.png' },
    android: { html: expect.stringContaining('data:image/png;base64,AQID') },
  });
  expect(printAsync).toHaveBeenLastCalledWith({ ...expectedContent, orientation: 'landscape' });
});

test('a cancelled print dialog is not a failure', async () => {
  const cancellation = Object.assign(new Error('Printing did not complete'), {
    code: 'ERR_PRINT_INCOMPLETE',
  });
  jest.mocked(printAsync).mockRejectedValueOnce(cancellation);

  await expect(printPng(PNG, 'portrait')).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('Printer is not available'));

  await expect(printPng(PNG, 'portrait')).rejects.toThrow('Printer is not available');
});
