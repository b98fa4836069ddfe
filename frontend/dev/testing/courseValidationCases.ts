import type { Course, CoursePath } from '@/domain/course/types';
import type { ImportRefusal } from '@/domain/import/types';

import { createCourseFixture, createNumberedCourse, createObstacleFixture } from './courseFixtures';

const JUMP = createObstacleFixture();
const ENTRY = { number: 1, obstacleId: JUMP.id, position: 'entry', turnDirection: 'auto' };

function createStroke(pointCount: number, overrides: Partial<CoursePath> = {}): CoursePath {
  const points = Array(pointCount).fill({ x: 1, y: 1 });
  return { setNo: 1, kind: 'judge', points, isManual: true, ...overrides };
}

function createFieldRefusal(field: string): ImportRefusal {
  return { code: 'invalidField', field };
}

function createLimitRefusal(field: string, limit: number): ImportRefusal {
  return { code: 'fieldLimitExceeded', field, limit };
}

/** Applies the `overrides` of a case to a 40 x 24 m course with one jump. */
export function createCaseCourse(overrides: object): Course {
  return createCourseFixture({ obstacles: [JUMP], ...overrides });
}

/** Courses that both the importer and the server must accept. */
export const VALID_COURSE_CASES: [description: string, overrides: object][] = [
  ['a title of 80 emoji', { title: '🐕'.repeat(80) }],
  ['a 30 ft ring', { width: 9.144, length: 9.144, obstacles: [] }],
  ['a centre 1 mm past the edge', { obstacles: [{ ...JUMP, x: 40.001 }] }],
  ['100 numbers', createNumberedCourse(Array(100).fill({}))],
  ['unsorted numbers', { numberSets: [{ setNo: 1, entries: [{ ...ENTRY, number: 2 }, ENTRY] }] }],
  ['an active set that is not stored', { activeSet: 9 }],
  [
    '1,000 points for each path kind and set',
    {
      paths: [
        createStroke(500),
        createStroke(500),
        createStroke(1000, { kind: 'handler' }),
        createStroke(1000, { setNo: 2 }),
      ],
    },
  ],
  ['29 February of a leap year', { eventDate: '2028-02-29' }],
];

/** Courses that both must refuse, each with the importer's refusal. */
export const INVALID_COURSE_CASES: [description: string, overrides: object, ImportRefusal][] = [
  ['an unknown field', { surface: 'sand' }, { code: 'unknownField', field: 'surface' }],
  ['a NUL character', { club: 'a\0b' }, createFieldRefusal('club')],
  ['a lone surrogate', { judge: 'a\uD83Db' }, createFieldRefusal('judge')],
  ['29 February of a common year', { eventDate: '2027-02-29' }, createFieldRefusal('eventDate')],
  ['an edit in hour 25', { editedAt: '2027-03-01T25:00:00Z' }, createFieldRefusal('editedAt')],
  ['an edit in year 0', { editedAt: '0000-03-01T10:00:00Z' }, createFieldRefusal('editedAt')],
  ['a repeated obstacle id', { obstacles: [JUMP, JUMP] }, createFieldRefusal('obstacles.1.id')],
  [
    'a centre 2 mm past the edge',
    { obstacles: [{ ...JUMP, y: 24.002 }] },
    { code: 'obstacleOutsideRing', field: 'obstacles.0' },
  ],
  [
    'a repeated setNo',
    { numberSets: Array(2).fill({ setNo: 1, entries: [] }) },
    createFieldRefusal('numberSets.1.setNo'),
  ],
  [
    'a gap in its numbers',
    { numberSets: [{ setNo: 1, entries: [{ ...ENTRY, number: 2 }] }] },
    createFieldRefusal('numberSets.0.entries.0.number'),
  ],
  [
    'a number on a missing obstacle',
    { obstacles: [], numberSets: [{ setNo: 1, entries: [ENTRY] }] },
    createFieldRefusal('numberSets.0.entries.0.obstacleId'),
  ],
  ...(['start', 'finish', 'handlerArea'] as const).map((kind): [string, object, ImportRefusal] => [
    `a numbered ${kind}`,
    createNumberedCourse([{ kind }]),
    createFieldRefusal('numberSets.0.entries.0.obstacleId'),
  ]),
  ['a title of 81 characters', { title: 'x'.repeat(81) }, createLimitRefusal('title', 80)],
  [
    '101 numbers',
    createNumberedCourse(Array(101).fill({})),
    createLimitRefusal('numberSets.0.entries', 100),
  ],
  [
    '1,001 points of one path kind',
    { paths: [createStroke(500), createStroke(501)] },
    createLimitRefusal('paths.1.points', 1000),
  ],
];
