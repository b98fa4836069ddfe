import { randomUUID } from 'node:crypto';

import { CONTRACT_SERVERS, registerContractAccount } from '@/dev/testing/contract/contractServers';
import { createLargestCourse } from '@/dev/testing/contract/createLargestCourse';
import {
  createCourseFixture,
  createNumberedCourse,
  createObstacleFixture,
} from '@/dev/testing/courseFixtures';
import { duplicateCourse } from '@/domain/course/duplicateCourse';
import { COURSE_LIMITS } from '@/domain/course/limits';
import type { Course } from '@/domain/course/types';
import { assertCourseSize } from '@/domain/editing/assertCourseSize';
import { MAX_UNACKNOWLEDGED_REVISIONS } from '@/features/sync/engine/pushCourses';

import { putCourse } from './courses';
import type { ApiClient } from './createApiClient';
import type { ServerCourse } from './types';

const FIELDS_BY_LIMIT: [keyof typeof COURSE_LIMITS, (size: number) => Partial<Course>][] = [
  [
    'obstacleCount',
    (size) => ({ obstacles: createNumberedCourse(Array(size).fill({})).obstacles }),
  ],
  ['entriesPerSet', (size) => createNumberedCourse(Array(size).fill({}))],
  [
    'numberSetCount',
    (length) => ({
      numberSets: Array.from({ length }, (_, index) => ({ setNo: index + 1, entries: [] })),
    }),
  ],
  [
    'pointsPerPathKind',
    (size) => ({
      paths: [
        { setNo: 1, kind: 'judge', isManual: true, points: Array(size).fill({ x: 1, y: 1 }) },
      ],
    }),
  ],
  ['textLength', (size) => ({ title: '🐕'.repeat(size) })],
  ['labelCount', (length) => ({ labels: Array.from({ length }, (_, index) => `label ${index}`) })],
  ['labelLength', (size) => ({ labels: ['🐕'.repeat(size)] })],
  ['heightCm', (height) => ({ height })],
];

function isAcceptedByEditor(course: Course): boolean {
  try {
    assertCourseSize(course, createCourseFixture());
    return true;
  } catch {
    return false;
  }
}

/** Finds by bisection the most paths of `course` with which the editor still accepts it. */
function trimToEditorLimit(course: Course): Course {
  let acceptedCount = 0;
  let refusedCount = course.paths.length;
  while (refusedCount - acceptedCount > 1) {
    const pathCount = Math.floor((acceptedCount + refusedCount) / 2);
    if (isAcceptedByEditor({ ...course, paths: course.paths.slice(0, pathCount) }))
      acceptedCount = pathCount;
    else refusedCount = pathCount;
  }
  return { ...course, paths: course.paths.slice(0, acceptedCount) };
}

describe.each(CONTRACT_SERVERS)('%s', (_name, connection) => {
  let client: ApiClient;

  beforeAll(async () => {
    ({ client } = await registerContractAccount(connection));
  });

  /** Sends a new course with the longest sync fields that the app can produce. */
  function uploadCourse(fields: Partial<Course>): Promise<ServerCourse> {
    return putCourse(client, {
      ...createCourseFixture(fields),
      id: randomUUID(),
      baseVersion: 1_000_000,
      revisionId: randomUUID(),
      baseRevisionId: randomUUID(),
      unacknowledgedRevisionIds: Array(MAX_UNACKNOWLEDGED_REVISIONS).fill(randomUUID()),
    });
  }

  test.each(FIELDS_BY_LIMIT)("the server's %s limit is the app's", async (name, createFields) => {
    const limit = COURSE_LIMITS[name];

    await expect(uploadCourse(createFields(limit))).resolves.toMatchObject({ version: 1 });
    await expect(uploadCourse(createFields(limit + 1))).rejects.toMatchObject({ status: 422 });
  });

  test('a refusal names the exceeded limit', async () => {
    await expect(uploadCourse({ title: 'a'.repeat(81) })).rejects.toMatchObject({
      code: 'limit_exceeded',
      body: { limit: 80 },
    });
  });

  test.each<[string, object]>([
    ['an unknown field', { surface: 'sand' }],
    ['a NUL character', { title: 'a\0b' }],
    ['a lone surrogate', { title: '\uD83D' }],
    ['an obstacle outside the ring', { obstacles: [createObstacleFixture({ x: 41 })] }],
  ])('a course with %s returns 422', async (_reason, fields) => {
    await expect(uploadCourse(fields)).rejects.toMatchObject({
      status: 422,
      code: 'validation_failed',
    });
  });

  test('both sides accept a course at every limit with strokes of 20 points', async () => {
    const course = createLargestCourse(20);

    expect(isAcceptedByEditor(course)).toBe(true);
    await expect(uploadCourse(course)).resolves.toMatchObject({ version: 1 });
  });

  test('both sides refuse a course that 2-point strokes take over 1 MB', async () => {
    const course = createLargestCourse(2);

    expect(isAcceptedByEditor(course)).toBe(false);
    await expect(uploadCourse(course)).rejects.toMatchObject({
      status: 413,
      code: 'request_too_large',
    });
  });

  test('the server accepts the largest course that the editor accepts', async () => {
    const course = trimToEditorLimit(createLargestCourse(2));

    await expect(uploadCourse(course)).resolves.toMatchObject({ version: 1 });
  });

  test('the server accepts the conflict copy of a course with the longest title', async () => {
    const course = createCourseFixture({ title: '🐕'.repeat(80) });

    const copy = await uploadCourse(duplicateCourse(course, randomUUID(), '(conflict copy)'));

    expect(copy.title).toBe(`${'🐕'.repeat(64)} (conflict copy)`);
  });
});
