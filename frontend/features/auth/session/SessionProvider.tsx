import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';

import { Session } from './Session';
import { SessionContext } from './SessionContext';

type Props = { children: ReactNode };

export default function SessionProvider({ children }: Props): ReactElement {
  const services = useServices();
  const [session] = useState(() => new Session(services));
  const state = useStore(session.state);

  useEffect(() => {
    void session.restore();
  }, [session]);

  return <SessionContext value={{ session, state }}>{children}</SessionContext>;
}
