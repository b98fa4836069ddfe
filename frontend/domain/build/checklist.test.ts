import {
  createFixtureId,
  createNumberedCourse,
  createObstacleFixture,
} from '@/dev/testing/courseFixtures';
import { getEntries } from '@/domain/course/getEntries';

import { countEquipment, listChecklistItems } from './checklist';

test('heavy obstacles come first and unnumbered ones follow the others of their kind', () => {
  const numberedCourse = createNumberedCourse([
    { kind: 'tyre' },
    { kind: 'jump' },
    { kind: 'dogWalk' },
  ]);
  const spareJump = createObstacleFixture({ id: createFixtureId(4) });
  const course = { ...numberedCourse, obstacles: [spareJump, ...numberedCourse.obstacles] };

  expect(listChecklistItems(course, 1)).toMatchObject([
    { obstacle: { kind: 'dogWalk' }, numbers: [3] },
    { obstacle: { kind: 'jump' }, numbers: [2] },
    { obstacle: { kind: 'jump' }, numbers: [] },
    { obstacle: { kind: 'tyre' }, numbers: [1] },
  ]);
});

test('ground markings come last', () => {
  const course = { ...createNumberedCourse([{ kind: 'start' }, { kind: 'hoop' }]), numberSets: [] };

  expect(listChecklistItems(course, 1).map(({ obstacle }) => obstacle.kind)).toEqual([
    'hoop',
    'start',
  ]);
});

test('an obstacle that is numbered twice is one item', () => {
  const course = createNumberedCourse([{ x: 5 }, { x: 15 }]);
  const [first, second] = getEntries(course, 1);
  const numberSets = [{ setNo: 1, entries: [first, second, { ...first, number: 3 }] }];

  expect(listChecklistItems({ ...course, numberSets }, 1)).toMatchObject([
    { numbers: [1, 3] },
    { numbers: [2] },
  ]);
});

test('equipment is counted by kind and by length to 0.1 m', () => {
  const { obstacles } = createNumberedCourse([
    { kind: 'jump' },
    { kind: 'tunnel', length: 3 },
    { kind: 'tunnel', length: 5 },
    { kind: 'tunnel', length: 4.98 },
    { kind: 'jump' },
  ]);

  expect(countEquipment(obstacles)).toMatchObject([
    { obstacle: { kind: 'tunnel', length: 5 }, count: 2 },
    { obstacle: { kind: 'tunnel', length: 3 }, count: 1 },
    { obstacle: { kind: 'jump' }, count: 2 },
  ]);
});
