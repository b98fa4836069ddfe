import type { ApiClient } from './createApiClient';
import type { operations } from './schema.generated';
import type { Schemas, ServerCourse } from './types';

export function listChangedCourses(
  client: ApiClient,
  params: operations['list_changed_courses']['parameters']['query'],
): Promise<Schemas['CoursePage']> {
  return client.request({ method: 'GET', url: '/courses', params });
}

/** On a version conflict, rejects with an ApiError whose `body.serverCourse` is set. */
export function putCourse(
  client: ApiClient,
  data: Schemas['CourseWriteRequest'],
): Promise<ServerCourse> {
  return client.request({ method: 'PUT', url: `/courses/${data.id}`, data });
}

export function putThumbnail(client: ApiClient, courseId: string, png: Uint8Array): Promise<void> {
  return client.request({
    method: 'PUT',
    url: `/courses/${courseId}/thumbnail`,
    headers: { 'Content-Type': 'image/png' },
    // axios sends the whole buffer behind a typed array, which may be larger than `png`.
    data: new Uint8Array(png).buffer,
  });
}
