import { createCourseFixture, createNumberedCourse } from '@/dev/testing/courseFixtures';
import { getEntries } from '@/domain/course/getEntries';
import type { Course } from '@/domain/course/types';
import { EditRefusedError } from '@/domain/editing/EditRefusedError';

import {
  addNumberSet,
  clearNumberSet,
  copyNumberSet,
  deleteNumberSet,
  reverseNumberSet,
} from './numberSets';
import { setTurnDirection } from './passageOptions';

const POINTS = [
  { x: 1, y: 1 },
  { x: 9, y: 9 },
];
const COURSE = createNumberedCourse(
  [{ id: 'jump' }, { id: 'barrel', kind: 'barrel' }, { id: 'seesaw', kind: 'seesaw' }],
  {
    paths: [
      { setNo: 1, kind: 'dog', points: POINTS, isManual: true },
      { setNo: 1, kind: 'judge', points: POINTS, isManual: true },
    ],
  },
);

function createCourseWithSets(setNumbers: number[]): Course {
  return createCourseFixture({ numberSets: setNumbers.map((setNo) => ({ setNo, entries: [] })) });
}

test('a new set takes the lowest free number and becomes active', () => {
  expect(addNumberSet(createCourseWithSets([1, 3]))).toMatchObject({
    activeSet: 2,
    numberSets: [{ setNo: 1 }, { setNo: 2 }, { setNo: 3 }],
  });
});

test('adding a set keeps an active set that was not stored yet', () => {
  expect(addNumberSet(createCourseWithSets([])).numberSets).toMatchObject([
    { setNo: 1 },
    { setNo: 2 },
  ]);
});

test('a tenth set is refused', () => {
  expect(() => addNumberSet(createCourseWithSets([1, 2, 3, 4, 5, 6, 7, 8, 9]))).toThrow(
    new EditRefusedError('numberSetCount', 9),
  );
});

test('a copied set has the entries and paths of its source', () => {
  const course = copyNumberSet(COURSE, 1);

  expect(getEntries(course, 2)).toEqual(getEntries(COURSE, 1));
  expect(course.paths.slice(2)).toMatchObject([
    { setNo: 2, kind: 'dog' },
    { setNo: 2, kind: 'judge' },
  ]);
});

test('a reversed set runs the same line backwards, except over one-way obstacles', () => {
  const course = setTurnDirection(setTurnDirection(COURSE, 1, 1, 'left'), 1, 2, 'left');

  expect(getEntries(reverseNumberSet(course, 1), 1)).toEqual([
    { number: 1, obstacleId: 'seesaw', position: 'entry', turnDirection: 'auto' },
    { number: 2, obstacleId: 'barrel', position: 'center', turnDirection: 'right' },
    { number: 3, obstacleId: 'jump', position: 'exit', turnDirection: 'auto' },
  ]);
});

test.each(['dog', 'judge'])('reversing a set reverses its drawn %s path', (kind) => {
  const { paths } = reverseNumberSet(COURSE, 1);

  expect(paths.find((path) => path.kind === kind)?.points).toEqual([
    { x: 9, y: 9 },
    { x: 1, y: 1 },
  ]);
});

test('a cleared set keeps only its strokes', () => {
  const course = clearNumberSet(COURSE, 1);

  expect(getEntries(course, 1)).toEqual([]);
  expect(course.paths.filter((path) => path.isManual)).toMatchObject([{ kind: 'judge' }]);
});

test('deleting the active set removes its paths and activates the preceding set', () => {
  expect(deleteNumberSet(copyNumberSet(COURSE, 1), 2)).toEqual(COURSE);
});

test('the only set cannot be deleted', () => {
  expect(deleteNumberSet(COURSE, 1)).toBe(COURSE);
});
