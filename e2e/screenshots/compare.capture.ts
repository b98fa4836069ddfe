import { COURSE, EXTREME_COURSES, NESTED_COURSE } from './support/courses';
import { test } from './support/fixtures';

test('changes and plan', async ({ app, page, openLibrary }) => {
  await openLibrary([COURSE, NESTED_COURSE, ...Object.values(EXTREME_COURSES)]);
  await page.goto(`/compare/${COURSE.id}/${NESTED_COURSE.id}`);
  await app.captureState('compare-changes', 'compare.tabs.changes');
  await app.pressControl('compare.tabs.plan');
  await app.captureState('compare-plan');
  for (const [stateName, course] of Object.entries(EXTREME_COURSES)) {
    await page.goto(`/compare/${COURSE.id}/${course.id}`);
    await app.captureState(`compare-${stateName}`, 'compare.tabs.changes');
  }
});
