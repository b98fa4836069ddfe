import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ApiError } from '@/api/ApiError';
import type { ApiClient } from '@/api/createApiClient';
import { getShare } from '@/api/shares';
import type { Schemas } from '@/api/types';
import { useServices } from '@/context/ServicesContext';
import type { Course } from '@/domain/course/types';
import { useApiClient } from '@/features/auth/session/hooks';
import { createLayoutCourse } from '@/features/sharing/createLayoutCourse';

export type SharedCourse = { kind: Schemas['ShareKind']; course: Course };

/** Resolves with null for an unknown or revoked `token`, which replaces any cached course. */
async function fetchSharedCourse(client: ApiClient, token: string): Promise<SharedCourse | null> {
  try {
    const share = await getShare(client, token);
    return share.kind === 'full'
      ? share
      : { kind: 'crew', course: createLayoutCourse(token, share.layout) };
  } catch (error) {
    if (error instanceof ApiError && error.code === 'share_not_found') return null;
    throw error;
  }
}

/** Loads the course behind `token`, and again whenever the device comes back online. */
export function useSharedCourse(token: string): UseQueryResult<SharedCourse | null> {
  const client = useApiClient();
  const { connectivity } = useServices();

  const query = useQuery({
    queryKey: ['sharedCourse', token],
    queryFn: () => fetchSharedCourse(client, token),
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
