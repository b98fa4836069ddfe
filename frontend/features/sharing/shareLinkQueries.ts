import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { createShareLink, listShareLinks, revokeShareLink } from '@/api/shares';
import type { Schemas } from '@/api/types';
import { useApiClient } from '@/features/auth/session/hooks';

type ShareLink = Schemas['ShareLink'];

type ShareLinkMutations = {
  creation: UseMutationResult<ShareLink, Error, void>;
  revocation: UseMutationResult<void, Error, void>;
};

function getQueryKey(courseId: string): string[] {
  return ['shareLinks', courseId];
}

/** `data` is null if the course has no link of this `kind`. */
export function useShareLinkQuery(
  courseId: string,
  kind: Schemas['ShareKind'],
  isEnabled: boolean,
): UseQueryResult<ShareLink | null> {
  const client = useApiClient();
  return useQuery({
    queryKey: getQueryKey(courseId),
    queryFn: () => listShareLinks(client, courseId),
    select: (links) => links.find((link) => link.kind === kind) ?? null,
    enabled: isEnabled,
  });
}

export function useShareLinkMutations(
  courseId: string,
  kind: Schemas['ShareKind'],
): ShareLinkMutations {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const queryKey = getQueryKey(courseId);

  async function replaceCachedLink(link: ShareLink | null): Promise<void> {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<ShareLink[]>(queryKey, (links = []) =>
      links.filter((cachedLink) => cachedLink.kind !== kind).concat(link ?? []),
    );
  }

  const creation = useMutation({
    mutationFn: () => createShareLink(client, courseId, kind),
    onSuccess: (link) => replaceCachedLink(link),
  });
  const revocation = useMutation({
    mutationFn: () => revokeShareLink(client, courseId, kind),
    onSuccess: () => replaceCachedLink(null),
  });

  return { creation, revocation };
}
