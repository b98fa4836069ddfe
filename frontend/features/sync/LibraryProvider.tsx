import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useSessionContext } from '@/features/auth/session/SessionContext';
import { UserStorage } from '@/features/auth/session/UserStorage';
import { CourseStore } from '@/features/courses/store/CourseStore';
import { CourseStoreContext } from '@/features/courses/store/CourseStoreContext';
import type { Services, Unsubscribe } from '@/platform/services';

import { LibrarySync } from './engine/LibrarySync';
import { LibrarySyncContext } from './LibrarySyncContext';

function subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

/**
 * Returns a function that gives each user one library for the life of the app, and an empty one
 * when nobody is signed in. Edits that full storage left in memory thus outlive an expired sign-in.
 */
function createLibraryCache(services: Services): (storage?: UserStorage) => LibrarySync {
  const libraries = new Map<UserStorage, LibrarySync>();
  const signedOutStorage = new UserStorage(services.storage, 'signed-out');
  return (storage = signedOutStorage) => {
    const library =
      libraries.get(storage) ?? new LibrarySync(new CourseStore(storage, services.createId));
    libraries.set(storage, library);
    return library;
  };
}

type Props = { children: ReactNode };

/** Provides the signed-in user's courses and keeps them in sync. */
export default function LibraryProvider({ children }: Props): ReactElement {
  const services = useServices();
  const { session, state } = useSessionContext();
  const [getLibrary] = useState(() => createLibraryCache(services));
  const account = state.status === 'signedIn' ? state.account : undefined;
  const library = getLibrary(account?.storage);

  useEffect(() => {
    if (!account) return undefined;
    const { syncPreferences } = session;
    return library.start({ account, services, subscribeToForeground, syncPreferences });
  }, [account, library, services, session]);

  return (
    <LibrarySyncContext value={library}>
      <CourseStoreContext value={library.store}>{children}</CourseStoreContext>
    </LibrarySyncContext>
  );
}
