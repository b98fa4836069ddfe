import type { ApiClient } from './createApiClient';
import type { Schemas, User } from './types';

export function getAccount(client: ApiClient): Promise<User> {
  return client.request({ method: 'GET', url: '/account' });
}

export function updateAccount(
  client: ApiClient,
  data: Schemas['AccountUpdateRequest'],
): Promise<User> {
  return client.request({ method: 'PATCH', url: '/account', data });
}

export function changePassword(
  client: ApiClient,
  data: Schemas['PasswordChangeRequest'],
): Promise<void> {
  return client.request({ method: 'POST', url: '/account/password', data });
}

export function deleteAccount(
  client: ApiClient,
  data: Schemas['AccountDeletionRequest'],
): Promise<void> {
  return client.request({ method: 'POST', url: '/account/deletion', data });
}
