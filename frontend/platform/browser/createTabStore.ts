import { createStore, type StoreApi } from 'zustand';

import { resolveLanguage } from '@/locales/languages';

import type { TabState } from '../tabState';
import { claimStorage, type ClaimedStorage } from './claimStorage';
import { createBrowserServices } from './createBrowserServices';
import { createTabLock } from './createTabLock';
import { getPageLocales } from './pageLanguage';

/** A lock that is free is granted well within this time. */
const STARTUP_TIMEOUT_MS = 1000;

/** Share links and reset links open in a new tab, and must show their page without a question. */
const LINKED_PAGE_PATTERN = /^\/(s|reset-password)\//;

function isLinkedPageVisible(): boolean {
  return !document.hidden && LINKED_PAGE_PATTERN.test(window.location.pathname);
}

/** A reload frees the lock, so a waiting tab would otherwise take the app from the user's tab. */
function wasPageReloaded(): boolean {
  const [navigation] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  return navigation?.type === 'reload' && !document.hidden;
}

/** Tracks whether this tab is the one that owns storage and runs the app. */
export function createTabStore(): StoreApi<TabState> {
  const store = createStore<TabState>(() => ({ status: 'starting' }));
  let storage: ClaimedStorage | undefined;

  function showInactivePage(isActivating: boolean): void {
    const language = resolveLanguage(getPageLocales());
    document.documentElement.lang = language;
    store.setState({ status: 'inactive', language, isActivating, activateTab }, true);
  }

  function activateTab(): void {
    showInactivePage(true);
    lock.takeOver();
  }

  const lock = createTabLock({
    onAcquire() {
      storage = claimStorage();
      store.setState({ status: 'active', services: createBrowserServices(storage) }, true);
    },
    async onRelease() {
      showInactivePage(false);
      await storage?.waitForWrites();
    },
  });

  const isTakingOver = isLinkedPageVisible() || wasPageReloaded();
  if (isTakingOver) lock.takeOver();
  document.addEventListener('visibilitychange', () => {
    if (isLinkedPageVisible() && store.getState().status !== 'active') activateTab();
  });
  setTimeout(() => {
    if (store.getState().status === 'starting') showInactivePage(isTakingOver);
  }, STARTUP_TIMEOUT_MS);

  return store;
}
