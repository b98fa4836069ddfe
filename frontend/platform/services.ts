import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { View } from 'react-native';

export type StorageEntry = [key: string, value: string];

/** Every method rejects when the underlying store fails, for example when it is full. */
export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  /** Resolves with one value per element of `keys`, in the same order. */
  getItems: (keys: string[]) => Promise<(string | null)[]>;
  setItem: (key: string, value: string) => Promise<void>;
  setItems: (entries: StorageEntry[]) => Promise<void>;
  removeItems: (keys: string[]) => Promise<void>;
  listKeys: (prefix: string) => Promise<string[]>;
};

export type AuthTokens = { token: string; refreshToken: string };

export type TokenStorage = {
  readTokens: () => Promise<AuthTokens | null>;
  writeTokens: (tokens: AuthTokens) => Promise<void>;
  clearTokens: () => Promise<void>;
};

export type SocketListeners = {
  onOpen: () => void;
  onMessage: (message: string) => void;
  onClose: (closeCode: number) => void;
};

export type Socket = { send: (message: string) => void; close: () => void };

export type ServerConnection = {
  baseUrl: string;
  httpAdapter: AxiosAdapter;
  /** Opens a WebSocket to `path`, relative to `baseUrl`. */
  openSocket: (path: string, listeners: SocketListeners) => Socket;
};

export type Unsubscribe = () => void;

export type Connectivity = {
  /** Calls `listener` with the current state, then on every change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
};

export type ImageCapture = {
  /** Captures a mounted view as a PNG of its layout size times `PixelRatio.get()`. */
  capturePng: (view: View) => Promise<Uint8Array>;
};

export type OutputFile = {
  name: string;
  mimeType: 'image/png' | 'application/json';
  content: Uint8Array | string;
};

export type PickedFile = { name: string; byteCount: number; readText: () => Promise<string> };

export type PageOrientation = 'portrait' | 'landscape';

/** A cancelled share sheet, print dialog or picker resolves normally. */
export type FileExchange = {
  /** How `shareFile` delivers a file. It selects the button label. */
  delivery: 'shareSheet' | 'download';
  shareFile: (file: OutputFile) => Promise<void>;
  /** Resolves with 'clipboard' where no share sheet exists and `text` was copied instead. */
  shareText: (text: string) => Promise<'shareSheet' | 'clipboard'>;
  printPng: (png: Uint8Array, orientation: PageOrientation) => Promise<void>;
  pickFile: () => Promise<PickedFile | null>;
};

export type Clipboard = {
  readText: () => Promise<string>;
  writeText: (text: string) => Promise<void>;
};

export type KeyPress = {
  /** The value of `KeyboardEvent.key`. */
  key: string;
  /** True while Control or Command is held. */
  hasCommandModifier: boolean;
  hasShiftModifier: boolean;
};

/** `x` and `y` are the pointer's coordinates in the view, and `deltaY` is in pixels. */
export type WheelMovement = { x: number; y: number; deltaY: number };

export type DesktopInput = {
  /** Reports keys pressed outside text fields and modals. `listener` returns true to consume one. */
  subscribeToKeys: (listener: (keyPress: KeyPress) => boolean) => Unsubscribe;
  subscribeToWheel: (view: View, listener: (movement: WheelMovement) => void) => Unsubscribe;
  /** True if Shift, Control or Command was held when a pointer last went down. */
  isSelectionModifierHeld: () => boolean;
  /** True if the device has a touch screen, and no mouse or trackpad. */
  isTouchOnly: () => boolean;
};

/** The platform's date picker. It is open while mounted. Dates are `YYYY-MM-DD`. */
export type DatePickerProps = {
  value: string | null;
  language: string;
  accessibilityLabel: string;
  onChange: (date: string) => void;
  onDismiss: () => void;
};

export type DatePicker = {
  /** An 'inline' picker is rendered inside a sheet. A 'dialog' picker opens its own window. */
  presentation: 'inline' | 'dialog';
  Component: ComponentType<DatePickerProps>;
};

/** Everything that differs between a phone, a browser and a test. The entry point passes it in. */
export type Services = {
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  server: ServerConnection;
  connectivity: Connectivity;
  imageCapture: ImageCapture;
  files: FileExchange;
  clipboard: Clipboard;
  datePicker: DatePicker;
  /** Null on a phone or tablet app, which has no mouse wheel or keyboard shortcuts. */
  desktopInput: DesktopInput | null;
  /** False in a browser, where every view of a screen under another one has the size 0. */
  laysOutCoveredScreens: boolean;
  createId: () => string;
  /** BCP 47 tags, most preferred first. */
  getDeviceLocales: () => string[];
  /** Declares the interface language to the browser. It does nothing on a phone. */
  setPageLanguage: (language: string) => void;
  playHaptic: () => void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => Unsubscribe;
};
