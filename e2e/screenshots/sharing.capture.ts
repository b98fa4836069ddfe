import { requestApi, seedCourse } from '../support/api';
import { COURSE, LONG_TEXT_COURSE } from './support/courses';
import { failRequests, stallRequests } from './support/faults';
import { test } from './support/fixtures';

const SHARES_URL_PATTERN = /\/shares\//;
const SHARES = [
  { stateName: 'full', kind: 'full', course: COURSE },
  { stateName: 'long-text', kind: 'full', course: LONG_TEXT_COURSE },
  { stateName: 'crew', kind: 'crew', course: COURSE },
];

test('share sheet', async ({ app, openLibrary }) => {
  await openLibrary([COURSE]);
  await app.pressControl('courses.actions.open');
  await app.pressControl('common.share');
  await app.captureState('sharing-no-link', 'sharing.link.create');
  await app.pressControl('sharing.link.create');
  await app.captureState('sharing-link', 'sharing.revoke.open');
  await app.captureModal('sharing-revoke-dialog', 'sharing.revoke.open');
  await app.pressControl('sharing.tabs.file');
  await app.captureState('sharing-file');
});

test('public page', async ({ app, page, account }) => {
  for (const course of [COURSE, LONG_TEXT_COURSE]) await seedCourse(account, course);
  for (const { stateName, kind, course } of SHARES) {
    const response = await requestApi('PUT', `/courses/${course.id}/shares/${kind}`, { account });
    const { token } = await response.json();
    await page.goto(`/s/${token}`);
    await app.captureState(`sharing-page-${stateName}`, 'courses.actions.build');
  }

  await failRequests(page, SHARES_URL_PATTERN);
  await page.reload();
  await app.captureState('sharing-page-stale', 'sharing.page.stale');
  await app.pressControl('courses.actions.build');
  await app.captureState('sharing-build-stale', 'sharing.page.stale');
  await page.unroute(SHARES_URL_PATTERN);

  await requestApi('DELETE', `/courses/${COURSE.id}/shares/crew`, { account });
  await page.reload();
  await app.captureState('sharing-page-revoked', 'sharing.page.revokedTitle');
  await failRequests(page, SHARES_URL_PATTERN);
  await page.reload();
  await app.captureState('sharing-page-failed', 'sharing.page.loadFailed');
  await stallRequests(page, SHARES_URL_PATTERN);
  await page.reload();
  await app.captureState('sharing-page-loading', 'sharing.page.loading');
});
