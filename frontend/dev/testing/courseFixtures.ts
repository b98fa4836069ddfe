import { createCourse } from '@/domain/course/createCourse';
import type { Course, Obstacle, ObstacleKind } from '@/domain/course/types';

import { formatSequentialId } from '../formatSequentialId';

const KINDS_WITHOUT_ENDS: ObstacleKind[] = ['barrel', 'gate', 'table'];

/** Returns a valid UUID that ends in `index`. */
export function createFixtureId(index: number): string {
  return formatSequentialId(0, index);
}

/** An empty 40 × 24 m agility course titled "Spring Cup". */
export function createCourseFixture(overrides: Partial<Course> = {}): Course {
  const course = createCourse({
    id: createFixtureId(9000),
    title: 'Spring Cup',
    units: 'm',
    width: 40,
    length: 24,
    type: 'agility',
  });
  return { ...course, ...overrides };
}

/** `count` empty courses with distinct ids. */
export function createCourseFixtures(count: number): Course[] {
  return Array.from({ length: count }, (_, index) =>
    createCourseFixture({ id: createFixtureId(index) }),
  );
}

/** A jump at (10, 10), taken towards +x. */
export function createObstacleFixture(overrides: Partial<Obstacle> = {}): Obstacle {
  return {
    id: createFixtureId(1),
    kind: 'jump',
    x: 10,
    y: 10,
    rotation: 0,
    length: null,
    curve: null,
    ...overrides,
  };
}

/** Numbers the obstacles forwards, in order, in set 1. Number n has id `createFixtureId(n)`. */
export function createNumberedCourse(
  obstacleOverrides: Partial<Obstacle>[],
  courseOverrides: Partial<Course> = {},
): Course {
  const obstacles = obstacleOverrides.map((overrides, index) =>
    createObstacleFixture({ id: createFixtureId(index + 1), ...overrides }),
  );
  const entries = obstacles.map((obstacle, index) => ({
    number: index + 1,
    obstacleId: obstacle.id,
    position: KINDS_WITHOUT_ENDS.includes(obstacle.kind) ? ('center' as const) : ('entry' as const),
    turnDirection: 'auto' as const,
  }));
  return createCourseFixture({
    obstacles,
    numberSets: [{ setNo: 1, entries }],
    ...courseOverrides,
  });
}
