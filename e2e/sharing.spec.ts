import type { Page } from '@playwright/test';

import type { Schemas } from '@/api/types';
import { createNumberedCourse } from '@/dev/testing/courseFixtures';

import {
  type Account,
  fetchCourses,
  registerAccount,
  seedCourse,
  seedShareLink,
} from './support/api';
import { expect, test } from './support/fixtures';
import { API_URL, BASE_URL } from './support/settings';
import { signIn, submitCredentials } from './support/signIn';

const COURSE = createNumberedCourse(
  [
    { x: 5, y: 5 },
    { x: 8, y: 9 },
  ],
  { judge: 'Anna Berg' },
);
const MARKUP_TITLE = '"></title><img src=x><script>document.write(1)</script> & $&';

/** Stores the course, creates a link of `kind`, and returns the link's path. */
async function seedShare(
  account: Account,
  kind: Schemas['ShareKind'],
  title = COURSE.title,
): Promise<string> {
  await seedCourse(account, { ...COURSE, title });
  return seedShareLink(account, COURSE.id, kind);
}

async function openShareSheet(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Actions for Spring Cup' }).click();
  await page.getByRole('button', { name: 'Share', exact: true }).click();
}

test('a link created in the share sheet opens with no account', async ({
  page,
  account,
  openClient,
}) => {
  await seedCourse(account, COURSE);
  await signIn(page, account);
  await openShareSheet(page);
  await page.getByRole('button', { name: 'Create link' }).click();
  const url = await page.getByText(/\/s\/\w+$/).innerText();
  const visitorPage = await openClient();

  await visitorPage.goto(new URL(url).pathname);

  await expect(visitorPage.getByRole('heading', { name: 'Spring Cup' })).toBeVisible();
  await expect(visitorPage.getByTestId('map-number')).toHaveText(['1', '2']);
});

test('Build mode of a link survives a reload, and Back returns to the map', async ({
  page,
  account,
}) => {
  await page.goto(await seedShare(account, 'full'));
  await page.getByRole('button', { name: 'Build mode' }).click();
  await page.waitForURL(/buildSetNo=1/);

  await page.reload();
  await expect(page.getByText('5.0 m from 1')).toBeVisible();
  await page.goBack();

  await expect(page.getByRole('button', { name: 'Build mode' })).toBeVisible();
});

test('a crew link hides the sequence', async ({ page, account }) => {
  const path = await seedShare(account, 'crew');
  const responsePromise = page.waitForResponse(/\/shares\/\w+$/);

  await page.goto(path);

  await expect(page.getByLabel(/Course map with 2 obstacles/)).toBeVisible();
  await expect(page.getByTestId('map-number')).toHaveCount(0);
  await expect(page.getByTestId('dog-path')).toHaveCount(0);
  const { layout } = await (await responsePromise).json();
  expect(Object.keys(layout)).toEqual(['title', 'units', 'width', 'length', 'obstacles']);
});

test('a revoked link is no longer shared', async ({ page, account, openClient }) => {
  const path = await seedShare(account, 'full');
  await signIn(page, account);
  await openShareSheet(page);
  await page.getByRole('button', { name: 'Revoke link' }).click();
  await page.getByRole('button', { name: 'Revoke', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Create link' })).toBeVisible();
  const visitorPage = await openClient();

  await visitorPage.goto(path);

  await expect(visitorPage.getByText('This course is no longer shared')).toBeVisible();
});

test('a visitor signs in, returns to the link and saves a copy', async ({ page, account }) => {
  const visitor = await registerAccount();
  await page.goto(await seedShare(account, 'crew'));

  await page.getByRole('button', { name: 'Sign in to Pawcours to save a copy' }).click();
  await submitCredentials(page, visitor);
  await page.getByRole('button', { name: 'Save a copy', exact: true }).click();

  await expect
    .poll(() => fetchCourses(visitor))
    .toMatchObject([{ title: 'Spring Cup', judge: '' }]);
});

test('a title with markup stays text on the page', async ({ page, account }) => {
  await page.goto(await seedShare(account, 'full', MARKUP_TITLE));

  await expect(page.getByRole('heading').first()).toHaveText(MARKUP_TITLE);
  await expect(page).toHaveTitle(`${MARKUP_TITLE} · Pawcours`);
  await expect(page.locator('img[src="x"]')).toHaveCount(0);
});

test('a title with markup stays text in the preview tags', async ({ account, openClient }) => {
  test.skip(BASE_URL !== API_URL, 'Preview tags exist only where the API serves the built site');
  const crawlerPage = await openClient({ javaScriptEnabled: false });

  await crawlerPage.goto(await seedShare(account, 'full', MARKUP_TITLE));

  await expect(crawlerPage.locator('meta[property="og:title"]')).toHaveAttribute(
    'content',
    MARKUP_TITLE,
  );
  await expect(crawlerPage).toHaveTitle(MARKUP_TITLE);
  await expect(crawlerPage.locator('img[src="x"]')).toHaveCount(0);
});
