import { COURSE, EXTREME_COURSES } from './support/courses';
import { test } from './support/fixtures';

test('sheets', async ({ app, page, openLibrary }) => {
  await openLibrary([COURSE, ...Object.values(EXTREME_COURSES)]);
  for (const [stateName, course] of Object.entries({ ...EXTREME_COURSES, course: COURSE })) {
    await page.goto(`/course/${course.id}/export`);
    await app.captureState(`export-${stateName}`, 'export.download');
  }
  await app.pressControl('export.options.printoutTypes.crew');
  await app.captureState('export-crew');
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await app.pressControl('export.download');
  await app.captureState('export-failed', 'export.failed');
});
