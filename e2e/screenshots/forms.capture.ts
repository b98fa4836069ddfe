import { COURSE, LONG_TEXT_COURSE } from './support/courses';
import { test } from './support/fixtures';

test('new course', async ({ app, openLibrary }) => {
  await openLibrary([COURSE]);
  await app.pressControl('courses.newCourse');
  await app.captureState('forms-new-course', 'courses.fields.type');
  await app.pressControl('courses.create');
  await app.getField('courses.fields.width').fill('999');
  await app.captureState('forms-new-course-invalid', 'courses.errors.titleRequired');
  await app.getField('courses.fields.title').fill('Club night');
  await app.captureModal('forms-new-course-discard', 'common.back');
});

test('properties', async ({ app, page, openLibrary }) => {
  await openLibrary([COURSE, LONG_TEXT_COURSE]);
  await page.goto(`/course/${LONG_TEXT_COURSE.id}/properties`);
  await app.captureState('forms-properties-long-text', 'courses.fields.type');
  await page.goto(`/course/${COURSE.id}/properties`);
  await app.captureState('forms-properties', 'courses.fields.type');
  await app.captureModal('forms-date', 'courses.date.label');
  await app.getField('courses.fields.width').fill('30');
  await app.pressControl('common.save');
  await app.captureState('forms-properties-invalid', 'courses.errors.checkFields');
  await app.captureModal('forms-discard-dialog', 'common.back');
});
