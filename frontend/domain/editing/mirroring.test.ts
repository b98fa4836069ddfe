import { createFixtureId, createNumberedCourse } from '@/dev/testing/courseFixtures';
import { getEntries } from '@/domain/course/getEntries';
import { setTurnDirection } from '@/domain/numbering/passageOptions';

import { flipObstacles, mirrorCourse } from './mirroring';

const IDS = [1, 2].map(createFixtureId);
const COURSE = createNumberedCourse([
  { x: 10, y: 8, rotation: 30 },
  { kind: 'tunnel', x: 20, y: 12, rotation: 0, length: 5, curve: 90 },
]);
const COURSE_WITH_TURNS = setTurnDirection(setTurnDirection(COURSE, 1, 1, 'left'), 1, 2, 'left');

test('a flip in x mirrors position, direction and tunnel bend', () => {
  expect(flipObstacles(COURSE, IDS, 'x').obstacles).toMatchObject([
    { x: 20, y: 8, rotation: 150, curve: null },
    { x: 10, y: 12, rotation: 180, curve: -90 },
  ]);
});

test('a flip in y mirrors position, direction and tunnel bend', () => {
  expect(flipObstacles(COURSE, IDS, 'y').obstacles).toMatchObject([
    { x: 10, y: 12, rotation: 330 },
    { x: 20, y: 8, rotation: 0, curve: -90 },
  ]);
});

test('a flip swaps the turn side of the flipped obstacles only', () => {
  const course = flipObstacles(COURSE_WITH_TURNS, [IDS[0]], 'x');

  expect(getEntries(course, 1)).toMatchObject([
    { turnDirection: 'right' },
    { turnDirection: 'left' },
  ]);
});

test('mirrorCourse mirrors obstacles, turn sides and drawn paths around the middle of the ring', () => {
  const points = [
    { x: 1, y: 2 },
    { x: 5, y: 6 },
  ];

  const course = mirrorCourse(
    { ...COURSE_WITH_TURNS, paths: [{ setNo: 1, kind: 'judge', points, isManual: true }] },
    'x',
  );

  expect(course).toMatchObject({
    obstacles: [
      { x: 30, y: 8, rotation: 150 },
      { x: 20, y: 12, curve: -90 },
    ],
    numberSets: [{ entries: [{ turnDirection: 'right' }, { turnDirection: 'right' }] }],
    paths: [
      {
        points: [
          { x: 39, y: 2 },
          { x: 35, y: 6 },
        ],
      },
    ],
  });
});
