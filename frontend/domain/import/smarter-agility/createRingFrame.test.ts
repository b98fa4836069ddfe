import { createSmarterAgilityText, getImportRefusal } from '@/dev/testing/importFixtures';

import { parseCourseImport } from '../parseCourseImport';

test('positions become metres from the bottom-left corner and angles are negated', () => {
  const [course] = parseCourseImport(createSmarterAgilityText()).courses;

  expect(course).toMatchObject({ units: 'm', width: 30, length: 20 });
  expect(course.obstacles[0]).toMatchObject({ x: 5, y: 17, rotation: 330 });
});

test('a tall ring is rotated a quarter turn anticlockwise', () => {
  const { courses, warnings } = parseCourseImport(
    createSmarterAgilityText({ length: 24, width: 50 }),
  );

  expect(courses[0]).toMatchObject({ width: 50, length: 24 });
  expect(courses[0].obstacles[0]).toMatchObject({ x: 3, y: 5, rotation: 60 });
  expect(warnings).toMatchObject([{ code: 'ringRotated' }]);
});

test('ring sides stored as strings are read as numbers', () => {
  const text = createSmarterAgilityText({ length: '30.5', width: '20' });

  expect(parseCourseImport(text).courses).toMatchObject([{ width: 30.5, length: 20 }]);
});

test.each([
  [{ units: 'F' }, { code: 'unsupportedUnits', value: 'F' }],
  [{ origin: 'CB' }, { code: 'unsupportedOrigin', value: 'CB' }],
  [{ padding: { top: 2, left: 0 } }, { code: 'unsupportedPadding' }],
  [{ length: 61 }, { code: 'unsupportedRingSize', width: 61, length: 20 }],
  [
    { length: 41, width: 45 },
    { code: 'unsupportedRingSize', width: 45, length: 41 },
  ],
  [{ width: 8 }, { code: 'unsupportedRingSize', width: 30, length: 8 }],
  [{ width: null }, { code: 'invalidField', field: 'width' }],
])('a ring with %j is refused with its cause', (fields, expectedRefusal) => {
  expect(getImportRefusal(createSmarterAgilityText(fields))).toEqual(expectedRefusal);
});
