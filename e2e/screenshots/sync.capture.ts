import { requestApi } from '../support/api';
import { COURSE, NESTED_COURSE, SAMPLE_COURSES } from './support/courses';
import {
  corruptCourseWrites,
  failRequests,
  simulateFullStorage,
  stallRequests,
} from './support/faults';
import { test } from './support/fixtures';

const COURSES_URL_PATTERN = /\/courses(\?|$)/;

test('first sync', async ({ app, page, openLibrary }) => {
  await stallRequests(page, COURSES_URL_PATTERN);
  await openLibrary([]);
  await app.captureState('sync-loading');
  await failRequests(page, COURSES_URL_PATTERN);
  await page.reload();
  await app.captureState('sync-failed', 'sync.notices.failed');
});

test('offline edit and conflict', async ({ app, page, context, account, openLibrary }) => {
  await openLibrary(SAMPLE_COURSES);
  await page.getByText(COURSE.title).click();
  await app.waitForText('editor.modes.select');
  await context.setOffline(true);
  await app.pressControl('editor.sets.add');
  await app.pressControl('common.back');
  await app.captureState('sync-offline', 'sync.states.pending');
  await app.captureModal('sync-offline-share', 'courses.actions.open', 'common.share');
  await app.pressControl('settings.title');
  await app.captureModal('sync-offline-sign-out', 'settings.signOut.action');
  await app.pressControl('common.back');

  const body = { ...NESTED_COURSE, id: COURSE.id, underlayCourseId: null, baseVersion: 1 };
  await requestApi('PUT', `/courses/${COURSE.id}`, { account, body });
  await context.setOffline(false);
  await app.captureState('sync-conflict-list', 'sync.notices.conflicts_one');
  await page.goto(`/course/${COURSE.id}`);
  await app.captureState('sync-conflict-editor', 'editor.notices.conflict');
  await app.pressControl('sync.notices.resolve');
  await app.captureState('sync-conflict', 'sync.conflict.title');
  await page.goto(`/course/${NESTED_COURSE.id}/conflict`);
  await app.captureState('sync-conflict-resolved', 'sync.conflict.resolvedTitle');
});

test('failed save', async ({ app, page, openLibrary }) => {
  await openLibrary([COURSE]);
  await page.getByText(COURSE.title).click();
  await simulateFullStorage(page);
  await app.pressControl('editor.sets.add');
  await app.captureState('sync-save-failed-editor', 'editor.notices.saveFailed');
  await app.pressControl('common.back');
  await app.captureState('sync-save-failed-list', 'sync.notices.writeFailed_one');
});

test('unreadable record and expired sign-in', async ({ app, page, openLibrary }) => {
  await openLibrary([COURSE, NESTED_COURSE]);
  await page.getByText(COURSE.title).click();
  await corruptCourseWrites(page, COURSE.id);
  const uploadPromise = page.waitForResponse(new RegExp(`/courses/${COURSE.id}$`));
  await app.pressControl('editor.sets.add');
  await uploadPromise;
  await stallRequests(page, COURSES_URL_PATTERN);
  await page.goto('/');
  await app.captureState('sync-unreadable', 'sync.notices.unreadable_one');

  await failRequests(page, /\/courses|\/auth\/refresh/, 401);
  await page.reload();
  await app.captureState('sync-session-expired', 'auth.sessionExpired');
});
