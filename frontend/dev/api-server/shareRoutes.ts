import { ApiError } from '@/api/ApiError';
import type { Schemas, ServerCourse } from '@/api/types';
import { extractCourse } from '@/features/sync/engine/recordTransitions';

import type { StoredAccount, StoredShareLink } from './InMemoryDatabase';
import { requireSignIn, type RouteRequest, type Routes } from './routing';

function requireOwnCourse(request: RouteRequest): { account: StoredAccount; course: ServerCourse } {
  const { account } = requireSignIn(request);
  const course = account.courses.get(request.pathParams[0]);
  if (!course) throw new ApiError('course_not_found', 404);
  return { account, course };
}

function omitCourseId({ courseId, ...link }: StoredShareLink): Schemas['ShareLink'] {
  return link;
}

/** Unlike the real server, this keeps a crew layout's obstacle ids and directions. */
function buildShare(
  course: ServerCourse,
  kind: Schemas['ShareKind'],
): Schemas['FullShare'] | Schemas['CrewShare'] {
  if (kind === 'full')
    return { kind, course: { ...extractCourse(course), labels: [], underlayCourseId: null } };
  const { title, units, width, length } = course;
  const obstacles = [...course.obstacles].sort(
    (first, second) => first.x - second.x || first.y - second.y,
  );
  return { kind, layout: { title, units, width, length, obstacles } };
}

export const SHARE_ROUTES: Routes = {
  'GET /courses/*/shares': (request) => {
    const { account, course } = requireOwnCourse(request);
    const links = account.shareLinks.filter((link) => link.courseId === course.id);
    return { status: 200, body: links.map(omitCourseId) };
  },

  'PUT /courses/*/shares/*': (request) => {
    const { account, course } = requireOwnCourse(request);
    if (course.deletedAt) throw new ApiError('course_not_found', 404);
    const kind = request.pathParams[1] as Schemas['ShareKind'];
    const link = request.database.getOrCreateShareLink(account, course.id, kind);
    return { status: 200, body: omitCourseId(link) };
  },

  'DELETE /courses/*/shares/*': (request) => {
    const { account, course } = requireOwnCourse(request);
    account.shareLinks = account.shareLinks.filter(
      (link) => link.courseId !== course.id || link.kind !== request.pathParams[1],
    );
    return { status: 204 };
  },

  'GET /shares/*': ({ database, pathParams: [token] }) => {
    for (const account of database.accounts) {
      const link = account.shareLinks.find((candidate) => candidate.token === token);
      const course = link && account.courses.get(link.courseId);
      if (course) return { status: 200, body: buildShare(course, link.kind) };
    }
    throw new ApiError('share_not_found', 404);
  },
};
