import { createSmarterAgilityText, SMARTER_AGILITY_SETTINGS } from '@/dev/testing/importFixtures';
import { serializeCourseFile } from '@/domain/import/course-file/serializeCourseFile';

import { LONG_TEXT_COURSE, SAMPLE_COURSES } from './support/courses';
import { stallStorageWrites } from './support/faults';
import { test } from './support/fixtures';

const TEXT_WITH_WARNINGS = createSmarterAgilityText(
  { title: LONG_TEXT_COURSE.title.repeat(2), date: 'next Friday' },
  {
    obstacles: {
      ...SMARTER_AGILITY_SETTINGS.obstacles,
      jb: { 1: { x: -40, y: 60, angle: 30 } },
      zz: { 2: { x: 240, y: 100, angle: 0 } },
    },
  },
);

test('sources and previews', async ({ app, page, openLibrary }) => {
  await openLibrary([]);
  await page.goto('/import');
  await app.captureState('import-sources', 'import.introduction');
  await app.getField('import.text.label').fill('See you on Saturday!');
  await app.pressControl('import.text.preview');
  await app.captureState('import-refused', 'import.refusals.unrecognizedFormat');
  await app.getField('import.text.label').fill(createSmarterAgilityText());
  await app.pressControl('import.text.preview');
  await app.captureState('import-preview', 'import.preview.confirm_one');

  await page.goto('/import');
  await app.getField('import.text.label').fill(TEXT_WITH_WARNINGS);
  await app.pressControl('import.text.preview');
  await app.captureState('import-warnings', 'import.preview.adjustments');

  await page.goto('/import');
  const fileChooserPromise = page.waitForEvent('filechooser');
  await app.pressControl('import.file.choose');
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({
    name: 'library.json',
    mimeType: 'application/json',
    buffer: Buffer.from(serializeCourseFile([LONG_TEXT_COURSE, ...SAMPLE_COURSES])),
  });
  await app.captureState('import-preview-library', 'import.preview.confirm_other');
  await stallStorageWrites(page);
  await app.pressControl('import.preview.confirm_other');
  await app.captureState('import-progress', 'import.progress.saving');
});
