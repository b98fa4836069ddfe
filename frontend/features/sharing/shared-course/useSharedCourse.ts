import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useApiClient } from '@/features/auth/session/hooks';

import { loadSharedCourse, type SharedCourse } from './loadSharedCourse';

/** Loads the course behind `token`, and again whenever the device comes back online. */
export function useSharedCourse(token: string): UseQueryResult<SharedCourse | null> {
  const client = useApiClient();
  const { connectivity, storage } = useServices();

  const query = useQuery({
    queryKey: ['sharedCourse', token],
    queryFn: () => loadSharedCourse(client, storage, token),
  });
  const { refetch } = query;

  useEffect(
    () =>
      connectivity.subscribe((isOnline) => {
        if (isOnline) void refetch({ cancelRefetch: false });
      }),
    [connectivity, refetch],
  );

  return query;
}
