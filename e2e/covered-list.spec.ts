import type { Locator, Page } from '@playwright/test';

import { createCourseFixture, createFixtureId } from '@/dev/testing/courseFixtures';

import { seedCourse } from './support/api';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

const COURSES = Array.from({ length: 150 }, (_, index) =>
  createCourseFixture({ id: createFixtureId(index), title: `Course ${100 + index}` }),
);
const MAX_RENDERED_CARD_COUNT = 50;

function locateCards(page: Page): Locator {
  return page.getByLabel(/^Actions for/);
}

async function openSettings(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
}

test.beforeEach(async ({ page, account }) => {
  for (const course of COURSES) await seedCourse(account, course);
  await signIn(page, account);
  await expect(page.getByText('Course 100')).toBeVisible();
  await expect(page.getByText(/^Downloading/)).toBeHidden();
});

test('a list that starts under another screen renders only the cards in view', async ({ page }) => {
  await page.goto('/settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();

  expect(await locateCards(page).count()).toBe(0);
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Course 100')).toBeInViewport();
  expect(await locateCards(page).count()).toBeLessThan(MAX_RENDERED_CARD_COUNT);
});

test('resizing the window renders no more cards of a covered list', async ({ page }) => {
  await openSettings(page);

  await page.setViewportSize({ width: 390, height: 844 });
  await page.getByRole('button', { name: 'Back' }).hover();

  expect(await locateCards(page).count()).toBeLessThan(MAX_RENDERED_CARD_COUNT);
});

test('a covered list keeps its scroll position', async ({ page }) => {
  await page.getByText('Course 100').hover();
  await page.mouse.wheel(0, 2800);
  await expect(page.getByText('Course 140')).toBeInViewport();
  await openSettings(page);

  await page.goBack();

  await expect(page.getByText('Course 140')).toBeInViewport();
});
