import { create, isAxiosError, type AxiosRequestConfig } from 'axios';

import type { ServerConnection } from '@/platform/services';

import { ApiError, type ErrorBody } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = {
  /** Resolves with the response body. Rejects with an ApiError. */
  request: <Body>(config: AxiosRequestConfig) => Promise<Body>;
};

function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError<ErrorBody | string | null>(error) || !error.response?.status) {
    return new ApiError('unreachable');
  }

  const { status, data } = error.response;
  // A reverse proxy answers with its own HTML page, which has no error code.
  const body = typeof data === 'object' && data !== null ? data : {};
  const fallbackCode = status === 413 ? 'request_too_large' : 'unexpected_response';
  return new ApiError(body.code ?? fallbackCode, status, body);
}

/** Creates a client that sends no token. */
export function createApiClient(server: ServerConnection): ApiClient {
  const axiosInstance = create({
    baseURL: server.baseUrl,
    adapter: server.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
  });

  async function request<Body>(config: AxiosRequestConfig): Promise<Body> {
    const { data } = await axiosInstance.request<Body>(config).catch((error: unknown) => {
      throw convertToApiError(error);
    });
    // The API answers with JSON or nothing. A captive portal answers 200 with its sign-in page.
    if (typeof data === 'string' && data !== '') throw new ApiError('unreachable');
    return data;
  }

  return { request };
}
