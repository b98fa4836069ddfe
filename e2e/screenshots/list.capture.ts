import { randomUUID } from 'node:crypto';

import { COURSE, EXTREME_COURSES, SAMPLE_COURSES } from './support/courses';
import { test } from './support/fixtures';

const FULL_LIBRARY_SIZE = 2000;

test('first use', async ({ app, page, openLibrary }) => {
  await openLibrary([]);
  await app.captureState('list-empty', 'courses.empty.title');
  await page.goto('/deleted');
  await app.captureState('list-deleted-empty', 'courses.deleted.emptyTitle');
});

test('search, filters and sorting', async ({ app, page, openLibrary }) => {
  await openLibrary(SAMPLE_COURSES);
  await app.captureState('list-courses');
  await app.captureModal('list-sort', 'courses.sort.title');
  await app.captureModal('list-filter', 'courses.filters.facets.label');
  await app.getField('courses.search.label').fill('Crufts');
  await app.captureState('list-no-match', 'courses.search.noMatch');
  await app.pressControl('courses.search.showAll');
  await app.pressControl('courses.compare.start');
  await page.getByText(COURSE.title).click();
  await app.captureState('list-compare', 'courses.compare.pickTarget');
});

test('long text and deletion', async ({ app, page, openLibrary }) => {
  await openLibrary(Object.values(EXTREME_COURSES));
  await app.captureState('list-long-text');
  await app.captureModal('list-actions', 'courses.actions.open');
  await app.pressControl('courses.actions.open');
  await app.pressControl('common.delete');
  await app.captureState('list-delete-dialog', 'courses.actions.confirmDeleteTitle');
  await app.pressControl('common.delete');
  await app.captureState('list-after-deletion');
  await page.goto('/deleted');
  await app.captureState('list-deleted', 'courses.deleted.title');
});

test('hover and toast', async ({ app, page, openLibrary }) => {
  await openLibrary(SAMPLE_COURSES);
  await app.captureViewports('list-hover', () => page.getByText(COURSE.title).hover());
  await app.captureViewports('list-toast', async () => {
    await app.pressControl('courses.actions.open');
    await app.pressControl('courses.actions.duplicate');
    await app.waitForText('courses.actions.duplicated');
  });
});

test('2,000 courses', async ({ app, openLibrary }) => {
  const courses = Array.from({ length: FULL_LIBRARY_SIZE }, (_, index) => {
    const course = SAMPLE_COURSES[index % SAMPLE_COURSES.length];
    return { ...course, id: randomUUID(), title: `${course.title} (${index + 1})` };
  });
  await openLibrary(courses);
  await app.captureState('list-downloading');
  await app.waitForText('sync.notices.downloading', 'hidden');
  await app.captureState('list-full');
});
