import type { AxiosRequestConfig } from 'axios';

import type { AuthTokens } from '@/platform/services';

import { hasStatus } from './ApiError';
import { logOut, refreshAccessToken } from './auth';
import type { ApiClient } from './createApiClient';

type TokenListeners = {
  onRefreshed: (tokens: AuthTokens) => void;
  /** Called when the server answers a refresh with 401, and in no other case. */
  onExpired: () => void;
};

/**
 * Sends requests with the tokens of one sign-in. Each sign-in gets its own instance, so a request
 * that one account started can never be sent or retried with the token of another.
 */
export class AuthorizedClient implements ApiClient {
  private readonly abortController = new AbortController();
  private activeRefresh: Promise<void> | null = null;

  constructor(
    private readonly anonymousClient: ApiClient,
    private tokens: AuthTokens,
    private readonly listeners: TokenListeners,
  ) {}

  getAccessToken(): string {
    return this.tokens.token;
  }

  async request<Body>(config: AxiosRequestConfig): Promise<Body> {
    const { token } = this.tokens;
    try {
      return await this.sendWithToken<Body>(config);
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      await this.replaceAccessToken(token);
      return this.sendWithToken<Body>(config);
    }
  }

  /** Refreshes unless `rejectedToken` is already replaced. Concurrent calls share one request. */
  async replaceAccessToken(rejectedToken: string): Promise<void> {
    if (rejectedToken !== this.tokens.token) return;
    this.activeRefresh ??= this.refreshTokens().finally(() => {
      this.activeRefresh = null;
    });
    await this.activeRefresh;
  }

  /** Aborts the requests in flight, rejects later ones, and stops calling the listeners. */
  close(): void {
    this.abortController.abort();
  }

  revokeTokens(): Promise<void> {
    return logOut(this.anonymousClient, { refreshToken: this.tokens.refreshToken });
  }

  private sendWithToken<Body>(config: AxiosRequestConfig): Promise<Body> {
    return this.anonymousClient.request({
      ...config,
      headers: { ...config.headers, Authorization: `Bearer ${this.tokens.token}` },
      signal: this.abortController.signal,
    });
  }

  private async refreshTokens(): Promise<void> {
    const { refreshToken } = this.tokens;
    const { signal } = this.abortController;
    try {
      const { token } = await refreshAccessToken(this.anonymousClient, { refreshToken });
      this.tokens = { token, refreshToken };
      if (!signal.aborted) this.listeners.onRefreshed(this.tokens);
    } catch (error) {
      if (hasStatus(error, 401) && !signal.aborted) this.listeners.onExpired();
      throw error;
    }
  }
}
