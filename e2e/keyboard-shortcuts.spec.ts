import { createNumberedCourse } from '@/dev/testing/courseFixtures';

import { seedCourse } from './support/api';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

test.beforeEach(async ({ page, account }) => {
  await seedCourse(
    account,
    createNumberedCourse([
      { x: 10, y: 10 },
      { x: 20, y: 10 },
    ]),
  );
  await signIn(page, account);
  await page.getByText('Spring Cup').click();
  await page.getByRole('button', { name: /^Jump · 1/ }).click();
});

test('keys move, rotate and delete the selection, and undo', async ({ page }) => {
  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('Shift+ArrowUp');
  await page.keyboard.press('r');
  await expect(page.getByLabel('x (m)')).toHaveValue('10.1');
  await expect(page.getByLabel('y (m)')).toHaveValue('11');
  await expect(page.getByLabel('Rotation (°)')).toHaveValue('345');

  await page.keyboard.press('Delete');
  await expect(page.getByTestId('map-number')).toHaveCount(1);

  await page.keyboard.press('ControlOrMeta+z');
  await expect(page.getByTestId('map-number')).toHaveCount(2);
});

test('keys typed in a field are not shortcuts', async ({ page }) => {
  await page.getByLabel('x (m)').focus();
  // The field selects its text from a timer, which would otherwise race with the typing.
  await page.waitForFunction(() => String(getSelection()) === '10');

  await page.keyboard.type('123');
  await page.keyboard.press('Backspace');
  await page.keyboard.press('Enter');

  await expect(page.getByLabel('x (m)')).toHaveValue('12');
  await expect(page.getByRole('button', { name: 'Dog path length: 8.0 m' })).toBeVisible();
});

test('the question mark opens the list of shortcuts', async ({ page }) => {
  await page.keyboard.press('?');

  await expect(page.getByRole('heading', { name: 'Keyboard shortcuts' })).toBeVisible();
});
