import type { Course, CourseRules, NumberEntry, Obstacle } from '@/domain/course/types';

import { createObstacleFixture } from './courseFixtures';

/** Replaces the number sets by set 1, with one forward entry for each of `steps`. */
export function replaceSequence(
  course: Course,
  steps: (Partial<NumberEntry> & { obstacleIndex: number })[],
): Course {
  const entries = steps.map(({ obstacleIndex, ...overrides }, index): NumberEntry => ({
    number: index + 1,
    obstacleId: course.obstacles[obstacleIndex].id,
    position: 'entry',
    turnDirection: 'auto',
    ...overrides,
  }));
  return { ...course, numberSets: [{ setNo: 1, entries }] };
}

/** Overrides fields of entry `number` in set 1, which must be the only set. */
export function overrideEntry(
  course: Course,
  number: number,
  overrides: Partial<NumberEntry>,
): Course {
  const entries = course.numberSets[0].entries.map((entry) =>
    entry.number === number ? { ...entry, ...overrides } : entry,
  );
  return { ...course, numberSets: [{ setNo: 1, entries }] };
}

export function overrideObstacle(
  course: Course,
  obstacleIndex: number,
  overrides: Partial<Obstacle>,
): Course {
  const obstacles = course.obstacles.map((obstacle, index) =>
    index === obstacleIndex ? { ...obstacle, ...overrides } : obstacle,
  );
  return { ...course, obstacles };
}

export function overrideRules(course: Course, overrides: Partial<CourseRules>): Course {
  return { ...course, rules: { ...course.rules, ...overrides } };
}

/** The added obstacle has the id 'unnumbered'. */
export function addUnnumberedObstacle(course: Course, overrides: Partial<Obstacle>): Course {
  return {
    ...course,
    obstacles: [...course.obstacles, createObstacleFixture({ id: 'unnumbered', ...overrides })],
  };
}
