import type { ApiClient } from './createApiClient';
import type { Schemas } from './types';

export function registerUser(
  client: ApiClient,
  data: Schemas['RegisterRequest'],
): Promise<Schemas['AuthResponse']> {
  return client.request({ method: 'POST', url: '/auth/register', data });
}

export function logIn(
  client: ApiClient,
  data: Schemas['LoginRequest'],
): Promise<Schemas['AuthResponse']> {
  return client.request({ method: 'POST', url: '/auth/login', data });
}

export function refreshAccessToken(
  client: ApiClient,
  data: Schemas['RefreshRequest'],
): Promise<Schemas['RefreshResponse']> {
  return client.request({ method: 'POST', url: '/auth/refresh', data });
}

export function logOut(client: ApiClient, data: Schemas['RefreshRequest']): Promise<void> {
  return client.request({ method: 'POST', url: '/auth/logout', data });
}

export function requestPasswordReset(
  client: ApiClient,
  data: Schemas['PasswordResetRequest'],
): Promise<void> {
  return client.request({ method: 'POST', url: '/auth/password-reset', data });
}

export function confirmPasswordReset(
  client: ApiClient,
  data: Schemas['PasswordResetConfirmRequest'],
): Promise<void> {
  return client.request({ method: 'POST', url: '/auth/password-reset/confirm', data });
}
