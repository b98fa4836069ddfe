import type { FileChooser, Page } from '@playwright/test';
import fc from 'fast-check';

import { courseArbitrary } from '@/dev/testing/courseArbitrary';
import { createNumberedCourse } from '@/dev/testing/courseFixtures';
import { createSmarterAgilityText } from '@/dev/testing/importFixtures';
import { serializeCourseFile } from '@/domain/import/course-file/serializeCourseFile';

import { fetchCourses, seedCourse } from './support/api';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

async function importFile(page: Page, file: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
  await page.goto('/import');
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooserPromise).setFiles(file);
  await page.getByRole('button', { name: /^Import \d+ course/ }).click();
}

test('pasted Smarter Agility text imports and syncs', async ({ page, account }) => {
  await signIn(page, account);
  await page.goto('/import');

  await page.getByLabel('Course text').fill(`Here it is:\n${createSmarterAgilityText()}\nAnna`);
  await page.getByRole('button', { name: 'Show preview' }).click();
  await page.getByRole('button', { name: 'Import 1 course' }).click();

  await expect
    .poll(() => fetchCourses(account))
    .toMatchObject([{ title: 'Friday league', judge: 'Søren Müller' }]);
});

test('a downloaded library imports again beside the originals', async ({ page, account }) => {
  const course = createNumberedCourse([{ x: 5 }, { x: 12 }]);
  const { title, obstacles, numberSets } = course;
  await seedCourse(account, course);
  await signIn(page, account);
  await expect(page.getByText('Spring Cup')).toBeVisible();
  await page.getByRole('button', { name: 'Settings' }).click();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export all courses' }).click();

  await importFile(page, await (await downloadPromise).path());

  await expect
    .poll(() => fetchCourses(account))
    .toMatchObject([
      { id: course.id, version: 1 },
      { title, obstacles, numberSets },
    ]);
});

test('the server accepts every course of a generated library', async ({ page, account }) => {
  const text = serializeCourseFile(fc.sample(courseArbitrary, { seed: 1, numRuns: 40 }));
  await signIn(page, account);

  await importFile(page, {
    name: 'library.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });

  await expect.poll(() => fetchCourses(account)).toHaveLength(40);
});
