import { createStore, type StoreApi } from 'zustand';

import type { TabState } from '../tabState';
import { claimStorage, type ClaimedStorage } from './claimStorage';
import { createBrowserServices } from './createBrowserServices';
import { createTabLock } from './createTabLock';
import { getPageLocales } from './pageLanguage';

/** After a reload, the previous page of the same tab may still hold the lock for a moment. */
const STARTUP_TIMEOUT_MS = 1000;

/** Share links and reset links open in a new tab, and must show their page without a question. */
const LINKED_PAGE_PATTERN = /^\/(s|reset-password)\//;

function isLinkedPageVisible(): boolean {
  return !document.hidden && LINKED_PAGE_PATTERN.test(window.location.pathname);
}

/** Tracks whether this tab is the one that owns storage and runs the app. */
export function createTabStore(): StoreApi<TabState> {
  const store = createStore<TabState>(() => ({ status: 'starting' }));
  let storage: ClaimedStorage | undefined;

  function showInactivePage(isActivating: boolean): void {
    store.setState(
      { status: 'inactive', locales: getPageLocales(), isActivating, activateTab },
      true,
    );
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

  if (isLinkedPageVisible()) lock.takeOver();
  document.addEventListener('visibilitychange', () => {
    if (isLinkedPageVisible() && store.getState().status !== 'active') activateTab();
  });
  setTimeout(() => {
    if (store.getState().status === 'starting') showInactivePage(isLinkedPageVisible());
  }, STARTUP_TIMEOUT_MS);

  return store;
}
