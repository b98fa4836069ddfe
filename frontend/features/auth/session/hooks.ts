import type { ApiClient } from '@/api/createApiClient';
import type { User } from '@/api/types';

import type { Session, SessionState } from './Session';
import { useSessionContext } from './SessionContext';

type SessionSummary = {
  status: SessionState['status'];
  user: User | null;
  /** The address whose sign-in expired, until the next sign-in. */
  expiredEmail: string | null;
};

type SessionActions = Omit<Session, 'state' | 'anonymousClient' | 'restore'>;

export function useSession(): SessionSummary {
  const { state } = useSessionContext();
  return {
    status: state.status,
    user: state.status === 'signedIn' ? state.profile.user : null,
    expiredEmail: state.status === 'signedOut' ? (state.expiredProfile?.user.email ?? null) : null,
  };
}

/** For screens that exist only while a user is signed in. */
export function useCurrentUser(): User {
  const { user, status } = useSession();
  if (!user) throw new Error(`useCurrentUser requires status signedIn, got ${status}`);
  return user;
}

/** Returns the signed-in user's client, or one that sends no token. */
export function useApiClient(): ApiClient {
  const { session, state } = useSessionContext();
  return state.status === 'signedIn' ? state.account.client : session.anonymousClient;
}

export function useSessionActions(): SessionActions {
  return useSessionContext().session;
}
