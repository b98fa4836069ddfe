import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { getBuildSettings, resolvePhoneApiUrl } from '@/config/api';

import { createServerConnection } from '../createServerConnection';
import type { Services } from '../services';
import { clipboard } from './clipboard';
import { connectivity } from './connectivity';
import { files } from './files';
import { imageCapture } from './imageCapture';
import { keepScreenAwake } from './keepScreenAwake';
import NativeDatePicker from './NativeDatePicker';
import { playHaptic } from './playHaptic';
import { storage } from './storage';
import { tokenStorage } from './tokenStorage';

export function createNativeServices(): Services {
  const apiUrl = resolvePhoneApiUrl(getBuildSettings(), Constants.expoConfig?.hostUri);
  return {
    storage,
    tokenStorage,
    server: createServerConnection(apiUrl),
    connectivity,
    imageCapture,
    files,
    clipboard,
    datePicker: {
      presentation: Platform.OS === 'ios' ? 'inline' : 'dialog',
      Component: NativeDatePicker,
    },
    desktopInput: null,
    laysOutCoveredScreens: true,
    createId: randomUUID,
    getDeviceLocales: () => getLocales().map((locale) => locale.languageTag),
    setPageLanguage: () => undefined,
    playHaptic,
    keepScreenAwake,
  };
}
