import type {
  AuthTokens,
  OutputFile,
  PageOrientation,
  PickedFile,
  ServerConnection,
  Services,
} from '@/platform/services';

import { createInMemoryStorage } from './createInMemoryStorage';
import { formatSequentialId } from './formatSequentialId';
import InMemoryDatePicker from './InMemoryDatePicker';

const ONE_PIXEL_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

type ConnectionFactory = { createConnection: (isOnline: () => boolean) => ServerConnection };

/** One simulated device, with controls and records for tests. */
export type InMemoryServices = Services & {
  storedItems: Map<string, string>;
  sharedFiles: OutputFile[];
  sharedTexts: string[];
  printJobs: { png: Uint8Array; orientation: PageOrientation }[];
  setOnline: (isOnline: boolean) => void;
  setStorageFull: (isFull: boolean) => void;
  /** Sets the result of `files.pickFile`. Null cancels the picker. */
  setPickedFile: (file: { name: string; text: string; byteCount?: number } | null) => void;
  setDeviceLocales: (locales: string[]) => void;
  isScreenKeptAwake: () => boolean;
};

/** Shared by all devices, so that two of them never create the same id. */
let createdIdCount = 0;

function createSequentialId(): string {
  createdIdCount += 1;
  return formatSequentialId(1, createdIdCount);
}

export function createInMemoryServices(server: ConnectionFactory): InMemoryServices {
  const storedItems = new Map<string, string>();
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  const sharedFiles: OutputFile[] = [];
  const sharedTexts: string[] = [];
  const printJobs: InMemoryServices['printJobs'] = [];
  let isOnline = true;
  let isStorageFull = false;
  let tokens: AuthTokens | null = null;
  let pickedFile: PickedFile | null = null;
  let clipboardText = '';
  let deviceLocales = ['en-GB'];
  let wakeLockCount = 0;

  return {
    storage: createInMemoryStorage(storedItems, () => isStorageFull),
    tokenStorage: {
      readTokens: async () => tokens,
      writeTokens: async (newTokens) => void (tokens = newTokens),
      clearTokens: async () => void (tokens = null),
    },
    server: server.createConnection(() => isOnline),
    connectivity: {
      subscribe(listener) {
        connectivityListeners.add(listener);
        listener(isOnline);
        return () => void connectivityListeners.delete(listener);
      },
    },
    imageCapture: {
      capturePng: async () =>
        Uint8Array.from(atob(ONE_PIXEL_PNG_BASE64), (character) => character.charCodeAt(0)),
    },
    files: {
      delivery: 'shareSheet',
      shareFile: async (file) => void sharedFiles.push(file),
      async shareText(text) {
        sharedTexts.push(text);
        return 'shareSheet';
      },
      printPng: async (png, orientation) => void printJobs.push({ png, orientation }),
      pickFile: async () => pickedFile,
    },
    clipboard: {
      readText: async () => clipboardText,
      writeText: async (text) => void (clipboardText = text),
    },
    datePicker: { presentation: 'inline', Component: InMemoryDatePicker },
    desktopInput: null,
    laysOutCoveredScreens: true,
    createId: createSequentialId,
    getDeviceLocales: () => deviceLocales,
    setPageLanguage: () => undefined,
    playHaptic: () => undefined,
    keepScreenAwake() {
      wakeLockCount += 1;
      return () => void (wakeLockCount -= 1);
    },

    storedItems,
    sharedFiles,
    sharedTexts,
    printJobs,
    setOnline(isNowOnline) {
      isOnline = isNowOnline;
      connectivityListeners.forEach((listener) => listener(isNowOnline));
    },
    setStorageFull: (isFull) => void (isStorageFull = isFull),
    setPickedFile(file) {
      pickedFile = file && {
        name: file.name,
        byteCount: file.byteCount ?? new TextEncoder().encode(file.text).length,
        readText: async () => file.text,
      };
    },
    setDeviceLocales: (locales) => void (deviceLocales = locales),
    isScreenKeptAwake: () => wakeLockCount > 0,
  };
}
