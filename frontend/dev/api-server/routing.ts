import { ApiError } from '@/api/ApiError';

import type { InMemoryDatabase, StoredSignIn } from './InMemoryDatabase';

export type RouteRequest = {
  database: InMemoryDatabase;
  /** The values of the `*` segments of the route's path. */
  pathParams: string[];
  query: Record<string, unknown>;
  body: unknown;
  accessToken: string;
};

export type RouteResponse = { status: number; body?: unknown };

/** Handlers by "METHOD /path". A handler reports a failure by throwing an ApiError. */
export type Routes = Record<string, (request: RouteRequest) => RouteResponse>;

export function requireSignIn({ database, accessToken }: RouteRequest): StoredSignIn {
  const signIn = database.findSignIn(accessToken);
  if (!signIn) throw new ApiError('invalid_token', 401);
  return signIn;
}

export function dispatchRequest(
  routes: Routes,
  methodAndPath: string,
  request: Omit<RouteRequest, 'pathParams'>,
): RouteResponse {
  for (const [pattern, handleRequest] of Object.entries(routes)) {
    const match = methodAndPath.match(`^${pattern.replaceAll('*', '([^/]+)')}$`);
    if (match) return handleRequest({ ...request, pathParams: match.slice(1) });
  }
  throw new ApiError('not_found', 404);
}
