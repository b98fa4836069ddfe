import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { ServerConnection } from '@/platform/services';

import { sendResponse } from '../api-server/createHttpAdapter';

type Interceptor = (
  config: InternalAxiosRequestConfig,
  forward: AxiosAdapter,
) => ReturnType<AxiosAdapter>;

/** A `route` is the start of "METHOD /path", such as "PUT /courses". */
export type RequestControls = {
  listRequests: (route: string) => InternalAxiosRequestConfig[];
  /** Answers the next matching request without passing it to the server. */
  respondOnce: (route: string, status: number, body?: unknown) => void;
  /** Lets the server process the next matching request, and makes the client time out. */
  dropNextResponse: (route: string) => void;
  /** Lets the server process the next matching request. The returned function delivers the response. */
  delayNextResponse: (route: string) => () => void;
};

function matchesRoute(config: InternalAxiosRequestConfig, route: string): boolean {
  return `${config.method?.toUpperCase()} ${config.url}`.startsWith(route);
}

/** Replaces the adapter of `connection`. Call it before the app creates its client. */
export function interceptRequests(connection: ServerConnection): RequestControls {
  const { httpAdapter } = connection;
  const requests: InternalAxiosRequestConfig[] = [];
  const interceptors: [route: string, intercept: Interceptor][] = [];

  connection.httpAdapter = (config) => {
    requests.push(config);
    const index = interceptors.findIndex(([route]) => matchesRoute(config, route));
    if (index === -1) return httpAdapter(config);
    const [[, intercept]] = interceptors.splice(index, 1);
    return intercept(config, httpAdapter);
  };

  return {
    listRequests: (route) => requests.filter((config) => matchesRoute(config, route)),
    respondOnce(route, status, body) {
      interceptors.push([route, (config) => sendResponse(config, { status, body })]);
    },
    dropNextResponse(route) {
      const timeoutError = new AxiosError('timeout', AxiosError.ETIMEDOUT);
      interceptors.push([
        route,
        (config, forward) => forward(config).finally(() => Promise.reject(timeoutError)),
      ]);
    },
    delayNextResponse(route) {
      let deliverResponse = (): void => undefined;
      const delivery = new Promise<void>((resolve) => (deliverResponse = resolve));
      interceptors.push([route, (config, forward) => forward(config).finally(() => delivery)]);
      return deliverResponse;
    },
  };
}
