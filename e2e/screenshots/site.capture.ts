import { COURSE } from './support/courses';
import { test } from './support/fixtures';

test('missing pages and a second tab', async ({ app, page, context, openLibrary }) => {
  await openLibrary([]);
  await page.goto('/no-such-page');
  await app.captureState('site-page-not-found', 'common.notFound.title');
  await page.goto(`/course/${COURSE.id}`);
  await app.captureState('site-course-not-found', 'courses.notFound.title');

  await page.goto('about:blank');
  const activeTab = await context.newPage();
  await activeTab.goto('/settings');
  await activeTab.getByRole('radiogroup').waitFor();
  await page.bringToFront();
  await page.goto('/');
  await app.captureState('site-second-tab', 'tabs.title');
});

test('render error', async ({ app, page }) => {
  const malformedShare = { kind: 'full', course: { ...COURSE, numberSets: null } };
  await page.route(/\/shares\//, (route) => route.fulfill({ json: malformedShare }));
  await page.goto('/s/malformed-share');
  await app.captureState('site-crash', 'common.crash.title');
});
