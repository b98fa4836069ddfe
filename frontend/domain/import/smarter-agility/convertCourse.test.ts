import { createSmarterAgilityText } from '@/dev/testing/importFixtures';

import { parseCourseImport } from '../parseCourseImport';

test('the properties are read, with the type from the settings', () => {
  const text = createSmarterAgilityText({
    course_type: 'Agility',
    type: 'Training',
    category: 'Small',
  });

  expect(parseCourseImport(text)).toMatchObject({
    courses: [
      {
        title: 'Friday league',
        type: 'jumping',
        grade: 'A2',
        judge: 'Søren Müller',
        club: 'Hill Farm',
        eventDate: '2027-03-05',
        labels: ['Training', 'Small'],
      },
    ],
    warnings: [],
  });
});

test('empty text fields import without a warning, under the fallback title', () => {
  const text = createSmarterAgilityText({ title: ' ', grade: null, designer: undefined, date: '' });

  expect(parseCourseImport(text)).toMatchObject({
    courses: [{ title: 'Imported course', grade: '', judge: '', eventDate: null }],
    warnings: [],
  });
});

test('a title over 80 characters is truncated with a warning', () => {
  expect(parseCourseImport(createSmarterAgilityText({ title: '🐕'.repeat(81) }))).toMatchObject({
    courses: [{ title: '🐕'.repeat(80) }],
    warnings: [{ code: 'textTruncated', limit: 80 }],
  });
});

test('an ambiguous date is omitted with a warning', () => {
  expect(parseCourseImport(createSmarterAgilityText({ date: '03/05/2027' }))).toMatchObject({
    courses: [{ eventDate: null }],
    warnings: [{ code: 'dateOmitted', value: '03/05/2027' }],
  });
});

test('an unknown course type is reported', () => {
  const text = createSmarterAgilityText({}, { course_type: 'A_X' });

  expect(parseCourseImport(text).warnings).toEqual([{ code: 'unknownCourseType', courseIndex: 0 }]);
});

test('lines, logos and figures are counted as omitted drawings', () => {
  const text = createSmarterAgilityText({}, { lines: [{}, {}], logos: [{}], handlers: { 7: {} } });

  expect(parseCourseImport(text).warnings).toMatchObject([{ code: 'drawingsOmitted', count: 4 }]);
});

test('notes are reported as omitted', () => {
  const text = createSmarterAgilityText({ info: 'Walk at nine' });

  expect(parseCourseImport(text).warnings).toMatchObject([{ code: 'notesOmitted' }]);
});

test('labels that differ only in case become one label', () => {
  const text = createSmarterAgilityText({ type: 'Open', category: 'OPEN' });

  expect(parseCourseImport(text).courses[0].labels).toEqual(['Open']);
});
