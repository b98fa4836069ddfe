import { createSmarterAgilityText, getImportRefusal } from '@/dev/testing/importFixtures';
import { getEntries } from '@/domain/course/getEntries';

import { parseCourseImport } from '../parseCourseImport';

const JUMP_ID = 1;
const SEESAW_ID = 2;
const OBSTACLES = {
  jb: { [JUMP_ID]: { x: 100, y: 100, angle: 0 } },
  ss: { [SEESAW_ID]: { x: 300, y: 100, angle: -20 } },
};

function createNumber(text: number | string, oid: number, ocp = 'cp1'): object {
  return { text, oid, ocp };
}

function createNumberedText(numbers: Record<string, object[]>): string {
  return createSmarterAgilityText({}, { obstacles: OBSTACLES, numbers });
}

test('entries are ordered by number and keep the side of entry', () => {
  const [course] = parseCourseImport(createSmarterAgilityText()).courses;

  expect(getEntries(course, 1)).toMatchObject([
    { number: 1, obstacleId: course.obstacles[0].id, position: 'entry' },
    { number: 2, obstacleId: course.obstacles[1].id, position: 'exit' },
    { number: 3, obstacleId: course.obstacles[2].id, position: 'entry' },
  ]);
});

test('numbers with gaps and letters are sorted numerically and renumbered with a warning', () => {
  const n1 = [
    createNumber(10, JUMP_ID),
    createNumber('9b', JUMP_ID),
    createNumber('9a', JUMP_ID, 'cp2'),
  ];

  const { courses, warnings } = parseCourseImport(createNumberedText({ n1 }));

  expect(getEntries(courses[0], 1).map(({ position }) => position)).toEqual([
    'exit',
    'entry',
    'entry',
  ]);
  expect(warnings).toMatchObject([{ code: 'setRenumbered', setNo: 1 }]);
});

test('a number without an imported obstacle is omitted with a warning', () => {
  const n1 = [createNumber(1, JUMP_ID), createNumber(2, 99)];

  const { courses, warnings } = parseCourseImport(createNumberedText({ n1 }));

  expect(getEntries(courses[0], 1)).toHaveLength(1);
  expect(warnings).toMatchObject([{ code: 'numbersOmitted', setNo: 1, numberLabels: ['2'] }]);
});

test('an unknown side of entry is reported', () => {
  const { warnings } = parseCourseImport(
    createNumberedText({ n1: [createNumber(1, JUMP_ID, 'cp3')] }),
  );

  expect(warnings).toMatchObject([{ code: 'uncertainDirection', setNo: 1, number: 1 }]);
});

test('a one-way obstacle stored reversed is rotated by 180°', () => {
  const [course] = parseCourseImport(
    createNumberedText({ n1: [createNumber(1, SEESAW_ID, 'cp2')] }),
  ).courses;

  expect(course.obstacles[1]).toMatchObject({ kind: 'seesaw', rotation: 200 });
  expect(getEntries(course, 1)).toMatchObject([{ position: 'entry' }]);
});

test('a one-way obstacle taken from both sides is reported', () => {
  const n1 = [createNumber(1, SEESAW_ID), createNumber(2, SEESAW_ID, 'cp2')];

  const { warnings } = parseCourseImport(createNumberedText({ n1 }));

  expect(warnings).toMatchObject([{ code: 'uncertainDirection', setNo: 1, number: 2 }]);
});

test('the first set that holds numbers becomes the active set', () => {
  const [course] = parseCourseImport(
    createNumberedText({ n1: [], n3: [createNumber(1, JUMP_ID)] }),
  ).courses;

  expect(course).toMatchObject({ activeSet: 3, numberSets: [{ setNo: 3 }] });
});

test('a set beyond the ninth is omitted with a warning', () => {
  expect(parseCourseImport(createNumberedText({ n10: [createNumber(1, JUMP_ID)] }))).toMatchObject({
    courses: [{ numberSets: [{ setNo: 1, entries: [] }] }],
    warnings: [{ code: 'numberSetsOmitted', count: 1 }],
  });
});

test('more than 100 numbers in a set are refused with the limit', () => {
  const n1 = Array.from({ length: 101 }, (_, index) => createNumber(index + 1, JUMP_ID));

  expect(getImportRefusal(createNumberedText({ n1 }))).toEqual({
    code: 'tooManyNumbers',
    limit: 100,
  });
});
