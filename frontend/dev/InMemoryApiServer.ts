import type { Schemas, ServerCourse, User } from '@/api/types';
import type { Course } from '@/domain/course/types';
import { SessionStorage } from '@/features/auth/session/SessionStorage';
import type { ServerConnection, Services } from '@/platform/services';

import { createHttpAdapter } from './api-server/createHttpAdapter';
import { InMemoryDatabase } from './api-server/InMemoryDatabase';
import { openEventSocket } from './api-server/openEventSocket';

export const TEST_CREDENTIALS = { email: 'judge@example.com', password: 'long-password' };
export const OTHER_CREDENTIALS = { email: 'trainer@example.com', password: 'other-password' };

/** The API and its WebSocket, in memory. The contract tests keep it equal to the real server. */
export class InMemoryApiServer {
  private readonly database = new InMemoryDatabase();

  createConnection(isOnline: () => boolean = () => true): ServerConnection {
    return {
      baseUrl: 'https://pawcours.test',
      httpAdapter: createHttpAdapter(this.database, isOnline),
      openSocket: (_path, listeners) => openEventSocket(this.database, isOnline, listeners),
    };
  }

  /** Registers a user with TEST_CREDENTIALS by default, or returns the one with that email. */
  seedUser(overrides: Partial<Schemas['RegisterRequest']> = {}): User {
    const registration = { ...TEST_CREDENTIALS, units: 'm', language: 'en', ...overrides } as const;
    const account =
      this.database.findAccountByEmail(registration.email) ??
      this.database.createAccount(registration);
    return account.user;
  }

  /** Stores a sign-in on a device, so that the app starts signed in. */
  seedSignIn(userId: string, device: Pick<Services, 'storage' | 'tokenStorage'>): Promise<void> {
    const { user, ...tokens } = this.database.createSignIn(this.database.getAccount(userId));
    const sessionStorage = new SessionStorage(device.storage, device.tokenStorage);
    return sessionStorage.writeSession({ user, pendingPreferences: null }, tokens);
  }

  /** Writes a new version of each course, as another device would, without validation. */
  seedCourses(userId: string, courses: Course[]): void {
    const account = this.database.getAccount(userId);
    for (const course of courses)
      this.database.writeCourse(account, course, this.database.createId());
  }

  seedShareLink(
    userId: string,
    courseId: string,
    kind: Schemas['ShareKind'],
  ): Schemas['ShareLink'] {
    return this.database.getOrCreateShareLink(this.database.getAccount(userId), courseId, kind);
  }

  findUser(email: string): User | undefined {
    return this.database.findAccountByEmail(email)?.user;
  }

  /** In `updatedAt` order, deleted courses included. */
  getCourses(userId: string): ServerCourse[] {
    return [...this.database.getAccount(userId).courses.values()];
  }

  getThumbnail(userId: string, courseId: string): Uint8Array | undefined {
    return this.database.getAccount(userId).thumbnails.get(courseId);
  }

  /** The token that the last reset mail to `email` would hold. */
  getResetToken(email: string): string | null {
    return this.database.findAccountByEmail(email)?.resetToken ?? null;
  }

  expireAccessTokens(): void {
    for (const signIn of this.database.signIns) signIn.accessTokens = [];
  }

  expireSignIns(): void {
    this.database.revokeSignIns(() => true);
  }

  /** Backs up the user's courses. The returned function restores them and changes the epoch. */
  createBackup(userId: string): () => void {
    const account = this.database.getAccount(userId);
    const courses = new Map(account.courses);
    return () => {
      account.courses = new Map(courses);
      this.database.epoch = this.database.createId();
    };
  }
}
