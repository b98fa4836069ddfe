import { createNumberedCourse } from '@/dev/testing/courseFixtures';

import { seedCourse } from './support/api';
import { dragCanvas } from './support/canvas';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

test.use({ viewport: { width: 1180, height: 820 }, hasTouch: true });

test('a typed coordinate and the drag of another obstacle that follows it both apply', async ({
  page,
  account,
}) => {
  await seedCourse(account, createNumberedCourse([{ x: 10 }, { x: 20 }]));
  await signIn(page, account);
  await page.getByText('Spring Cup').click();
  await page.getByRole('button', { name: /^Jump · 1/ }).click();

  await page.getByLabel('x (m)').fill('5');
  await dragCanvas(page, { x: 20, y: 10 }, { x: 20, y: 18 });

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('x 5.0 m, y 10.0 m')).toBeVisible();
  await expect(page.getByText('x 20.0 m, y 18.0 m')).toBeVisible();
});
