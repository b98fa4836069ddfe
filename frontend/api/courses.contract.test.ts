import { PNG } from 'pngjs';

import { CONTRACT_SERVERS, registerContractAccount } from '@/dev/testing/contract/contractServers';
import { createFixtureId, createNumberedCourse } from '@/dev/testing/courseFixtures';

import { listChangedCourses, putCourse, putThumbnail } from './courses';
import type { ApiClient } from './createApiClient';
import type { ServerCourse } from './types';

const COURSE = createNumberedCourse(
  [{ x: 5.125 }, { x: 12, kind: 'tunnel', length: 5, curve: 90 }],
  { editedAt: '2027-04-17T09:30:00.000Z' },
);
const THUMBNAIL = PNG.sync.write(new PNG({ width: 2, height: 2 }));

describe.each(CONTRACT_SERVERS)('%s', (_name, connection) => {
  let client: ApiClient;
  let storedCourse: ServerCourse;

  beforeEach(async () => {
    ({ client } = await registerContractAccount(connection));
    storedCourse = await putCourse(client, { ...COURSE, baseVersion: 0, revisionId: 'r1' });
  });

  test('a new course comes back unchanged, with version 1', () => {
    expect(storedCourse).toEqual({
      ...COURSE,
      ownerId: expect.any(String),
      version: 1,
      revisionId: 'r1',
      // The app compares these timestamps as strings.
      updatedAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/),
    });
  });

  test('a repeated revision succeeds without a write', async () => {
    const response = await putCourse(client, { ...COURSE, baseVersion: 0, revisionId: 'r1' });

    expect(response).toEqual(storedCourse);
  });

  test.each([
    ['the stored version', { baseVersion: 1 }],
    ['the stored version and revision', { baseVersion: 1, baseRevisionId: 'r1' }],
    ['an unacknowledged revision', { baseVersion: 0, unacknowledgedRevisionIds: ['r1', 'r2'] }],
  ])('a write based on %s succeeds', async (_base, baseFields) => {
    const response = await putCourse(client, { ...COURSE, ...baseFields, revisionId: 'r2' });

    expect(response).toMatchObject({ version: 2, revisionId: 'r2' });
  });

  test.each([
    ['an older version', { baseVersion: 0 }],
    ['a newer version', { baseVersion: 2 }],
    ['another revision of the stored version', { baseVersion: 1, baseRevisionId: 'other' }],
  ])('a write based on %s returns 409 with the stored course', async (_base, baseFields) => {
    const request = putCourse(client, { ...COURSE, ...baseFields, revisionId: 'r2' });

    await expect(request).rejects.toMatchObject({
      status: 409,
      code: 'version_conflict',
      body: { serverCourse: storedCourse },
    });
  });

  test('pages follow the order of writes and include deleted courses', async () => {
    const deletedAt = '2027-04-18T10:00:00.000Z';
    const otherCourse = await putCourse(client, {
      ...COURSE,
      id: createFixtureId(9001),
      baseVersion: 0,
    });
    const deletedCourse = await putCourse(client, { ...COURSE, deletedAt, baseVersion: 1 });

    const firstPage = await listChangedCourses(client, { limit: 1 });
    const secondPage = await listChangedCourses(client, { limit: 1, since: otherCourse.updatedAt });

    expect(firstPage).toEqual({
      courses: [otherCourse],
      hasMore: true,
      databaseEpoch: expect.any(String),
    });
    expect(secondPage).toEqual({
      courses: [deletedCourse],
      hasMore: false,
      databaseEpoch: firstPage.databaseEpoch,
    });
  });

  test('another user neither reads nor overwrites the course', async () => {
    const { client: otherClient } = await registerContractAccount(connection);

    const otherPage = await listChangedCourses(otherClient, {});
    await putCourse(otherClient, { ...COURSE, title: 'Other', baseVersion: 1 });

    expect(otherPage.courses).toEqual([]);
    expect((await listChangedCourses(client, {})).courses).toEqual([storedCourse]);
  });

  test('a thumbnail does not change the version of its course', async () => {
    await putThumbnail(client, COURSE.id, THUMBNAIL);

    expect((await listChangedCourses(client, {})).courses).toEqual([storedCourse]);
  });

  test.each([
    ['that is not a PNG', COURSE.id, new Uint8Array([1, 2, 3]), 422],
    ['over 512 KB', COURSE.id, new Uint8Array(512 * 1024 + 1), 413],
    ['of an unknown course', createFixtureId(404), THUMBNAIL, 404],
  ])('a thumbnail %s is refused', async (_reason, courseId, png, status) => {
    await expect(putThumbnail(client, courseId, png)).rejects.toMatchObject({ status });
  });
});
