import { createNumberedCourse } from '@/dev/testing/courseFixtures';
import { overrideEntry, overrideObstacle } from '@/dev/testing/courseOverrides';
import type { Course, ObstacleKind } from '@/domain/course/types';
import { mirrorCourse } from '@/domain/editing/mirroring';
import { removeNumber } from '@/domain/numbering/entries';
import { reverseNumberSet } from '@/domain/numbering/numberSets';
import { isNumberable, OBSTACLE_KINDS } from '@/domain/obstacles/obstacleSpecs';
import { insertControlPoint } from '@/domain/path/manualDogPath';

import { checkCourse } from './checkCourse';

/** A jump, an obstacle of `kind` and a jump in a line, 10 m apart, with a slightly bent first leg. */
function createManualCourse(kind: ObstacleKind): Course {
  const course = createNumberedCourse([{ x: 5 }, { kind, x: 15 }, { x: 25 }]);
  return insertControlPoint(course, 1, { x: 7, y: 10.5 });
}

test.each(OBSTACLE_KINDS.filter(isNumberable))('a manual path that takes a %s passes', (kind) => {
  expect(checkCourse(createManualCourse(kind), 1)).toEqual([]);
});

test('a mirrored manual path passes', () => {
  expect(checkCourse(mirrorCourse(createManualCourse('seesaw'), 'x'), 1)).toEqual([]);
});

test('a jump that is moved but still under the manual path passes', () => {
  expect(checkCourse(overrideObstacle(createManualCourse('jump'), 1, { y: 10.5 }), 1)).toEqual([]);
});

test.each(['jump', 'dogWalk', 'barrel', 'table'] as const)(
  'a %s that is moved off the manual path is reported',
  (kind) => {
    const course = overrideObstacle(createManualCourse(kind), 1, { y: 14 });

    expect(checkCourse(course, 1)).toMatchObject([
      { code: 'manualPathMissesObstacle', number: 2, kind },
    ]);
  },
);

test('a jump that is numbered from the other side than the manual path is reported', () => {
  const course = overrideEntry(createManualCourse('jump'), 2, { position: 'exit' });

  expect(checkCourse(course, 1)).toMatchObject([{ code: 'manualPathMissesObstacle', number: 2 }]);
});

test('a reversed manual path over obstacles that are taken either way passes', () => {
  expect(checkCourse(reverseNumberSet(createManualCourse('aFrame'), 1), 1)).toEqual([]);
});

test('a reversed manual path that runs backwards over the seesaw is reported', () => {
  expect(checkCourse(reverseNumberSet(createManualCourse('seesaw'), 1), 1)).toMatchObject([
    { code: 'manualPathMissesObstacle', number: 2 },
  ]);
});

test('a manual path that continues to a removed last number is reported', () => {
  expect(checkCourse(removeNumber(createManualCourse('jump'), 1, 3), 1)).toMatchObject([
    { code: 'manualPathOverrunsNumbers', distance: expect.closeTo(10) },
  ]);
});
