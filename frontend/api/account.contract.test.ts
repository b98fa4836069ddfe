import {
  CONTRACT_SERVERS,
  createAuthorizedClient,
  registerContractAccount,
  type ContractAccount,
} from '@/dev/testing/contract/contractServers';

import { changePassword, deleteAccount, getAccount, updateAccount } from './account';
import {
  confirmPasswordReset,
  logIn,
  refreshAccessToken,
  registerUser,
  requestPasswordReset,
} from './auth';
import { createApiClient } from './createApiClient';

const INVALID_TOKEN = { status: 401, code: 'invalid_token' };
const INVALID_CREDENTIALS = { status: 401, code: 'invalid_credentials' };

describe.each(CONTRACT_SERVERS)('%s', (_name, connection) => {
  const anonymousClient = createApiClient(connection);
  let account: ContractAccount;

  beforeEach(async () => {
    account = await registerContractAccount(connection);
  });

  test('registration returns the user', () => {
    expect(account.user).toEqual({
      id: expect.any(String),
      email: account.credentials.email,
      units: 'ft',
      language: 'de',
      createdAt: expect.any(String),
    });
  });

  test('an email can be registered only once', async () => {
    const request = registerUser(anonymousClient, {
      ...account.credentials,
      units: 'm',
      language: 'en',
    });

    await expect(request).rejects.toMatchObject({ status: 409, code: 'email_taken' });
  });

  test('login ignores the case of the email and the spaces around it', async () => {
    const email = ` ${account.credentials.email.toUpperCase()} `;

    const { user } = await logIn(anonymousClient, { ...account.credentials, email });

    expect(user).toEqual(account.user);
  });

  test('login with a wrong password returns 401', async () => {
    const request = logIn(anonymousClient, { ...account.credentials, password: 'wrong-password' });

    await expect(request).rejects.toMatchObject(INVALID_CREDENTIALS);
  });

  test('a request without a token returns 401', async () => {
    await expect(getAccount(anonymousClient)).rejects.toMatchObject(INVALID_TOKEN);
  });

  test('the refresh token replaces an invalid access token', async () => {
    const client = createAuthorizedClient(connection, { ...account, token: 'expired' });

    expect(await getAccount(client)).toEqual(account.user);
  });

  test('logout revokes the refresh token', async () => {
    await account.client.revokeTokens();

    const request = refreshAccessToken(anonymousClient, { refreshToken: account.refreshToken });

    await expect(request).rejects.toMatchObject(INVALID_TOKEN);
  });

  test('updating one preference keeps the other', async () => {
    const user = await updateAccount(account.client, { units: 'm' });

    expect(user).toMatchObject({ units: 'm', language: 'de' });
  });

  test('a password change signs out only the other devices', async () => {
    const otherClient = createAuthorizedClient(
      connection,
      await logIn(anonymousClient, account.credentials),
    );

    await changePassword(account.client, {
      currentPassword: 'long-password',
      newPassword: 'another-password',
    });

    await expect(getAccount(otherClient)).rejects.toMatchObject(INVALID_TOKEN);
    expect(await getAccount(account.client)).toEqual(account.user);
  });

  test('a new password of 7 characters returns 422', async () => {
    const request = changePassword(account.client, {
      currentPassword: 'long-password',
      newPassword: '1234567',
    });

    await expect(request).rejects.toMatchObject({ status: 422, code: 'validation_failed' });
  });

  test('deletion with a wrong password returns 403, which does not sign out', async () => {
    const request = deleteAccount(account.client, { password: 'wrong-password' });

    await expect(request).rejects.toMatchObject({ status: 403, code: 'wrong_password' });
  });

  test('a deleted account cannot log in', async () => {
    await deleteAccount(account.client, { password: 'long-password' });

    await expect(logIn(anonymousClient, account.credentials)).rejects.toMatchObject(
      INVALID_CREDENTIALS,
    );
  });

  test('a reset request for an unknown email succeeds', async () => {
    await expect(
      requestPasswordReset(anonymousClient, { email: `unknown-${account.user.email}` }),
    ).resolves.toBeFalsy();
  });

  test('an unknown reset token returns 400', async () => {
    const request = confirmPasswordReset(anonymousClient, {
      token: 'unknown',
      password: 'another-password',
    });

    await expect(request).rejects.toMatchObject({ status: 400, code: 'invalid_reset_token' });
  });
});
