import fc from 'fast-check';

import {
  COURSE_TYPES,
  DOG_SIZES,
  ENTRY_POSITIONS,
  TURN_DIRECTIONS,
  UNITS,
} from '@/domain/course/enumValues';
import { PATH_KINDS } from '@/domain/course/pathKinds';
import type {
  Course,
  CoursePath,
  CourseRules,
  NumberSet,
  Obstacle,
  RingSize,
} from '@/domain/course/types';
import { isNumberable, OBSTACLE_KINDS } from '@/domain/obstacles/obstacleSpecs';
import { RULE_SET_IDS } from '@/domain/rules/ruleSets';

import { createCourseFixture } from './courseFixtures';

function createDecimalArbitrary(min: number, max: number): fc.Arbitrary<number> {
  return fc
    .integer({ min: Math.ceil(min * 1000), max: Math.floor(max * 1000) })
    .map((value) => value / 1000);
}

/** Any storable code point, mixed with fragments that are significant to the importers. */
function createTextArbitrary(minLength: number, maxLength: number): fc.Arbitrary<string> {
  return fc.oneof(
    fc
      .string({ unit: 'binary', minLength, maxLength, size: 'max' })
      .filter((text) => !text.includes('\0')),
    fc.constantFrom('+++++++SAD', '"}]}', ' a\r\nb ', '\\', '\uFFFD', '\uFEFF', '<b>Cup</b>'),
  );
}

const timestampArbitrary = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

const pathArbitrary = fc.record<CoursePath>({
  setNo: fc.integer({ min: 1, max: 9 }),
  kind: fc.constantFrom(...PATH_KINDS),
  points: fc.array(
    fc.record({ x: createDecimalArbitrary(-5, 65), y: createDecimalArbitrary(-5, 45) }),
  ),
  isManual: fc.boolean(),
});

const rulesArbitrary = fc.record<CourseRules>({
  ruleSet: fc.constantFrom(...RULE_SET_IDS),
  minGap: fc.option(createDecimalArbitrary(0, 100)),
  maxGap: fc.option(createDecimalArbitrary(0, 100)),
  minLength: fc.option(createDecimalArbitrary(0, 1000)),
  maxLength: fc.option(createDecimalArbitrary(0, 1000)),
  dogSize: fc.constantFrom(...DOG_SIZES),
  speed: fc.option(createDecimalArbitrary(0.5, 10)),
});

function createObstaclesArbitrary(ringSize: RingSize): fc.Arbitrary<Obstacle[]> {
  const obstacleArbitrary = fc.record<Obstacle>({
    id: fc.uuid(),
    kind: fc.constantFrom(...OBSTACLE_KINDS),
    x: createDecimalArbitrary(0, ringSize.width),
    y: createDecimalArbitrary(0, ringSize.length),
    rotation: createDecimalArbitrary(0, 359.999),
    length: fc.option(createDecimalArbitrary(0.5, 12)),
    curve: fc.option(createDecimalArbitrary(-270, 270)),
  });
  return fc.uniqueArray(obstacleArbitrary, { selector: ({ id }) => id });
}

function createNumberSetsArbitrary(obstacles: Obstacle[]): fc.Arbitrary<NumberSet[]> {
  const numberableIds = obstacles.filter(({ kind }) => isNumberable(kind)).map(({ id }) => id);
  if (numberableIds.length === 0) return fc.constant([{ setNo: 1, entries: [] }]);

  const entryArbitrary = fc.record({
    obstacleId: fc.constantFrom(...numberableIds),
    position: fc.constantFrom(...ENTRY_POSITIONS),
    turnDirection: fc.constantFrom(...TURN_DIRECTIONS),
  });
  return fc.array(fc.array(entryArbitrary), { minLength: 1, maxLength: 9 }).map((entryLists) =>
    entryLists.map((entries, setIndex) => ({
      setNo: setIndex + 1,
      entries: entries.map((entry, entryIndex) => ({ ...entry, number: entryIndex + 1 })),
    })),
  );
}

const layoutArbitrary = fc
  .record({ width: createDecimalArbitrary(9.144, 60), length: createDecimalArbitrary(9.144, 40) })
  .chain((ringSize) =>
    createObstaclesArbitrary(ringSize).map((obstacles) => ({ ...ringSize, obstacles })),
  )
  .chain((layout) =>
    createNumberSetsArbitrary(layout.obstacles).map((numberSets) => ({
      ...layout,
      numberSets,
      activeSet: numberSets.length,
    })),
  );

const propertiesArbitrary = fc.record({
  id: fc.uuid(),
  title: createTextArbitrary(1, 80),
  units: fc.constantFrom(...UNITS),
  type: fc.constantFrom(...COURSE_TYPES),
  grade: createTextArbitrary(0, 80),
  height: fc.option(createDecimalArbitrary(0, 200)),
  club: createTextArbitrary(0, 80),
  event: createTextArbitrary(0, 80),
  eventDate: fc.option(timestampArbitrary.map((timestamp) => timestamp.slice(0, 10))),
  judge: createTextArbitrary(0, 80),
  labels: fc.array(createTextArbitrary(1, 30), { maxLength: 20 }),
  paths: fc.array(pathArbitrary),
  rules: rulesArbitrary,
  editedAt: fc.option(timestampArbitrary),
});

/** Generates courses that the server accepts, with every field varied. */
export const courseArbitrary: fc.Arbitrary<Course> = fc
  .tuple(propertiesArbitrary, layoutArbitrary)
  .map(([properties, layout]) => createCourseFixture({ ...properties, ...layout }));
