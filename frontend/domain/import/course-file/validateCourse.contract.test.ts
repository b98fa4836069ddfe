import { randomUUID } from 'node:crypto';

import { putCourse } from '@/api/courses';
import type { ApiClient } from '@/api/createApiClient';
import type { ServerCourse } from '@/api/types';
import { CONTRACT_SERVERS, registerContractAccount } from '@/dev/testing/contract/contractServers';
import {
  createCaseCourse,
  INVALID_COURSE_CASES,
  VALID_COURSE_CASES,
} from '@/dev/testing/courseValidationCases';

describe.each(CONTRACT_SERVERS)('%s', (_name, connection) => {
  let client: ApiClient;

  beforeAll(async () => {
    ({ client } = await registerContractAccount(connection));
  });

  function uploadCourse(overrides: object): Promise<ServerCourse> {
    return putCourse(client, { ...createCaseCourse(overrides), id: randomUUID(), baseVersion: 0 });
  }

  test.each(VALID_COURSE_CASES)('a course with %s is accepted', async (_description, overrides) => {
    await expect(uploadCourse(overrides)).resolves.toMatchObject({ version: 1 });
  });

  test.each(INVALID_COURSE_CASES)(
    'a course with %s is refused',
    async (_description, overrides) => {
      await expect(uploadCourse(overrides)).rejects.toMatchObject({ status: 422 });
    },
  );
});
