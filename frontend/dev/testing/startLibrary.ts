import { Session } from '@/features/auth/session/Session';
import { CourseStore } from '@/features/courses/store/CourseStore';
import { LibrarySync } from '@/features/sync/engine/LibrarySync';
import type { Services } from '@/platform/services';

import { createInMemoryServices, type InMemoryServices } from '../createInMemoryServices';
import type { InMemoryApiServer } from '../InMemoryApiServer';

export type RunningLibrary = {
  session: Session;
  store: CourseStore;
  sync: LibrarySync;
  setForeground: (isForeground: boolean) => void;
  stop: () => void;
};

/** Creates a device on which the server's default user is signed in. */
export async function createSignedInServices(server: InMemoryApiServer): Promise<InMemoryServices> {
  const services = createInMemoryServices(server);
  await server.seedSignIn(server.seedUser().id, services);
  return services;
}

/** Does without React what the app does at start-up on a signed-in device. */
export async function startLibrary(services: Services): Promise<RunningLibrary> {
  const session = new Session(services);
  await session.restore();
  const state = session.state.getState();
  if (state.status !== 'signedIn') throw new Error(`status must be signedIn, got ${state.status}`);

  const store = new CourseStore(state.account.storage, services.createId);
  const sync = new LibrarySync(store);
  const foregroundListeners = new Set<(isForeground: boolean) => void>();
  const stop = sync.start({
    account: state.account,
    services,
    syncPreferences: session.syncPreferences,
    subscribeToForeground: (listener) => {
      foregroundListeners.add(listener);
      return () => void foregroundListeners.delete(listener);
    },
  });

  function setForeground(isForeground: boolean): void {
    for (const listener of foregroundListeners) listener(isForeground);
  }

  return { session, store, sync, setForeground, stop };
}
