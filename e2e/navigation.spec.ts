import type { Page } from '@playwright/test';

import { createFixtureId, createNumberedCourse } from '@/dev/testing/courseFixtures';

import { seedCourse } from './support/api';
import { expect, test } from './support/fixtures';
import { signIn, submitCredentials } from './support/signIn';

const COURSE = createNumberedCourse([{ x: 10 }, { x: 20 }]);
const NEXT_COURSE = { ...COURSE, id: createFixtureId(2), title: 'Final' };
const COURSE_PATH = `/course/${COURSE.id}`;
const COURSE_MENU = 'Actions for Spring Cup';

/** `controlNames` lead from the course list to the screen. */
const SCREENS = [
  { title: 'New course', path: '/new', controlNames: ['New course'] },
  { title: 'Import courses', path: '/import', controlNames: ['Import courses'] },
  { title: 'Settings', path: '/settings', controlNames: ['Settings'] },
  { title: 'Spring Cup', path: COURSE_PATH, controlNames: [/^Spring Cup/] },
  {
    title: 'Properties',
    path: `${COURSE_PATH}/properties`,
    controlNames: [COURSE_MENU, 'Properties'],
  },
  { title: 'Export', path: `${COURSE_PATH}/export`, controlNames: [COURSE_MENU, 'Export'] },
  {
    title: 'Build: Spring Cup',
    path: `${COURSE_PATH}/build`,
    controlNames: [COURSE_MENU, 'Build mode'],
  },
  {
    title: 'Compare',
    path: `/compare/${COURSE.id}/${NEXT_COURSE.id}`,
    controlNames: [COURSE_MENU, 'Compare with…', /^Final/],
  },
];

test.beforeEach(async ({ account }) => {
  await seedCourse(account, COURSE);
  await seedCourse(account, NEXT_COURSE);
});

async function clickControls(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    const options = { name, exact: true };
    await page.getByRole('button', options).or(page.getByRole('checkbox', options)).click();
  }
}

async function expectScreen(page: Page, path: string, title: string): Promise<void> {
  await expect(page).toHaveTitle(`${title} · Pawcours`);
  await expect(page).toHaveURL(path);
}

test.describe('signed in', () => {
  test.beforeEach(({ page, account }) => signIn(page, account));

  for (const { title, path, controlNames } of SCREENS) {
    test(`"${title}" keeps its URL and title through Back, Forward and a reload`, async ({
      page,
    }) => {
      await clickControls(page, ...controlNames);
      await expectScreen(page, path, title);

      await page.goBack();
      await expectScreen(page, '/', 'My courses');
      await page.goForward();
      await expectScreen(page, path, title);
      await page.reload();
      await expectScreen(page, path, title);
      await page.goBack();
      await expectScreen(page, '/', 'My courses');
    });
  }

  test('Back from a reloaded "Recently deleted" returns to Settings', async ({ page }) => {
    await clickControls(page, 'Settings', 'Recently deleted');
    await expectScreen(page, '/deleted', 'Recently deleted');
    await page.reload();
    await expectScreen(page, '/deleted', 'Recently deleted');

    await page.goBack();

    await expectScreen(page, '/settings', 'Settings');
  });

  for (const [path, title] of [
    [`${COURSE_PATH}/conflict`, 'No conflict here'],
    [`/course/${createFixtureId(3)}`, 'Course not found'],
  ]) {
    test(`a stale URL shows "${title}"`, async ({ page }) => {
      await page.goto(path);

      await expectScreen(page, path, title);
    });
  }

  test('the URL of Sign in leads to the course list', async ({ page }) => {
    await page.goto('/sign-in');

    await expectScreen(page, '/', 'My courses');
  });

  test("the app's back button leads from a typed URL to the course list", async ({ page }) => {
    await page.goto(`${COURSE_PATH}/build`);

    await clickControls(page, 'Back');

    await expectScreen(page, '/', 'My courses');
  });

  test('a history entry from before signing out leads to Sign in', async ({ page }) => {
    await clickControls(page, 'Settings', 'Sign out', 'Yes, sign out');
    await expectScreen(page, '/sign-in', 'Sign in');

    await page.goForward();

    await expectScreen(page, '/sign-in', 'Sign in');
  });

  test.describe('with unsaved properties', () => {
    test.beforeEach(async ({ page }) => {
      await clickControls(page, COURSE_MENU, 'Properties');
      await page.getByRole('textbox', { name: 'Judge' }).fill('Guest judge');
      await page.goBack();
      await expect(page.getByText('Discard changes?')).toBeVisible();
    });

    test('Back and "Discard" lead to the course list', async ({ page }) => {
      await clickControls(page, 'Discard');

      await expectScreen(page, '/', 'My courses');
    });

    test('Back and "Keep editing" keep the URL', async ({ page }) => {
      await clickControls(page, 'Keep editing');

      await expectScreen(page, `${COURSE_PATH}/properties`, 'Properties');
    });

    test('a reload keeps the typed text', async ({ page }) => {
      await clickControls(page, 'Keep editing');

      await page.reload();

      await expect(page.getByRole('textbox', { name: 'Judge' })).toHaveValue('Guest judge');
    });
  });
});

test.describe('signed out', () => {
  test('the URL of a course asks for a sign-in and then opens it', async ({ page, account }) => {
    await page.goto(`${COURSE_PATH}/build`);
    await expect(page).toHaveTitle('Sign in · Pawcours');

    await submitCredentials(page, account);

    await expectScreen(page, `${COURSE_PATH}/build`, 'Build: Spring Cup');
  });

  test('Back from a reloaded "Forgot your password?" returns to Sign in', async ({ page }) => {
    await page.goto('/');
    await clickControls(page, 'Forgot your password?');
    await expectScreen(page, '/forgot-password', 'Forgot your password?');
    await page.reload();
    await expectScreen(page, '/forgot-password', 'Forgot your password?');

    await page.goBack();

    await expectScreen(page, '/sign-in', 'Sign in');
  });

  test('an unknown URL shows "Page not found"', async ({ page }) => {
    await page.goto('/no/such/page');

    await expectScreen(page, '/no/such/page', 'Page not found');
  });
});
