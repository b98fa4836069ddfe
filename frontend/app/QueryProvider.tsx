import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';

/** Offline, a call fails at once and its screen says so. Results are dropped when unused. */
const CALL_DEFAULTS = { networkMode: 'always', retry: false, gcTime: 0 } as const;

type Props = { children: ReactNode };

export default function QueryProvider({ children }: Props): ReactElement {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: CALL_DEFAULTS, mutations: CALL_DEFAULTS } }),
  );
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
