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

type ShareLinkRequests = {
  /** `data` is null if the course has no link of this kind. */
  linkQuery: UseQueryResult<ShareLink | null>;
  creation: UseMutationResult<ShareLink, Error, void>;
  revocation: UseMutationResult<void, Error, void>;
};

export function useShareLink(
  courseId: string,
  kind: Schemas['ShareKind'],
  isEnabled: boolean,
): ShareLinkRequests {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const queryKey = ['shareLinks', courseId];

  async function replaceCachedLink(link: ShareLink | null): Promise<void> {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<ShareLink[]>(queryKey, (links = []) =>
      links.filter((cachedLink) => cachedLink.kind !== kind).concat(link ?? []),
    );
  }

  const linkQuery = useQuery({
    queryKey,
    queryFn: () => listShareLinks(client, courseId),
    select: (links) => links.find((link) => link.kind === kind) ?? null,
    enabled: isEnabled,
  });
  const creation = useMutation({
    mutationFn: () => createShareLink(client, courseId, kind),
    onSuccess: (link) => replaceCachedLink(link),
  });
  const revocation = useMutation({
    mutationFn: () => revokeShareLink(client, courseId, kind),
    onSuccess: () => replaceCachedLink(null),
  });

  return { linkQuery, creation, revocation };
}
