import { createStore } from 'zustand/vanilla';

import { changePassword, deleteAccount, getAccount, updateAccount } from '@/api/account';
import { confirmPasswordReset, logIn, registerUser, requestPasswordReset } from '@/api/auth';
import { AuthorizedClient } from '@/api/AuthorizedClient';
import { createApiClient, type ApiClient } from '@/api/createApiClient';
import type { Schemas } from '@/api/types';
import type { AuthTokens, Services } from '@/platform/services';

import { SessionStorage, type Preferences, type Profile } from './SessionStorage';
import { UserStorage } from './UserStorage';

/** One sign-in. `storage` is the same object for every sign-in of a user. */
export type Account = { client: AuthorizedClient; storage: UserStorage };

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut'; expiredProfile: Profile | null }
  | { status: 'signedIn'; profile: Profile; account: Account };

/** Who is signed in. The public actions are arrow functions, so that screens can destructure them. */
export class Session {
  readonly state = createStore<SessionState>(() => ({ status: 'loading' }));
  readonly anonymousClient: ApiClient;
  private readonly sessionStorage: SessionStorage;
  private readonly storageByUserId = new Map<string, UserStorage>();
  private preferencesQueue: Promise<void> = Promise.resolve();
  /** The deletion revokes the tokens, and an expiry would abort it before its response arrives. */
  private isDeletingAccount = false;

  constructor(private readonly services: Pick<Services, 'server' | 'storage' | 'tokenStorage'>) {
    this.anonymousClient = createApiClient(services.server);
    this.sessionStorage = new SessionStorage(services.storage, services.tokenStorage);
  }

  /** Resumes the stored sign-in without contacting the server. */
  async restore(): Promise<void> {
    const stored = await this.sessionStorage.readSession().catch(() => null);
    if (this.state.getState().status !== 'loading') return;
    if (stored?.tokens) this.openAccount(stored.profile, stored.tokens);
    else this.replaceState({ status: 'signedOut', expiredProfile: stored?.profile ?? null });
  }

  signIn = async (request: Schemas['LoginRequest']): Promise<void> => {
    await this.completeSignIn(await logIn(this.anonymousClient, request));
  };

  register = async (request: Schemas['RegisterRequest']): Promise<void> => {
    await this.completeSignIn(await registerUser(this.anonymousClient, request));
  };

  /** Keeps the user's courses on the device. Works offline; the tokens then expire unused. */
  signOut = async (): Promise<void> => {
    const state = this.state.getState();
    if (state.status === 'signedIn') state.account.client.revokeTokens().catch(() => undefined);
    this.replaceState({ status: 'signedOut', expiredProfile: null });
    await this.sessionStorage.clearSession();
  };

  deleteAccount = async (request: Schemas['AccountDeletionRequest']): Promise<void> => {
    const { client, storage } = this.getSignedInAccount();
    this.isDeletingAccount = true;
    try {
      await deleteAccount(client, request);
    } finally {
      this.isDeletingAccount = false;
    }
    await Promise.all([this.signOut(), storage.erase()]);
  };

  changePassword = async (request: Schemas['PasswordChangeRequest']): Promise<void> => {
    await changePassword(this.getSignedInAccount().client, request);
  };

  requestPasswordReset = (request: Schemas['PasswordResetRequest']): Promise<void> =>
    requestPasswordReset(this.anonymousClient, request);

  confirmPasswordReset = (request: Schemas['PasswordResetConfirmRequest']): Promise<void> =>
    confirmPasswordReset(this.anonymousClient, request);

  /** Applies `preferences` at once and sends them when the server can be reached. */
  updatePreferences = (preferences: Preferences): void => {
    const state = this.state.getState();
    if (state.status !== 'signedIn') return;
    this.setProfile({
      user: { ...state.profile.user, ...preferences },
      pendingPreferences: { ...state.profile.pendingPreferences, ...preferences },
    });
    void this.syncPreferences();
  };

  /** Sends pending preferences, or else fetches the server's. After a failure they stay pending. */
  syncPreferences = (): Promise<void> => {
    this.preferencesQueue = this.preferencesQueue
      .then(() => this.exchangePreferences())
      .catch(() => undefined);
    return this.preferencesQueue;
  };

  private async exchangePreferences(): Promise<void> {
    const state = this.state.getState();
    if (state.status !== 'signedIn') return;
    const { client } = state.account;
    const { pendingPreferences } = state.profile;
    const user = await (pendingPreferences
      ? updateAccount(client, pendingPreferences)
      : getAccount(client));
    // A sign-out or another change during the request makes the response stale.
    if (this.state.getState() === state) this.setProfile({ user, pendingPreferences: null });
  }

  private async completeSignIn({
    user,
    token,
    refreshToken,
  }: Schemas['AuthResponse']): Promise<void> {
    const state = this.state.getState();
    const expiredProfile = state.status === 'signedOut' ? state.expiredProfile : null;
    const pendingPreferences =
      expiredProfile?.user.id === user.id ? expiredProfile.pendingPreferences : null;
    const profile = { user: { ...user, ...pendingPreferences }, pendingPreferences };
    await this.sessionStorage.writeSession(profile, { token, refreshToken });
    this.openAccount(profile, { token, refreshToken });
  }

  private openAccount(profile: Profile, tokens: AuthTokens): void {
    const userId = profile.user.id;
    const storage =
      this.storageByUserId.get(userId) ?? new UserStorage(this.services.storage, userId);
    this.storageByUserId.set(userId, storage);
    const client = new AuthorizedClient(this.anonymousClient, tokens, {
      onRefreshed: (refreshedTokens) => void this.sessionStorage.updateTokens(refreshedTokens),
      onExpired: () => this.expireSignIn(),
    });
    this.replaceState({ status: 'signedIn', profile, account: { client, storage } });
  }

  private expireSignIn(): void {
    const state = this.state.getState();
    if (state.status !== 'signedIn' || this.isDeletingAccount) return;
    this.replaceState({ status: 'signedOut', expiredProfile: state.profile });
    void this.sessionStorage.clearTokens();
  }

  private setProfile(profile: Profile): void {
    this.state.setState({ profile });
    void this.sessionStorage.updateProfile(profile);
  }

  private replaceState(nextState: SessionState): void {
    const state = this.state.getState();
    if (state.status === 'signedIn') state.account.client.close();
    this.state.setState(nextState, true);
  }

  private getSignedInAccount(): Account {
    const state = this.state.getState();
    if (state.status !== 'signedIn')
      throw new Error(`status must be signedIn, got ${state.status}`);
    return state.account;
  }
}
