import type { Locator, Page } from '@playwright/test';

import { createCourseFixture } from '@/dev/testing/courseFixtures';

import { seedCourse } from './support/api';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

const COURSE = createCourseFixture({ title: 'Spring Cup' });

async function openTab(firstTab: Page, path = '/'): Promise<Page> {
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(path);
  return secondTab;
}

function getUseHereButton(tab: Page): Locator {
  return tab.getByRole('button', { name: 'Use here' });
}

test.describe('with the app open in one tab', () => {
  test.beforeEach(async ({ page, account }) => {
    await seedCourse(account, COURSE);
    await signIn(page, account);
    await expect(page.getByText('Spring Cup')).toBeVisible();
  });

  test('"Use here" moves the app and an unsynced edit to the second tab', async ({
    page,
    context,
  }) => {
    await page.goto(`/course/${COURSE.id}/properties`);
    await page.getByRole('textbox', { name: 'Title' }).fill('Autumn Cup');
    const secondTab = await openTab(page);
    await expect(getUseHereButton(secondTab)).toBeVisible();
    await context.setOffline(true);

    await page.getByRole('button', { name: 'Save' }).click();
    await getUseHereButton(secondTab).click();

    await expect(secondTab.getByText('Autumn Cup')).toBeVisible();
    await expect(getUseHereButton(page)).toBeVisible();
  });

  test('"Use here" goes ahead of a tab that has waited longer', async ({ page }) => {
    const secondTab = await openTab(page);
    const thirdTab = await openTab(page);

    await getUseHereButton(thirdTab).click();

    await expect(thirdTab.getByText('Spring Cup')).toBeVisible();
    await expect(getUseHereButton(secondTab)).toBeVisible();
  });

  test('a waiting tab starts when the active tab closes', async ({ page }) => {
    const secondTab = await openTab(page);
    await expect(getUseHereButton(secondTab)).toBeVisible();

    await page.close();

    await expect(secondTab.getByText('Spring Cup')).toBeVisible();
  });

  test('the active tab stays active after a reload', async ({ page }) => {
    const secondTab = await openTab(page);
    await expect(getUseHereButton(secondTab)).toBeVisible();

    await page.reload();

    await expect(page.getByText('Spring Cup')).toBeVisible();
  });

  test('"Use here" works while the active tab is suspended', async ({ page, context }) => {
    const secondTab = await openTab(page);
    const session = await context.newCDPSession(page);
    await session.send('Debugger.enable');
    await session.send('Debugger.pause');

    await getUseHereButton(secondTab).click();

    await expect(secondTab.getByText('Spring Cup')).toBeVisible();
    await session.send('Debugger.disable');
    await expect(getUseHereButton(page)).toBeVisible();
  });

  test('a password reset link opens in a second tab without a question', async ({ page }) => {
    const secondTab = await openTab(page, '/reset-password/some-token');

    await expect(secondTab.getByText('Choose a new password')).toBeVisible();
  });
});

test('a second tab uses the language chosen in the first', async ({ page }) => {
  await page.goto('/sign-in');
  await page.getByRole('button', { name: 'Language: English' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');

  const secondTab = await openTab(page);

  await expect(secondTab.locator('html')).toHaveAttribute('lang', 'de');
});
