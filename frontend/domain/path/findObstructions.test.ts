import {
  createFixtureId,
  createNumberedCourse,
  createObstacleFixture,
} from '@/dev/testing/courseFixtures';

import { buildDogPath } from './buildDogPath';
import { findObstructions } from './findObstructions';
import { getPassages } from './getPassages';

const TABLE_ON_LEG = createObstacleFixture({ id: createFixtureId(3), kind: 'table', x: 15 });
const DISTANT_TABLE = { ...TABLE_ON_LEG, y: 20 };

test.each([
  ['moved onto', [DISTANT_TABLE], [TABLE_ON_LEG], [TABLE_ON_LEG]],
  ['moved off', [TABLE_ON_LEG], [DISTANT_TABLE], []],
  ['added to', [], [TABLE_ON_LEG], [TABLE_ON_LEG]],
  ['removed from', [TABLE_ON_LEG], [], []],
])(
  'a table %s an unchanged leg updates its obstructions',
  (_change, initialTables, tables, expectedObstructions) => {
    const course = createNumberedCourse([{ x: 10 }, { x: 20 }]);
    const [from, to] = getPassages(course, 1);
    const [leg] = buildDogPath(course, 1).legs;
    findObstructions(leg, from, to, [...course.obstacles, ...initialTables]);

    const obstructions = findObstructions(leg, from, to, [...course.obstacles, ...tables]);

    expect(obstructions).toEqual(expectedObstructions);
  },
);
