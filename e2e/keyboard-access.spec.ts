import { createNumberedCourse } from '@/dev/testing/courseFixtures';

import { fetchCourses, seedCourse } from './support/api';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

const COURSE = createNumberedCourse([{ x: 10 }, { x: 17 }]);

test.beforeEach(async ({ page, account }) => {
  await seedCourse(account, COURSE);
  await signIn(page, account);
  await page.getByText(COURSE.title).waitFor();
});

for (const key of ['Space', 'Enter']) {
  test(`${key} operates tabs, checkboxes, switches and radios`, async ({ page }) => {
    await page.goto(`/course/${COURSE.id}/build`);
    await page.getByRole('tab', { name: 'Checklist' }).press(key);
    const checkbox = page.getByRole('checkbox').first();
    await checkbox.press(key);
    await expect(checkbox).toBeChecked();

    await page.goto(`/course/${COURSE.id}/export`);
    const pathSwitch = page.getByRole('switch', { name: 'Dog path' });
    await pathSwitch.press(key);
    await expect(pathSwitch).not.toBeChecked();
    const radio = page.getByRole('radio', { name: 'Crew copy' });
    await radio.press(key);
    await expect(radio).toBeChecked();
  });
}

test('an obstacle can be selected and edited through named controls alone', async ({
  page,
  account,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await page.getByRole('button', { name: /^Spring Cup/ }).press('Enter');
  await page.getByRole('button', { name: 'Obstacle list' }).press('Enter');
  await page.getByRole('button', { name: /^Jump · 2/ }).press('Enter');

  const field = page.getByRole('textbox', { name: 'x (m)' });
  await field.fill('21.5');
  await field.press('Enter');

  await expect
    .poll(() => fetchCourses(account))
    .toMatchObject([{ obstacles: [{ x: 10 }, { x: 21.5 }] }]);
});

test('a sheet takes the focus and returns it on Escape', async ({ page }) => {
  const sortButton = page.getByRole('button', { name: 'Sort by' });

  await sortButton.press('Enter');
  await expect(page.getByRole('button', { name: 'Close' })).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(sortButton).toBeFocused();
});

test('an icon-only button has a tooltip', async ({ page }) => {
  const settingsButton = page.getByRole('button', { name: 'Settings' });

  await settingsButton.hover();

  await expect(settingsButton).toHaveAttribute('title', 'Settings');
});

test.describe('with a touch screen', () => {
  test.use({ viewport: { width: 390, height: 844 }, hasTouch: true });

  test('a tap on the backdrop closes a sheet and does not press the control behind it', async ({
    page,
  }) => {
    const box = await page.getByRole('button', { name: 'Settings' }).boundingBox();
    if (!box) throw new Error('The Settings button is not visible');
    await page.getByRole('button', { name: 'Sort by' }).tap();
    await page.getByRole('dialog').waitFor();

    await page.touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2);

    await expect(page.getByRole('dialog')).toBeHidden();
    await page.getByText(COURSE.title).tap();
    await expect(page).toHaveURL(`/course/${COURSE.id}`);
  });
});
