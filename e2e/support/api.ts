import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';
import type { Course } from '@/domain/course/types';

import { API_URL } from './settings';

export type Credentials = { email: string; password: string };
export type Account = Credentials & { token: string };

type RequestOptions = { account?: Account; body?: unknown };

/** Calls the API, and rejects unless the status is 2xx. */
export async function requestApi(
  method: string,
  path: string,
  { account, body }: RequestOptions = {},
): Promise<Response> {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(account && { Authorization: `Bearer ${account.token}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  }
  return response;
}

export function createCredentials(): Credentials {
  return { email: `judge-${randomUUID().slice(0, 13)}@example.com`, password: 'long-password' };
}

export async function registerAccount(
  preferences: Partial<Pick<Schemas['User'], 'units' | 'language'>> = {},
): Promise<Account> {
  const credentials = createCredentials();
  const body = { ...credentials, units: 'm', language: 'en', ...preferences };
  const response = await requestApi('POST', '/auth/register', { body });
  const { token } = await response.json();
  return { ...credentials, token };
}

/** Stores `course` as a new course of `account`. */
export async function seedCourse(account: Account, course: Course): Promise<void> {
  const body = { ...course, baseVersion: 0 };
  await requestApi('PUT', `/courses/${course.id}`, { account, body });
}

/** Returns the first page of the account's courses. */
export async function fetchCourses(account: Account): Promise<Schemas['ServerCourse'][]> {
  const response = await requestApi('GET', '/courses', { account });
  const { courses } = await response.json();
  return courses;
}

/** Creates a link of `kind` to a stored course, and returns the path of its page. */
export async function seedShareLink(
  account: Account,
  courseId: string,
  kind: Schemas['ShareKind'],
): Promise<string> {
  const response = await requestApi('PUT', `/courses/${courseId}/shares/${kind}`, { account });
  const { token } = await response.json();
  return `/s/${token}`;
}
