import { createCourseFixture, createNumberedCourse } from '@/dev/testing/courseFixtures';
import type { Obstacle } from '@/domain/course/types';

import { compareCourses, type ObstacleChange } from './compareCourses';

function compareObstacles(
  sources: Partial<Obstacle>[],
  targets: Partial<Obstacle>[],
): ObstacleChange[] {
  return compareCourses(createNumberedCourse(sources), createNumberedCourse(targets)).changes;
}

describe('thresholds', () => {
  test.each([
    [{ x: 10 }, { x: 10.1 }, 'unchanged'],
    [{ x: 0.3 }, { x: 0.4 }, 'unchanged'],
    [{ x: 20, y: 20 }, { x: 20.06, y: 20.08 }, 'unchanged'],
    [{ x: 20, y: 20 }, { x: 20.1, y: 20.001 }, 'moved'],
    [{ x: 10 }, { x: 10.101 }, 'moved'],
    [{ rotation: 0 }, { rotation: 5 }, 'unchanged'],
    [{ rotation: 3.3 }, { rotation: 8.3 }, 'unchanged'],
    [{ rotation: 0 }, { rotation: 5.1 }, 'moved'],
    [{ rotation: 359 }, { rotation: 1 }, 'unchanged'],
    [{ rotation: 1 }, { rotation: 359 }, 'unchanged'],
    [{ rotation: 357 }, { rotation: 3 }, 'moved'],
    [{ rotation: 0 }, { rotation: 180 }, 'moved'],
  ])('%j against %j is %s', (source, target, expectedStatus) => {
    expect(compareObstacles([source], [target])).toMatchObject([{ status: expectedStatus }]);
  });
});

describe('matching', () => {
  test('an id matches at any distance, before a nearer obstacle of the same kind', () => {
    const changes = compareObstacles(
      [{ id: 'a', x: 10, y: 10 }],
      [
        { id: 'b', x: 10, y: 10 },
        { id: 'a', x: 13, y: 14 },
      ],
    );

    expect(changes).toMatchObject([
      { status: 'moved', target: { id: 'a' }, distance: 5 },
      { status: 'added', target: { id: 'b' } },
    ]);
  });

  test.each([
    [10, 12, ['moved']],
    [2.4, 4.4, ['moved']],
    [10, 12.001, ['added', 'removed']],
    [10, 10, ['unchanged']],
  ])('jumps with different ids at x = %d and %d are %j', (sourceX, targetX, expectedStatuses) => {
    const changes = compareObstacles([{ id: 'a', x: sourceX }], [{ id: 'b', x: targetX }]);

    expect(changes.map(({ status }) => status)).toEqual(expectedStatuses);
  });

  test('different kinds never pair', () => {
    const changes = compareObstacles([{ kind: 'jump' }], [{ kind: 'wall' }]);

    expect(changes).toMatchObject([{ status: 'added' }, { status: 'removed' }]);
  });

  test('the nearest candidates pair first', () => {
    const changes = compareObstacles(
      [
        { id: 'a', x: 10 },
        { id: 'b', x: 12 },
      ],
      [{ id: 'c', x: 11.5 }],
    );

    expect(changes).toMatchObject([
      { status: 'moved', source: { id: 'b' }, distance: 0.5 },
      { status: 'removed', source: { id: 'a' } },
    ]);
  });

  test('of two equally near candidates, the first in the course pairs', () => {
    const changes = compareObstacles(
      [
        { id: 'a', x: 12 },
        { id: 'b', x: 10 },
      ],
      [{ id: 'c', x: 11 }],
    );

    expect(changes[0]).toMatchObject({ status: 'moved', source: { id: 'a' } });
  });
});

describe('shape', () => {
  const tunnel = { kind: 'tunnel', length: 5, curve: 0 } as const;

  test.each([{ curve: 90 }, { length: 6 }])('a tunnel given %j is changed', (shape) => {
    expect(compareObstacles([tunnel], [{ ...tunnel, ...shape }])).toMatchObject([
      { status: 'changed' },
    ]);
  });

  test('a tunnel that is moved and bent reports both', () => {
    const changes = compareObstacles([tunnel], [{ ...tunnel, x: 15, curve: 90 }]);

    expect(changes).toMatchObject([{ status: 'moved', isBendChanged: true }]);
  });

  test('a null length and curve equal the defaults', () => {
    const changes = compareObstacles([tunnel], [{ ...tunnel, length: null, curve: null }]);

    expect(changes).toMatchObject([{ status: 'unchanged' }]);
  });
});

test('changes are counted by status', () => {
  const sourceCourse = createNumberedCourse([{ x: 5 }, { x: 10 }, { x: 15 }, { id: 'a', x: 20 }]);
  const targetCourse = createNumberedCourse([{ x: 5 }, { x: 11 }, { x: 16 }, { id: 'b', x: 30 }]);

  expect(compareCourses(sourceCourse, targetCourse)).toMatchObject({
    counts: { moved: 2, changed: 0, added: 1, removed: 1, unchanged: 1 },
    hasObstacleDifferences: true,
  });
});

test('a different ring size is reported apart from obstacle differences', () => {
  const comparison = compareCourses(createCourseFixture(), createCourseFixture({ length: 20 }));

  expect(comparison).toMatchObject({ isRingResized: true, hasObstacleDifferences: false });
});
