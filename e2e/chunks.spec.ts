import type { Page } from '@playwright/test';

import { createNumberedCourse } from '@/dev/testing/courseFixtures';

import { seedCourse } from './support/api';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

const SCREENS_CHUNK_PATTERN = /\/secondaryScreens[-.]/;
const GERMAN_CHUNK_PATTERN = /\/de[-.][^/]+$/;

async function waitForChunk(page: Page, urlPattern: RegExp): Promise<void> {
  const response = await page.waitForResponse(urlPattern);
  await response.finished();
}

test.beforeEach(({ account }) => seedCourse(account, createNumberedCourse([{ x: 5 }, { x: 12 }])));

test('a loaded site opens the editor offline', async ({ page, context, account }) => {
  await Promise.all([waitForChunk(page, SCREENS_CHUNK_PATTERN), signIn(page, account)]);
  await expect(page.getByText('Spring Cup')).toBeVisible();
  await context.setOffline(true);

  await page.getByText('Spring Cup').click();

  await expect(page.getByTestId('map-number')).toHaveText(['1', '2']);
});

test('a loaded site changes its language offline', async ({ page, context }) => {
  await Promise.all([waitForChunk(page, GERMAN_CHUNK_PATTERN), page.goto('/sign-in')]);
  await context.setOffline(true);

  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await expect(page.getByRole('button', { name: /^Sprache/ })).toBeVisible();
});

test('a screen whose chunk failed opens when the connection returns', async ({ page, account }) => {
  await page.route(SCREENS_CHUNK_PATTERN, (route) => route.abort());
  await signIn(page, account);
  await page.getByText('Spring Cup').click();
  await expect(page.getByText(/^Still loading/)).toBeVisible();

  await page.unroute(SCREENS_CHUNK_PATTERN);

  await expect(page.getByTestId('map-number')).toHaveText(['1', '2']);
});

test('the site starts in English while its language cannot be loaded', async ({ openClient }) => {
  const page = await openClient({ locale: 'de-DE' });
  await page.route(GERMAN_CHUNK_PATTERN, (route) => route.abort());

  await page.goto('/sign-in');

  await expect(page.getByRole('button', { name: /^Language/ })).toBeVisible();
});
