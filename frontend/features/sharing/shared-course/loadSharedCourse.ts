import { ApiError } from '@/api/ApiError';
import type { ApiClient } from '@/api/createApiClient';
import { getShare } from '@/api/shares';
import type { Schemas } from '@/api/types';
import type { Course } from '@/domain/course/types';
import type { KeyValueStorage } from '@/platform/services';

import { createLayoutCourse } from '../createLayoutCourse';

export type SharedCourse = {
  kind: Schemas['ShareKind'];
  course: Course;
  /** True if the request failed, and `course` comes from the last one that succeeded. */
  isStale: boolean;
};

async function fetchSharedCourse(client: ApiClient, token: string): Promise<SharedCourse | null> {
  try {
    const share = await getShare(client, token);
    const course = share.kind === 'full' ? share.course : createLayoutCourse(token, share.layout);
    return { kind: share.kind, course, isStale: false };
  } catch (error) {
    if (error instanceof ApiError && error.code === 'share_not_found') return null;
    throw error;
  }
}

/**
 * Fetches the course behind `token` and caches it in `storage`, because a ring often has no signal.
 * Resolves with null, and removes the cached course, for an unknown or revoked `token`.
 */
export async function loadSharedCourse(
  client: ApiClient,
  storage: KeyValueStorage,
  token: string,
): Promise<SharedCourse | null> {
  const key = `device/sharedCourses/${token}`;
  try {
    const share = await fetchSharedCourse(client, token);
    const write = share ? storage.setItem(key, JSON.stringify(share)) : storage.removeItems([key]);
    // With full storage, the link still opens online.
    write.catch(() => undefined);
    return share;
  } catch (error) {
    const cachedJson = await storage.getItem(key);
    if (cachedJson === null) throw error;
    return { ...(JSON.parse(cachedJson) as SharedCourse), isStale: true };
  }
}
