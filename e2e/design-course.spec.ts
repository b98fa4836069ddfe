import type { Page } from '@playwright/test';

import { createCredentials, type Credentials } from './support/api';
import { tapCanvas } from './support/canvas';
import { expect, test } from './support/fixtures';
import { API_URL } from './support/settings';
import { signIn } from './support/signIn';

test.use({ viewport: { width: 390, height: 844 }, hasTouch: true });

const COLUMN_POSITIONS = [6, 13, 20, 27, 34];

/** Four rows of five obstacles, run in alternating directions. */
const ROWS = ['Jump', 'Tunnel', 'Wall', 'Tyre'].map((name, rowIndex) => ({
  name,
  points: COLUMN_POSITIONS.map((x) => ({
    x: rowIndex % 2 === 0 ? x : 40 - x,
    y: 4 + rowIndex * 5,
  })),
}));

async function registerUser(page: Page, { email, password }: Credentials): Promise<void> {
  await page.goto('/sign-in');
  await page.getByRole('tab', { name: 'Register' }).click();
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Create account' }).click();
}

async function createCourse(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: 'Create', exact: true }).click();
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Width (m)').fill('40');
  await page.getByLabel('Length (m)').fill('24');
  await page.getByRole('button', { name: 'Create', exact: true }).click();
}

/** The site's own files still load, as an installed app's would. */
async function blockApiRequests(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, (route) =>
    ['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort() : route.fallback(),
  );
}

test('a new user designs a course, keeps it without the API, and finds it on a second client', async ({
  page,
  openClient,
}) => {
  const credentials = createCredentials();
  await registerUser(page, credentials);
  await createCourse(page, 'First course');
  await blockApiRequests(page);

  for (const { name, points } of ROWS) {
    await page.getByRole('radio', { name, exact: true }).click();
    for (const point of points) await tapCanvas(page, point);
  }
  await page.getByRole('tab', { name: 'Number' }).click();
  for (const point of ROWS.flatMap(({ points }) => points)) await tapCanvas(page, point);
  await expect(page.getByTestId('map-number')).toHaveCount(20);
  const pathLength = await page.getByRole('button', { name: /^Dog path length/ }).innerText();

  await page.reload();
  await expect(page.getByTestId('map-number')).toHaveCount(20);

  await page.unrouteAll();
  await page.goto('/');
  await expect(page.getByText('Synced')).toBeVisible();

  const secondPage = await openClient();
  await signIn(secondPage, credentials);
  await secondPage.getByText('First course').click();
  await expect(secondPage.getByTestId('map-number')).toHaveCount(20);
  await expect(secondPage.getByRole('button', { name: /^Dog path length/ })).toHaveText(pathLength);
});
