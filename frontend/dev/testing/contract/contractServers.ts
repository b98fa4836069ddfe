import { randomUUID } from 'node:crypto';

import { getAdapter } from 'axios';
import { WebSocket } from 'ws';

import { registerUser } from '@/api/auth';
import { AuthorizedClient } from '@/api/AuthorizedClient';
import { createApiClient } from '@/api/createApiClient';
import type { Schemas } from '@/api/types';
import type { AuthTokens, ServerConnection } from '@/platform/services';

import { InMemoryApiServer } from '../../InMemoryApiServer';

export type ContractAccount = Schemas['AuthResponse'] & {
  credentials: Schemas['LoginRequest'];
  client: AuthorizedClient;
};

function connectToRealServer(): ServerConnection {
  const baseUrl = process.env.CONTRACT_API_URL;
  if (!baseUrl) throw new Error('CONTRACT_API_URL is not set: run "npm run test:contract"');
  // Node 20 has neither WebSocket nor XMLHttpRequest.
  return {
    baseUrl,
    httpAdapter: getAdapter('fetch'),
    openSocket: (path, listeners) =>
      new WebSocket(baseUrl + path)
        .on('open', listeners.onOpen)
        .on('message', (data) => listeners.onMessage(String(data)))
        .on('close', listeners.onClose),
  };
}

/** The table for `describe.each`: every contract test runs against both servers. */
export const CONTRACT_SERVERS: [name: string, connection: ServerConnection][] = [
  ['in-memory server', new InMemoryApiServer().createConnection()],
  ['real server', connectToRealServer()],
];

export function createAuthorizedClient(
  connection: ServerConnection,
  tokens: AuthTokens,
): AuthorizedClient {
  return new AuthorizedClient(createApiClient(connection), tokens, {
    onRefreshed: jest.fn(),
    onExpired: jest.fn(),
  });
}

export async function registerContractAccount(
  connection: ServerConnection,
): Promise<ContractAccount> {
  const credentials = { email: `${randomUUID()}@example.com`, password: 'long-password' };
  const response = await registerUser(createApiClient(connection), {
    ...credentials,
    units: 'ft',
    language: 'de',
  });
  return { ...response, credentials, client: createAuthorizedClient(connection, response) };
}
