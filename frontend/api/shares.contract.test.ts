import { CONTRACT_SERVERS, registerContractAccount } from '@/dev/testing/contract/contractServers';
import { createNumberedCourse } from '@/dev/testing/courseFixtures';

import { putCourse } from './courses';
import { createApiClient, type ApiClient } from './createApiClient';
import { createShareLink, getShare, listShareLinks, revokeShareLink } from './shares';
import type { Schemas } from './types';

const COURSE = createNumberedCourse([{ x: 12 }, { x: 5 }]);
const SHARE_NOT_FOUND = { status: 404, code: 'share_not_found' };

describe.each(CONTRACT_SERVERS)('%s', (_name, connection) => {
  const anonymousClient = createApiClient(connection);
  let client: ApiClient;
  let link: Schemas['ShareLink'];

  beforeEach(async () => {
    ({ client } = await registerContractAccount(connection));
    await putCourse(client, { ...COURSE, baseVersion: 0 });
    link = await createShareLink(client, COURSE.id, 'full');
  });

  test('a full link shows the course without an account', async () => {
    expect(await getShare(anonymousClient, link.token)).toEqual({ kind: 'full', course: COURSE });
  });

  test('a crew link shows the obstacles sorted by position, without numbers', async () => {
    const { token } = await createShareLink(client, COURSE.id, 'crew');

    expect(await getShare(anonymousClient, token)).toEqual({
      kind: 'crew',
      layout: {
        title: 'Spring Cup',
        units: 'm',
        width: 40,
        length: 24,
        obstacles: [expect.objectContaining({ x: 5 }), expect.objectContaining({ x: 12 })],
      },
    });
  });

  test('a course has one link of each kind', async () => {
    await createShareLink(client, COURSE.id, 'full');

    expect(await listShareLinks(client, COURSE.id)).toEqual([link]);
  });

  test('a revoked link returns 404', async () => {
    await revokeShareLink(client, COURSE.id, 'full');

    await expect(getShare(anonymousClient, link.token)).rejects.toMatchObject(SHARE_NOT_FOUND);
  });

  test('deleting the course revokes its link', async () => {
    await putCourse(client, { ...COURSE, deletedAt: '2027-04-18T10:00:00.000Z', baseVersion: 1 });

    await expect(getShare(anonymousClient, link.token)).rejects.toMatchObject(SHARE_NOT_FOUND);
  });

  test('another user cannot list the links', async () => {
    const { client: otherClient } = await registerContractAccount(connection);

    await expect(listShareLinks(otherClient, COURSE.id)).rejects.toMatchObject({
      status: 404,
      code: 'course_not_found',
    });
  });
});
