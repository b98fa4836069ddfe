import { createStore, type StoreApi } from 'zustand';

import type { Services } from '../services';
import { claimStorage, type ClaimedStorage } from './claimStorage';
import { createBrowserServices } from './createBrowserServices';
import { createTabLock } from './createTabLock';
import { getPageLocales } from './pageLanguage';

export type TabState =
  | { status: 'starting' }
  | { status: 'active'; services: Services }
  | { status: 'inactive'; locales: string[]; isActivating: boolean; activate: () => void };

/** Tracks whether this tab is the one that owns storage and runs the app. */
export function createTabStore(): StoreApi<TabState> {
  const store = createStore<TabState>(() => ({ status: 'starting' }));
  let storage: ClaimedStorage | undefined;

  function showInactivePage(isActivating: boolean): void {
    store.setState({ status: 'inactive', locales: getPageLocales(), isActivating, activate }, true);
  }

  function activate(): void {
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
  setTimeout(() => store.getState().status === 'starting' && showInactivePage(false), 1000);

  return store;
}
