import {
  createCourseFixture,
  createFixtureId,
  createNumberedCourse,
  createObstacleFixture,
} from '@/dev/testing/courseFixtures';
import { getImportRefusal } from '@/dev/testing/importFixtures';
import type { CoursePath } from '@/domain/course/types';
import type { ImportRefusal } from '@/domain/import/types';

import { serializeCourseFile } from './serializeCourseFile';

const JUMP = createObstacleFixture();
const ENTRY = { number: 1, obstacleId: JUMP.id, position: 'entry', turnDirection: 'auto' };

function getCourseRefusal(overrides: object): ImportRefusal | null {
  return getImportRefusal(
    serializeCourseFile([createCourseFixture({ obstacles: [JUMP], ...overrides })]),
  );
}

function createStroke(pointCount: number): CoursePath {
  return {
    setNo: 1,
    kind: 'judge',
    points: Array(pointCount).fill({ x: 1, y: 1 }),
    isManual: true,
  };
}

test.each([
  ['a title of 80 emoji', { title: '🐕'.repeat(80) }],
  ['a 30 ft ring', { width: 9.144, length: 9.144, obstacles: [] }],
  ['a centre 1 mm past the edge', { obstacles: [{ ...JUMP, x: 40.001 }] }],
  ['100 numbers', createNumberedCourse(Array(100).fill({}))],
  ['1,000 points of one path kind', { paths: [createStroke(500), createStroke(500)] }],
  ['29 February of a leap year', { eventDate: '2028-02-29' }],
  [
    'no optional field',
    { rules: undefined, underlayCourseId: undefined, editedAt: undefined, deletedAt: undefined },
  ],
])('a course with %s is accepted', (_description, overrides) => {
  expect(getCourseRefusal(overrides)).toBeNull();
});

test.each([
  ['title', { title: '' }],
  ['club', { club: 'a\0b' }],
  ['judge', { judge: 'a\uD83Db' }],
  ['grade', { grade: undefined }],
  ['length', { length: 40.5 }],
  ['eventDate', { eventDate: '2027-02-29' }],
  ['editedAt', { editedAt: '2027-03-01T25:00:00Z' }],
  ['activeSet', { activeSet: 1.5 }],
  ['obstacles.0.kind', { obstacles: [{ ...JUMP, kind: 'pool' }] }],
  ['obstacles.0.rotation', { obstacles: [{ ...JUMP, rotation: 360 }] }],
  ['obstacles.1.id', { obstacles: [JUMP, JUMP] }],
  ['numberSets.1.setNo', { numberSets: Array(2).fill({ setNo: 1, entries: [] }) }],
  [
    'numberSets.0.entries.0.number',
    { numberSets: [{ setNo: 1, entries: [{ ...ENTRY, number: 2 }] }] },
  ],
  ['numberSets.0.entries.0.obstacleId', createNumberedCourse([{ kind: 'start' }])],
])('an invalid %s is refused by its path', (field, overrides) => {
  expect(getCourseRefusal(overrides)).toEqual({ code: 'invalidField', field });
});

test.each([
  ['title', 80, { title: 'x'.repeat(81) }],
  ['labels', 20, { labels: Array(21).fill('trial') }],
  ['labels.0', 30, { labels: ['x'.repeat(31)] }],
  [
    'obstacles',
    200,
    {
      obstacles: Array.from({ length: 201 }, (_, index) => ({
        ...JUMP,
        id: createFixtureId(index),
      })),
    },
  ],
  ['numberSets.0.entries', 100, createNumberedCourse(Array(101).fill({}))],
  ['paths.1.points', 1000, { paths: [createStroke(500), createStroke(501)] }],
])('%s past its limit of %d is refused with the limit', (field, limit, overrides) => {
  expect(getCourseRefusal(overrides)).toEqual({ code: 'fieldLimitExceeded', field, limit });
});

test('an obstacle whose centre is outside the ring is refused', () => {
  expect(getCourseRefusal({ obstacles: [{ ...JUMP, y: 24.002 }] })).toEqual({
    code: 'obstacleOutsideRing',
    field: 'obstacles.0',
  });
});

test('an unknown field is refused, not dropped', () => {
  expect(getCourseRefusal({ surface: 'sand' })).toEqual({ code: 'unknownField', field: 'surface' });
});

test('a course over 1 MB is refused with the limit', () => {
  expect(getCourseRefusal({ paths: Array(20_000).fill(createStroke(0)) })).toEqual({
    code: 'courseTooLarge',
    limitMegabytes: 1,
  });
});
