import type { Page } from '@playwright/test';

import { createNumberedCourse } from '@/dev/testing/courseFixtures';

import { seedCourse } from './support/api';
import { tapCanvas } from './support/canvas';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

const COURSE = createNumberedCourse([{ x: 10 }, { x: 20 }]);

let secondPage: Page;

test.beforeEach(async ({ page, account, openClient }) => {
  await seedCourse(account, COURSE);
  secondPage = await openClient();
  for (const client of [page, secondPage]) {
    await signIn(client, account);
    await expect(client.getByText('Synced', { exact: true })).toBeVisible();
  }
});

/** Starts and ends on the course list. */
async function renameCourseOffline(page: Page, title: string): Promise<void> {
  await page.context().setOffline(true);
  await page.getByText(COURSE.title).click();
  await page.getByRole('button', { name: 'Course menu' }).click();
  await page.getByRole('dialog').getByText('Properties').click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Course menu' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
}

test('acceptance check 9: an offline edit changes from pending to synced and reaches a second client', async ({
  page,
}) => {
  await renameCourseOffline(page, 'Final');

  await page.context().setOffline(false);

  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
  await expect(secondPage.getByText('Final', { exact: true })).toBeVisible();
});

test('acceptance check 10: after offline edits on two clients, the second shows a conflict and offers a choice', async ({
  page,
}) => {
  await renameCourseOffline(page, 'From the desk');
  await renameCourseOffline(secondPage, 'From the ring');

  await page.context().setOffline(false);
  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
  await secondPage.context().setOffline(false);
  await secondPage.getByText('Conflict', { exact: true }).click();
  await expect(secondPage.getByRole('button', { name: 'Keep server' })).toBeVisible();
  await secondPage.getByRole('button', { name: 'Keep mine' }).click();

  for (const client of [page, secondPage]) {
    await expect(client.getByText('From the ring', { exact: true })).toBeVisible();
    await expect(client.getByText('From the desk (conflict copy)')).toBeVisible();
    await expect(client.getByText('Synced', { exact: true })).toHaveCount(2);
  }
});

test("an edit appears in a second client's open editor", async ({ page }) => {
  for (const client of [page, secondPage]) await client.getByText(COURSE.title).click();

  await page.getByRole('tab', { name: 'Number', exact: true }).click();
  await tapCanvas(page, { x: 10, y: 10 });

  await expect(secondPage.getByTestId('map-number')).toHaveCount(3);
});
