import { createSmarterAgilityText } from '@/dev/testing/importFixtures';
import { serializeCourseFile } from '@/domain/import/course-file/serializeCourseFile';

import { LONG_TEXT_COURSE, SAMPLE_COURSES } from './support/courses';
import { test } from './support/fixtures';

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
  const fileChooserPromise = page.waitForEvent('filechooser');
  await app.pressControl('import.file.choose');
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({
    name: 'library.json',
    mimeType: 'application/json',
    buffer: Buffer.from(serializeCourseFile([LONG_TEXT_COURSE, ...SAMPLE_COURSES])),
  });
  await app.captureState('import-preview-library', 'import.preview.confirm_other');
});
