import type { Schemas, User } from '@/api/types';
import type { AuthTokens, KeyValueStorage, TokenStorage } from '@/platform/services';

const PROFILE_KEY = 'device/profile';

export type Preferences = Schemas['AccountUpdateRequest'];

export type Profile = {
  /** Includes `pendingPreferences`. */
  user: User;
  /** Changes that the server has not acknowledged. */
  pendingPreferences: Preferences | null;
};

/** Null `tokens` mean that the sign-in has expired. */
type StoredSession = { profile: Profile; tokens: AuthTokens | null };

/**
 * Keeps the profile in key-value storage and the tokens in token storage. Writes run in call order
 * and never reject: a device with full storage must still sign in and upload its courses.
 */
export class SessionStorage {
  private writeQueue: Promise<void> = Promise.resolve();
  /** False while the stored profile may belong to another account than the current tokens. */
  private isProfileCurrent = true;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly tokenStorage: TokenStorage,
  ) {}

  async readSession(): Promise<StoredSession | null> {
    const storedProfile = await this.storage.getItem(PROFILE_KEY);
    if (storedProfile === null) {
      // The iOS keychain outlives an uninstall, so it may hold the previous installation's tokens.
      await this.clearTokens();
      return null;
    }
    const profile = JSON.parse(storedProfile) as Profile;
    if (typeof profile.user.id !== 'string') throw new Error(`${PROFILE_KEY} has no user id`);
    return { profile, tokens: await this.tokenStorage.readTokens() };
  }

  /** The order of the steps ensures that no interruption pairs a profile with foreign tokens. */
  writeSession(profile: Profile, tokens: AuthTokens): Promise<void> {
    return this.enqueueWrite(async () => {
      this.isProfileCurrent = false;
      await this.storage.removeItems([PROFILE_KEY]);
      await this.tokenStorage.writeTokens(tokens);
      this.isProfileCurrent = true;
      await this.storage.setItem(PROFILE_KEY, JSON.stringify(profile));
    });
  }

  updateProfile(profile: Profile): Promise<void> {
    return this.enqueueWrite(async () => {
      if (this.isProfileCurrent) await this.storage.setItem(PROFILE_KEY, JSON.stringify(profile));
    });
  }

  updateTokens(tokens: AuthTokens): Promise<void> {
    return this.enqueueWrite(async () => {
      if (this.isProfileCurrent) await this.tokenStorage.writeTokens(tokens);
    });
  }

  clearTokens(): Promise<void> {
    return this.enqueueWrite(() => this.tokenStorage.clearTokens());
  }

  clearSession(): Promise<void> {
    void this.clearTokens();
    return this.enqueueWrite(() => this.storage.removeItems([PROFILE_KEY]));
  }

  private enqueueWrite(write: () => Promise<void>): Promise<void> {
    this.writeQueue = this.writeQueue.then(write).catch(() => undefined);
    return this.writeQueue;
  }
}
