import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import { ApiError } from '@/api/ApiError';

import { ACCOUNT_ROUTES } from './accountRoutes';
import { COURSE_ROUTES } from './courseRoutes';
import type { InMemoryDatabase } from './InMemoryDatabase';
import { dispatchRequest, type RouteResponse } from './routing';
import { SHARE_ROUTES } from './shareRoutes';

const ROUTES = { ...COURSE_ROUTES, ...ACCOUNT_ROUTES, ...SHARE_ROUTES };
const MAX_REQUEST_BYTES = 1024 * 1024;

function parseBody(data: unknown): unknown {
  if (typeof data !== 'string') return data;
  if (new TextEncoder().encode(data).length > MAX_REQUEST_BYTES) {
    throw new ApiError('request_too_large', 413, { limit: MAX_REQUEST_BYTES });
  }
  return JSON.parse(data);
}

function handleRequest(
  database: InMemoryDatabase,
  config: InternalAxiosRequestConfig,
): RouteResponse {
  try {
    return dispatchRequest(ROUTES, `${config.method?.toUpperCase()} ${config.url}`, {
      database,
      query: config.params ?? {},
      body: parseBody(config.data),
      accessToken: String(config.headers.Authorization).replace('Bearer ', ''),
    });
  } catch (error) {
    if (!(error instanceof ApiError) || error.status === null) throw error;
    return {
      status: error.status,
      body: { ...error.body, code: error.code, message: error.message },
    };
  }
}

/** Resolves or rejects as an axios adapter does on receiving `status` and `body`. */
export async function sendResponse(
  config: InternalAxiosRequestConfig,
  { status, body }: RouteResponse,
): ReturnType<AxiosAdapter> {
  const response = {
    status,
    statusText: '',
    headers: {},
    config,
    data: JSON.stringify(body) ?? '',
  };
  if (status < 300) return response;
  throw new AxiosError(`status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

export function createHttpAdapter(
  database: InMemoryDatabase,
  isOnline: () => boolean,
): AxiosAdapter {
  return async (config) => {
    if (!isOnline()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return sendResponse(config, handleRequest(database, config));
  };
}
