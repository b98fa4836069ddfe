import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { PNG } from 'pngjs';

import { COLORS, MAP_COLORS } from '@/constants/theme';
import { createNumberedCourse } from '@/dev/testing/courseFixtures';

import { seedCourse, type Account } from './support/api';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

const COURSE = createNumberedCourse(
  [
    { x: 6, y: 6 },
    { kind: 'aFrame', x: 18, y: 6 },
    { kind: 'tunnel', x: 32, y: 14, rotation: 90, length: 5, curve: 90 },
  ],
  { title: 'Été "Cup" <A1/A2> & Århus' },
);

/** The rows of the PNG that hold the title and end above the header's divider. */
const TITLE_ROW_COUNT = 180;

async function openExport(page: Page, account: Account): Promise<void> {
  await seedCourse(account, COURSE);
  await signIn(page, account);
  await expect(page.getByText(COURSE.title)).toBeVisible();
  await page.goto(`/course/${COURSE.id}/export`);
}

async function downloadPng(page: Page): Promise<{ fileName: string; png: PNG }> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Download PNG' }).click(),
  ]);
  const png = PNG.sync.read(await readFile(await download.path()));
  return { fileName: download.suggestedFilename(), png };
}

/** Counts the opaque pixels of `hexColor` in the first `rowCount` rows. */
function countPixels(png: PNG, hexColor: string, rowCount = png.height): number {
  const expectedPixel = parseInt(`${hexColor.slice(1)}FF`, 16);
  let pixelCount = 0;
  for (let pixelIndex = 0; pixelIndex < png.width * rowCount; pixelIndex += 1) {
    if (png.data.readUInt32BE(pixelIndex * 4) === expectedPixel) pixelCount += 1;
  }
  return pixelCount;
}

test('the PNG shows the title, obstacles and dog path on a white ground', async ({
  page,
  account,
}) => {
  await openExport(page, account);

  const { fileName, png } = await downloadPng(page);

  expect(fileName).toBe('Été Cup A1 A2 & Århus.png');
  expect(png.width).toBe(2400);
  expect(countPixels(png, MAP_COLORS.printGround)).toBeGreaterThan(0.8 * png.width * png.height);
  expect(countPixels(png, COLORS.textStrong, TITLE_ROW_COUNT)).toBeGreaterThan(10_000);
  expect(countPixels(png, MAP_COLORS.plank)).toBeGreaterThan(3000);
  expect(countPixels(png, MAP_COLORS.tunnel)).toBeGreaterThan(2000);
  expect(countPixels(png, MAP_COLORS.dogPath)).toBeGreaterThan(2000);
});

test('a small screen exports a PNG of the same width', async ({ openClient, account }) => {
  const page = await openClient({ viewport: { width: 360, height: 640 }, deviceScaleFactor: 3 });
  await openExport(page, account);

  const { png } = await downloadPng(page);

  expect(png.width).toBe(2400);
  expect(countPixels(png, MAP_COLORS.tunnel)).toBeGreaterThan(2000);
});

test('the PNG of a crew copy has no dog path', async ({ page, account }) => {
  await openExport(page, account);
  await page.getByRole('radio', { name: 'Crew copy' }).click();

  const { png } = await downloadPng(page);

  expect(countPixels(png, MAP_COLORS.dogPath)).toBe(0);
});

test('a PNG can be exported offline', async ({ page, context, account }) => {
  await openExport(page, account);
  await expect(page.getByRole('button', { name: 'Download PNG' })).toBeVisible();
  await context.setOffline(true);

  const { png } = await downloadPng(page);

  expect(png.width).toBe(2400);
});

test('Print sends the printout without the rest of the page', async ({ page, account }) => {
  await openExport(page, account);
  const printButton = page.getByRole('button', { name: 'Print' });

  await Promise.all([
    page.evaluate(() => new Promise((resolve) => window.addEventListener('beforeprint', resolve))),
    printButton.click(),
  ]);

  await page.emulateMedia({ media: 'print' });
  await expect(page.locator('img:visible')).toHaveJSProperty('naturalWidth', 2400);
  await expect(printButton).toBeHidden();
});
