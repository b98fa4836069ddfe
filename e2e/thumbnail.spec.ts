import { PNG } from 'pngjs';

import { createNumberedCourse } from '@/dev/testing/courseFixtures';

import { requestApi, seedCourse } from './support/api';
import { dragCanvas } from './support/canvas';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

test('leaving the editor after an edit uploads a thumbnail of the ring', async ({
  page,
  account,
}) => {
  const course = createNumberedCourse([
    { x: 10, y: 10 },
    { x: 20, y: 10 },
  ]);
  await seedCourse(account, course);
  await signIn(page, account);
  await page.getByText(course.title).click();
  await dragCanvas(page, { x: 20, y: 10 }, { x: 25, y: 15 });

  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(async () => {
    const response = await requestApi('GET', `/courses/${course.id}/thumbnail`, { account });
    const { width, height } = PNG.sync.read(Buffer.from(await response.arrayBuffer()));
    expect({ width, height }).toEqual({ width: 600, height: 360 });
  }).toPass({ timeout: 30_000 });
});
