import { COURSE, EXTREME_COURSES } from './support/courses';
import { test } from './support/fixtures';

test('numbers and checklist', async ({ app, page, openLibrary }) => {
  await openLibrary([COURSE]);
  await page.goto(`/course/${COURSE.id}/build`);
  await app.captureState('build-numbers', 'build.numbers.first');
  await app.captureModal('build-measuring', 'build.measuring.open');
  await app.pressControl('build.tabs.checklist');
  await app.pressControl('build.checklist.tick');
  await app.captureState('build-checklist');
  await app.captureModal('build-equipment', 'build.equipment.title');
  await app.captureModal('build-clear-dialog', 'build.ticks.clear');
});

test('extreme courses', async ({ app, page, openLibrary }) => {
  await openLibrary(Object.values(EXTREME_COURSES));
  for (const [stateName, course] of Object.entries(EXTREME_COURSES)) {
    await page.goto(`/course/${course.id}/build`);
    await page.getByTestId('map-ring').filter({ visible: true }).waitFor();
    await app.captureState(`build-${stateName}`);
  }
});
