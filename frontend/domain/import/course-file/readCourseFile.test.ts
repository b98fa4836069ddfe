import courseFileV1 from '@/dev/testing/course-file-v1.json';
import { createCourseFixture, createFixtureId } from '@/dev/testing/courseFixtures';
import { getImportRefusal } from '@/dev/testing/importFixtures';

import { parseCourseImport } from '../parseCourseImport';
import { serializeCourseFile } from './serializeCourseFile';

const VERSION_1_TEXT = JSON.stringify(courseFileV1, null, 2);

// Users keep their exported files, so course-file-v1.json must never be updated to a newer format.
test('a version 1 file opens with all its content', () => {
  expect(parseCourseImport(VERSION_1_TEXT)).toEqual({
    courses: [{ ...courseFileV1.courses[0], id: expect.any(String) }],
    warnings: [],
  });
});

test('a BOM, CRLF and words around the JSON are ignored', () => {
  const text = `\uFEFFHi {Anna},\n${VERSION_1_TEXT}\nSent from my phone`.replaceAll('\n', '\r\n');

  expect(parseCourseImport(text).courses).toMatchObject([{ title: 'Übung am Dienstag' }]);
});

test.each([
  ['reply quotes', VERSION_1_TEXT.replace(/^/gm, '> > ')],
  ['indentation of no-break spaces', VERSION_1_TEXT.replace(/^ /gm, '\u00A0')],
])('a file with %s imports with all its content', (_description, text) => {
  expect(parseCourseImport(text).courses).toEqual([
    { ...courseFileV1.courses[0], id: expect.any(String) },
  ]);
});

test('each course gets a new id, also where the file repeats one', () => {
  const course = createCourseFixture();

  const { courses } = parseCourseImport(serializeCourseFile([course, course]));

  expect(new Set([course.id, courses[0].id, courses[1].id]).size).toBe(3);
});

test('an underlay reference follows its course to the new id', () => {
  const text = serializeCourseFile([
    createCourseFixture({ id: createFixtureId(1), underlayCourseId: createFixtureId(2) }),
    createCourseFixture({ id: createFixtureId(2) }),
  ]);

  const [course, underlayCourse] = parseCourseImport(text).courses;

  expect(course.underlayCourseId).toBe(underlayCourse.id);
});

test('an underlay reference to a course outside the file is cleared', () => {
  const text = serializeCourseFile([createCourseFixture({ underlayCourseId: createFixtureId(2) })]);

  expect(parseCourseImport(text).courses[0].underlayCourseId).toBeNull();
});

test('a course marked as deleted imports as a visible course', () => {
  const text = serializeCourseFile([
    createCourseFixture({ deletedAt: '2027-03-01T10:00:00.000Z' }),
  ]);

  expect(parseCourseImport(text).courses[0].deletedAt).toBeNull();
});

test.each([
  '2027-03-01T18:30:00Z',
  '2027-03-02T00:00:00.000+05:30',
  '2027-03-01 18:30:00.000000+0000',
])('editedAt %s is converted to UTC', (editedAt) => {
  const text = serializeCourseFile([createCourseFixture({ editedAt })]);

  expect(parseCourseImport(text).courses[0].editedAt).toBe('2027-03-01T18:30:00.000Z');
});

test('a library of 2,000 courses imports whole and in order', () => {
  const titles = Array.from({ length: 2000 }, (_, index) => `Course ${index}`);
  const text = serializeCourseFile(titles.map((title) => createCourseFixture({ title })));

  expect(parseCourseImport(text).courses.map(({ title }) => title)).toEqual(titles);
});

test('an invalid course is skipped with its cause and the others import', () => {
  const text = serializeCourseFile([
    createCourseFixture({ title: 'Valid' }),
    createCourseFixture({ title: 'Too wide', width: 61 }),
  ]);

  expect(parseCourseImport(text)).toMatchObject({
    courses: [{ title: 'Valid' }],
    warnings: [
      {
        code: 'courseSkipped',
        courseNumber: 2,
        title: 'Too wide',
        refusal: { code: 'invalidField', field: 'width' },
      },
    ],
  });
});

test('a file that holds a course of a newer schemaVersion is refused with that version', () => {
  const text = serializeCourseFile([
    createCourseFixture(),
    createCourseFixture({ schemaVersion: 2 }),
  ]);

  expect(getImportRefusal(text)).toEqual({ code: 'newerSchemaVersion', schemaVersion: 2 });
});

test.each([
  ['a file without courses', serializeCourseFile([]), 'noCourses'],
  ['a truncated file', VERSION_1_TEXT.slice(0, 900), 'corruptData'],
  ['a file with a wrapped title', VERSION_1_TEXT.replace(' am ', '\nam '), 'corruptData'],
  ['a file with typographic quotes', VERSION_1_TEXT.replaceAll('"', '”'), 'corruptData'],
  ['a file saved as Windows-1252', VERSION_1_TEXT.replace('Ü', '\uFFFD'), 'unsupportedEncoding'],
])('%s is refused with its cause', (_description, text, expectedCode) => {
  expect(getImportRefusal(text)).toEqual({ code: expectedCode });
});
