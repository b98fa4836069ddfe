import { createObstacleFixture } from '@/dev/testing/courseFixtures';
import type { EntryPosition, Obstacle } from '@/domain/course/types';
import { roundToMillimetre } from '@/domain/units/conversion';

import { getObstacleEnds } from './getObstacleEnds';

/** The obstacle's centre is (10, 10). */
function describeEnds(overrides: Partial<Obstacle>, position?: EntryPosition): string[] {
  return getObstacleEnds(createObstacleFixture(overrides), position).map(
    ({ name, point }) => `${name} ${roundToMillimetre(point.x)} ${roundToMillimetre(point.y)}`,
  );
}

test('the wings of a jump are named as the dog sees them', () => {
  expect(describeEnds({ kind: 'jump' }, 'entry')).toEqual([
    'leftWing 10 11.15',
    'rightWing 10 8.85',
  ]);
});

test('the wings swap when the jump is taken in reverse', () => {
  expect(describeEnds({ kind: 'jump' }, 'exit')).toEqual([
    'leftWing 10 8.85',
    'rightWing 10 11.15',
  ]);
});

test('a plank taken in reverse is entered at its far end', () => {
  expect(describeEnds({ kind: 'aFrame', rotation: 90 }, 'exit')).toEqual([
    'entry 10 12.1',
    'exit 10 7.9',
  ]);
});

test('the mouths of a tunnel follow its bend', () => {
  const semicircle = { kind: 'tunnel', length: Math.PI * 1.5, curve: 180 } as const;

  expect(describeEnds(semicircle)).toEqual(['mouth 8.5 11.5', 'mouth 11.5 11.5']);
});

test('a one-way obstacle has an entry even without a number', () => {
  expect(describeEnds({ kind: 'seesaw' })).toEqual(['entry 8.15 10', 'exit 11.85 10']);
});

test('a barrel has no ends', () => {
  expect(describeEnds({ kind: 'barrel' })).toEqual([]);
});
