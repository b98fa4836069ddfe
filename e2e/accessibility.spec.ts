import type { Locator, Page } from '@playwright/test';

import { createFixtureId, createNumberedCourse } from '@/dev/testing/courseFixtures';

import { requestApi, seedCourse } from './support/api';
import { findAccessibilityViolations } from './support/findAccessibilityViolations';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

const COURSE = createNumberedCourse([{ x: 10 }, { x: 17 }, { x: 24 }], { labels: ['trial'] });
const NEXT_COURSE = createNumberedCourse([{ x: 10 }, { x: 20 }], {
  id: createFixtureId(900),
  title: 'Final',
});
const EDITOR_PATH = `/course/${COURSE.id}`;

test.use({ viewport: { width: 390, height: 844 }, contextOptions: { reducedMotion: 'reduce' } });

function getControl(page: Page, name: string): Locator {
  const options = { name: new RegExp(`^${name}\\b`) };
  return page.getByRole('button', options).or(page.getByRole('tab', options)).last();
}

async function expectAccessible(page: Page, stateName: string): Promise<void> {
  expect.soft(await findAccessibilityViolations(page), stateName).toEqual([]);
}

/** Checks the screen at `path` once the control named `controlName` shows. */
async function checkScreen(page: Page, path: string, controlName: string): Promise<void> {
  await page.goto(path);
  await getControl(page, controlName).waitFor();
  await expectAccessible(page, path);
}

/** Presses each control in turn, and checks the page after each press. */
async function checkControls(page: Page, ...controlNames: string[]): Promise<void> {
  for (const name of controlNames) {
    await getControl(page, name).click();
    await expectAccessible(page, name);
  }
}

async function checkSheet(page: Page, ...controlNames: string[]): Promise<void> {
  await checkControls(page, ...controlNames);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('the public screens are accessible', async ({ page, account }) => {
  await seedCourse(account, COURSE);
  const response = await requestApi('PUT', `/courses/${COURSE.id}/shares/full`, { account });
  const { token } = await response.json();

  await checkScreen(page, '/sign-in', 'Register');
  await checkControls(page, 'Register', 'Create account');
  await checkScreen(page, '/forgot-password', 'Send the link');
  await checkScreen(page, '/reset-password/token', 'Save password');
  await checkScreen(page, `/s/${token}`, 'Build mode');
  await checkScreen(page, '/no-such-page', 'Go to Pawcours');
});

test.describe('signed in', () => {
  test.beforeEach(async ({ page, account }) => {
    for (const course of [COURSE, NEXT_COURSE]) await seedCourse(account, course);
    await signIn(page, account);
    await page.getByText(COURSE.title).waitFor();
  });

  test('the list, the forms and the settings are accessible', async ({ page }) => {
    await expectAccessible(page, 'list');
    await checkSheet(page, 'Type');
    await checkSheet(page, 'Actions for Final', 'Share', 'Create link');
    await checkScreen(page, '/new', 'Create');
    await checkScreen(page, `${EDITOR_PATH}/properties`, 'Save');
    await checkScreen(page, '/import', 'Choose a file');
    await checkScreen(page, '/deleted', 'Back');
    await checkScreen(page, '/settings', 'Sign out');
    await checkSheet(page, 'Language');
    await checkSheet(page, 'Delete account');
  });

  test('the phone editor is accessible', async ({ page }) => {
    await checkScreen(page, EDITOR_PATH, 'Course menu');
    await checkControls(page, 'Place', 'Number', 'Paths');
    await checkSheet(page, 'Checks', 'Rules', 'Time');
    await checkSheet(page, 'Course menu', 'Obstacle list', 'Jump · 2');
  });

  test('the desktop editor is accessible', async ({ page }) => {
    await page.setViewportSize({ width: 1280, height: 800 });
    await checkScreen(page, EDITOR_PATH, 'Course menu');
    await checkControls(page, 'Jump · 2', 'Place', 'Number', 'Paths');
    await checkSheet(page, 'Course menu', 'Keyboard shortcuts');
  });

  test('Build mode, Compare and Export are accessible', async ({ page }) => {
    await checkScreen(page, `${EDITOR_PATH}/build`, 'Checklist');
    await checkSheet(page, 'Checklist', 'Change the origin');
    await checkScreen(page, `/compare/${COURSE.id}/${NEXT_COURSE.id}`, 'Changes');
    await checkControls(page, 'Changeover plan');
    await checkScreen(page, `${EDITOR_PATH}/export`, 'Download PNG');
  });

  test('the conflict screen is accessible', async ({ page, context, account }) => {
    await page.getByText(COURSE.title).click();
    await getControl(page, 'Course menu').waitFor();
    await context.setOffline(true);
    await getControl(page, 'Add a number set').click();
    const body = { ...COURSE, title: 'Summer Cup', baseVersion: 1 };
    await requestApi('PUT', `/courses/${COURSE.id}`, { account, body });
    await context.setOffline(false);
    await getControl(page, 'Resolve').click();
    await getControl(page, 'Keep mine').waitFor();

    await expectAccessible(page, 'conflict');
  });
});
