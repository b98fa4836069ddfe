import { createStore, type StoreApi } from 'zustand';

import { calculateRetryDelayMs } from '@/api/calculateRetryDelayMs';
import en from '@/locales/en';
import { LANGUAGES, type Language } from '@/locales/languages';
import type { LoadedTranslations, Translation } from '@/locales/translations';

import type { SecondaryScreens } from '../secondaryScreens';
import PendingScreen from './PendingScreen';

export type ChunkState = {
  /** True once the first attempt to load the initial language has ended. */
  canRender: boolean;
  screens: SecondaryScreens;
  translations: LoadedTranslations;
  /** Afterwards the tab needs no more code, so it survives a lost connection and a deployment. */
  loadRemainingChunks: () => void;
};

const TRANSLATION_IMPORTS: Record<Language, () => Promise<{ default: Translation }>> = {
  en: async () => ({ default: en }),
  da: () => import('@/locales/translations/da.json'),
  de: () => import('@/locales/translations/de.json'),
  es: () => import('@/locales/translations/es.json'),
  fr: () => import('@/locales/translations/fr.json'),
  it: () => import('@/locales/translations/it.json'),
  nl: () => import('@/locales/translations/nl.json'),
  pt: () => import('@/locales/translations/pt.json'),
};

const PENDING_SCREENS: SecondaryScreens = {
  RecentlyDeleted: PendingScreen,
  NewCourse: PendingScreen,
  Editor: PendingScreen,
  Properties: PendingScreen,
  Export: PendingScreen,
  Build: PendingScreen,
  Compare: PendingScreen,
  Conflict: PendingScreen,
  Import: PendingScreen,
  Settings: PendingScreen,
};

/** Repeats `loadChunk` until it succeeds, but resolves when the first attempt has ended. */
async function loadWithRetry(loadChunk: () => Promise<void>, attemptNumber = 1): Promise<void> {
  try {
    await loadChunk();
  } catch (error) {
    console.warn(error);
    setTimeout(
      () => loadWithRetry(loadChunk, attemptNumber + 1),
      calculateRetryDelayMs(attemptNumber),
    );
  }
}

/** Holds the code that is not in the site's main bundle, and starts loading `initialLanguage`. */
export function createChunkStore(initialLanguage: Language): StoreApi<ChunkState> {
  const store = createStore<ChunkState>(() => ({
    canRender: false,
    screens: PENDING_SCREENS,
    translations: {},
    loadRemainingChunks,
  }));

  async function loadScreens(): Promise<void> {
    const { SECONDARY_SCREENS } = await import('../secondaryScreens');
    store.setState({ screens: SECONDARY_SCREENS });
  }

  async function loadTranslation(language: Language): Promise<void> {
    const { default: translation } = await TRANSLATION_IMPORTS[language]();
    store.setState(({ translations }) => ({
      translations: { ...translations, [language]: translation },
    }));
  }

  function loadRemainingChunks(): void {
    void loadWithRetry(loadScreens);
    for (const language of LANGUAGES) void loadWithRetry(() => loadTranslation(language));
  }

  void loadWithRetry(() => loadTranslation(initialLanguage)).then(() =>
    store.setState({ canRender: true }),
  );
  return store;
}
