import { ApiError } from '@/api/ApiError';
import type { Schemas } from '@/api/types';

import { requireSignIn, type Routes } from './routing';

const MIN_PASSWORD_LENGTH = 8;

function validateNewPassword(password: string): void {
  if (password.length < MIN_PASSWORD_LENGTH) throw new ApiError('validation_failed', 422);
}

export const ACCOUNT_ROUTES: Routes = {
  'POST /auth/register': ({ database, body }) => {
    const registration = body as Schemas['RegisterRequest'];
    validateNewPassword(registration.password);
    if (database.findAccountByEmail(registration.email)) throw new ApiError('email_taken', 409);
    return { status: 201, body: database.createSignIn(database.createAccount(registration)) };
  },

  'POST /auth/login': ({ database, body }) => {
    const { email, password } = body as Schemas['LoginRequest'];
    const account = database.findAccountByEmail(email);
    if (account?.password !== password) throw new ApiError('invalid_credentials', 401);
    return { status: 200, body: database.createSignIn(account) };
  },

  'POST /auth/refresh': ({ database, body }) => {
    const { refreshToken } = body as Schemas['RefreshRequest'];
    const signIn = database.signIns.find((candidate) => candidate.refreshToken === refreshToken);
    if (!signIn) throw new ApiError('invalid_token', 401);
    const token = database.createId();
    signIn.accessTokens.push(token);
    return { status: 200, body: { token, user: signIn.account.user } };
  },

  'POST /auth/logout': ({ database, body }) => {
    const { refreshToken } = body as Schemas['RefreshRequest'];
    database.revokeSignIns((signIn) => signIn.refreshToken === refreshToken);
    return { status: 204 };
  },

  'POST /auth/password-reset': ({ database, body }) => {
    const account = database.findAccountByEmail((body as Schemas['PasswordResetRequest']).email);
    if (account) account.resetToken = database.createId();
    return { status: 202 };
  },

  'POST /auth/password-reset/confirm': ({ database, body }) => {
    const { token, password } = body as Schemas['PasswordResetConfirmRequest'];
    validateNewPassword(password);
    const account = database.accounts.find(({ resetToken }) => resetToken === token);
    if (!account) throw new ApiError('invalid_reset_token', 400);
    account.password = password;
    account.resetToken = null;
    database.revokeSignIns((signIn) => signIn.account === account);
    return { status: 204 };
  },

  'GET /account': (request) => ({ status: 200, body: requireSignIn(request).account.user }),

  'PATCH /account': (request) => {
    const { account } = requireSignIn(request);
    account.user = { ...account.user, ...(request.body as Schemas['AccountUpdateRequest']) };
    return { status: 200, body: account.user };
  },

  'POST /account/password': (request) => {
    const currentSignIn = requireSignIn(request);
    const { account } = currentSignIn;
    const { currentPassword, newPassword } = request.body as Schemas['PasswordChangeRequest'];
    validateNewPassword(newPassword);
    if (currentPassword !== account.password) throw new ApiError('wrong_password', 403);
    account.password = newPassword;
    request.database.revokeSignIns(
      (signIn) => signIn.account === account && signIn !== currentSignIn,
    );
    return { status: 204 };
  },

  'POST /account/deletion': (request) => {
    const { database } = request;
    const { account } = requireSignIn(request);
    const { password } = request.body as Schemas['AccountDeletionRequest'];
    if (password !== account.password) throw new ApiError('wrong_password', 403);
    database.accounts = database.accounts.filter((candidate) => candidate !== account);
    database.revokeSignIns((signIn) => signIn.account === account);
    return { status: 204 };
  },
};
