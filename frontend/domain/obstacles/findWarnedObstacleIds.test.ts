import fc from 'fast-check';

import { createFixtureId, createNumberedCourse } from '@/dev/testing/courseFixtures';
import { overrideObstacle } from '@/dev/testing/courseOverrides';
import type { Obstacle } from '@/domain/course/types';

import { findWarnedObstacleIds } from './findWarnedObstacleIds';
import { OBSTACLE_KINDS } from './obstacleSpecs';

type Case = [string, Partial<Obstacle>[]];

test.each<Case>([
  ['crossed jumps', [{}, { rotation: 90 }]],
  ['a jump under a dog walk', [{ kind: 'dogWalk' }, {}]],
  [
    'a tunnel across the end of a dog walk',
    [{ kind: 'dogWalk' }, { kind: 'tunnel', x: 15, rotation: 90 }],
  ],
  ['a tunnel under a seesaw', [{ kind: 'seesaw' }, { kind: 'tunnel', rotation: 90 }]],
  [
    'a barrel on the mouth of a bent tunnel',
    [
      { kind: 'tunnel', length: 6, curve: 180 },
      { kind: 'barrel', x: 11.9, y: 11.9 },
    ],
  ],
])('both obstacles get a warning for %s', (_name, obstacles) => {
  expect(findWarnedObstacleIds(createNumberedCourse(obstacles)).size).toBe(2);
});

test.each<Case>([
  ['jumps wing to wing', [{}, { y: 12.3 }]],
  ['parallel diagonal jumps', [{ rotation: 45 }, { x: 10.5, y: 10.5, rotation: 45 }]],
  [
    'a tunnel under the middle of a dog walk',
    [{ kind: 'dogWalk' }, { kind: 'tunnel', rotation: 90 }],
  ],
  [
    'a tunnel under the ramp of a dog walk',
    [{ kind: 'dogWalk' }, { kind: 'tunnel', x: 13.5, rotation: 60 }],
  ],
  ['a tunnel under an A-frame', [{ kind: 'tunnel', rotation: 90 }, { kind: 'aFrame' }]],
  [
    'a barrel inside the bend of a tunnel',
    [
      { kind: 'tunnel', length: 6, curve: 180 },
      { kind: 'barrel', y: 11.3 },
    ],
  ],
  ['a wing that touches the ring edge', [{ y: 1.15 }]],
])('there is no warning for %s', (_name, obstacles) => {
  expect(findWarnedObstacleIds(createNumberedCourse(obstacles)).size).toBe(0);
});

test('an obstacle that overhangs after the ring shrinks gets a warning', () => {
  const course = createNumberedCourse([{ y: 5 }, { y: 19 }]);
  findWarnedObstacleIds(course);

  expect([...findWarnedObstacleIds({ ...course, length: 20 })]).toEqual([createFixtureId(2)]);
});

test('the incremental result after a move and a removal equals a full analysis', () => {
  const obstacleArbitrary = fc.record({
    kind: fc.constantFrom(...OBSTACLE_KINDS),
    x: fc.nat(8),
    y: fc.nat(8),
    rotation: fc.nat(359),
  });
  const property = fc.property(
    fc.array(obstacleArbitrary),
    obstacleArbitrary,
    fc.nat(9),
    fc.nat(12),
    (placements, placement, movedIndex, removedIndex) => {
      const course = createNumberedCourse(placements);
      findWarnedObstacleIds(course);
      const obstacles = overrideObstacle(course, movedIndex, placement).obstacles.filter(
        (_, index) => index !== removedIndex,
      );

      const incrementalIds = findWarnedObstacleIds({ ...course, obstacles });

      const copiedObstacles = obstacles.map((obstacle) => ({ ...obstacle }));
      expect(incrementalIds).toEqual(
        findWarnedObstacleIds({ ...course, obstacles: copiedObstacles }),
      );
    },
  );

  fc.assert(property, { seed: 1 });
});
