import { createContext, useContext } from 'react';

import type { Session, SessionState } from './Session';

type SessionContextValue = { session: Session; state: SessionState };

export const SessionContext = createContext<SessionContextValue | null>(null);

export function useSessionContext(): SessionContextValue {
  const value = useContext(SessionContext);
  if (!value) throw new Error('useSessionContext requires a SessionProvider');
  return value;
}
