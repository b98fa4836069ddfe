import type { ApiClient } from './createApiClient';
import type { Schemas } from './types';

export function listShareLinks(
  client: ApiClient,
  courseId: string,
): Promise<Schemas['ShareLink'][]> {
  return client.request({ method: 'GET', url: `/courses/${courseId}/shares` });
}

/** Returns the existing link if the course already has one of this `kind`. */
export function createShareLink(
  client: ApiClient,
  courseId: string,
  kind: Schemas['ShareKind'],
): Promise<Schemas['ShareLink']> {
  return client.request({ method: 'PUT', url: `/courses/${courseId}/shares/${kind}` });
}

export function revokeShareLink(
  client: ApiClient,
  courseId: string,
  kind: Schemas['ShareKind'],
): Promise<void> {
  return client.request({ method: 'DELETE', url: `/courses/${courseId}/shares/${kind}` });
}

export function getShare(
  client: ApiClient,
  token: string,
): Promise<Schemas['FullShare'] | Schemas['CrewShare']> {
  return client.request({ method: 'GET', url: `/shares/${encodeURIComponent(token)}` });
}
