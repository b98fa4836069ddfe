import type { Page } from '@playwright/test';

import { createNumberedCourse } from '@/dev/testing/courseFixtures';
import { getDistance } from '@/domain/geometry/vector';

import { seedCourse } from './support/api';
import { dragCanvas, locatePoint, pinchCanvas, sendTouches } from './support/canvas';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

const FIRST_JUMP = { x: 14, y: 12 };
const SECOND_JUMP = { x: 20, y: 12 };
const COURSE = createNumberedCourse([FIRST_JUMP, SECOND_JUMP]);

/** Returns the distance between the jumps in CSS pixels. */
async function measureJumpSpacing(page: Page): Promise<number> {
  return getDistance(await locatePoint(page, FIRST_JUMP), await locatePoint(page, SECOND_JUMP));
}

test.beforeEach(async ({ page, account }) => {
  await seedCourse(account, COURSE);
  await signIn(page, account);
  await page.getByText(COURSE.title).click();
  await expect(page.getByTestId('map-number')).toHaveText(['1', '2']);
});

test.describe('by touch', () => {
  test.use({ viewport: { width: 390, height: 844 }, hasTouch: true });

  test('a pinch zooms around the fingers', async ({ page }) => {
    const position = await locatePoint(page, FIRST_JUMP);
    const spacing = await measureJumpSpacing(page);

    await pinchCanvas(page, FIRST_JUMP, 2);

    await expect.poll(() => measureJumpSpacing(page)).toBeCloseTo(spacing * 2, 0);
    expect(getDistance(await locatePoint(page, FIRST_JUMP), position)).toBeLessThan(1);
  });

  test('the map stays under the fingers while a long pinch redraws it', async ({ page }) => {
    const position = await locatePoint(page, FIRST_JUMP);
    const drifts: number[] = [];

    let isPinching = true;
    const pinch = pinchCanvas(page, FIRST_JUMP, 3.5, 30).finally(() => (isPinching = false));
    while (isPinching) drifts.push(getDistance(await locatePoint(page, FIRST_JUMP), position));
    await pinch;

    expect(Math.max(...drifts)).toBeLessThan(1);
  });

  test('an obstacle follows the finger on a zoomed map', async ({ page }) => {
    await pinchCanvas(page, SECOND_JUMP, 2);
    await expect(page.getByRole('button', { name: 'Fit the ring' })).toBeVisible();

    await dragCanvas(page, SECOND_JUMP, { x: 23, y: 12 });

    await expect(page.getByTestId('map-legLength')).toHaveText('9.0');
  });

  test('a second finger cancels a drag', async ({ page }) => {
    const start = await locatePoint(page, SECOND_JUMP);
    const end = await locatePoint(page, { x: 26, y: 12 });
    const secondFinger = { x: end.x + 80, y: end.y };

    await sendTouches(page, [[start], [{ ...end, x: end.x - 5 }], [end], [end, secondFinger]]);

    await expect(page.getByTestId('dog-path')).toHaveAttribute('d', /L20000 12000$/);
    await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });
});

test('the wheel zooms, and the fit button restores the view', async ({ page }) => {
  const spacing = await measureJumpSpacing(page);
  const { x, y } = await locatePoint(page, FIRST_JUMP);
  await page.mouse.move(x, y);

  await page.mouse.wheel(0, -200);
  await expect.poll(() => measureJumpSpacing(page)).toBeGreaterThan(spacing * 1.4);
  await page.getByRole('button', { name: 'Fit the ring' }).click();

  await expect.poll(() => measureJumpSpacing(page)).toBeCloseTo(spacing, 0);
});

test('the right mouse button pans without moving the obstacle under it', async ({ page }) => {
  const { x, y } = await locatePoint(page, FIRST_JUMP);

  await page.mouse.move(x, y);
  await page.mouse.down({ button: 'right' });
  await page.mouse.move(x + 60, y, { steps: 4 });
  await page.mouse.up({ button: 'right' });

  await expect.poll(async () => (await locatePoint(page, FIRST_JUMP)).x).toBeCloseTo(x + 60, 0);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('a Shift-click adds an obstacle to the selection', async ({ page }) => {
  await page.keyboard.down('Shift');
  for (const jump of [FIRST_JUMP, SECOND_JUMP]) {
    const { x, y } = await locatePoint(page, jump);
    await page.mouse.click(x, y);
  }
  await page.keyboard.up('Shift');

  await page.keyboard.press('Delete');

  await expect(page.getByRole('img', { name: /with 0 obstacles/ })).toBeVisible();
});
