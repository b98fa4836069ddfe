import type { Schemas, ServerCourse, User } from '@/api/types';
import type { Course } from '@/domain/course/types';

import { formatSequentialId } from '../formatSequentialId';

export type StoredShareLink = Schemas['ShareLink'] & { courseId: string };

export type StoredAccount = {
  user: User;
  password: string;
  resetToken: string | null;
  courses: Map<string, ServerCourse>;
  thumbnails: Map<string, Uint8Array>;
  shareLinks: StoredShareLink[];
};

export type StoredSignIn = { account: StoredAccount; refreshToken: string; accessTokens: string[] };

/** The state behind the in-memory routes. */
export class InMemoryDatabase {
  accounts: StoredAccount[] = [];
  signIns: StoredSignIn[] = [];
  epoch = 'initial-epoch';
  /** Called with the account of a course write, or with null after a revocation. */
  readonly listeners = new Set<(changedAccount: StoredAccount | null) => void>();
  private idCount = 0;
  private lastChangeMs = 0;

  createId(): string {
    this.idCount += 1;
    return formatSequentialId(2, this.idCount);
  }

  createAccount({ email, password, units, language }: Schemas['RegisterRequest']): StoredAccount {
    const createdAt = new Date().toISOString();
    const account: StoredAccount = {
      user: { id: this.createId(), email: email.trim().toLowerCase(), units, language, createdAt },
      password,
      resetToken: null,
      courses: new Map(),
      thumbnails: new Map(),
      shareLinks: [],
    };
    this.accounts.push(account);
    return account;
  }

  findAccountByEmail(email: string): StoredAccount | undefined {
    return this.accounts.find(({ user }) => user.email === email.trim().toLowerCase());
  }

  getAccount(userId: string): StoredAccount {
    const account = this.accounts.find(({ user }) => user.id === userId);
    if (!account) throw new Error(`no account has userId ${userId}`);
    return account;
  }

  createSignIn(account: StoredAccount): Schemas['AuthResponse'] {
    const [token, refreshToken] = [this.createId(), this.createId()];
    this.signIns.push({ account, refreshToken, accessTokens: [token] });
    return { token, refreshToken, user: account.user };
  }

  findSignIn(accessToken: string): StoredSignIn | undefined {
    return this.signIns.find(({ accessTokens }) => accessTokens.includes(accessToken));
  }

  revokeSignIns(shouldRevoke: (signIn: StoredSignIn) => boolean): void {
    this.signIns = this.signIns.filter((signIn) => !shouldRevoke(signIn));
    for (const listener of [...this.listeners]) listener(null);
  }

  writeCourse(account: StoredAccount, course: Course, revisionId: string): ServerCourse {
    this.lastChangeMs = Math.max(Date.now(), this.lastChangeMs + 1);
    const serverCourse = {
      ...course,
      ownerId: account.user.id,
      version: (account.courses.get(course.id)?.version ?? 0) + 1,
      updatedAt: new Date(this.lastChangeMs).toISOString(),
      revisionId,
    };
    // Reinserting keeps the map in `updatedAt` order.
    account.courses.delete(course.id);
    account.courses.set(course.id, serverCourse);
    if (course.deletedAt) {
      account.shareLinks = account.shareLinks.filter((link) => link.courseId !== course.id);
    }
    for (const listener of [...this.listeners]) listener(account);
    return serverCourse;
  }

  getOrCreateShareLink(
    account: StoredAccount,
    courseId: string,
    kind: Schemas['ShareKind'],
  ): StoredShareLink {
    const existingLink = account.shareLinks.find(
      (link) => link.courseId === courseId && link.kind === kind,
    );
    if (existingLink) return existingLink;
    const token = this.createId().replaceAll('-', '');
    const url = `https://pawcours.test/s/${token}`;
    const link = { courseId, kind, token, url, createdAt: new Date().toISOString() };
    account.shareLinks.push(link);
    return link;
  }
}
