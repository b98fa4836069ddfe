import isEqual from 'fast-deep-equal';

import { compareCourses } from '@/domain/compare/compareCourses';
import { COURSE_LIMITS } from '@/domain/course/limits';
import type { Course, Obstacle } from '@/domain/course/types';

import type { ConflictChoice } from '../engine/resolveConflict';

const SET_NUMBERS = Array.from({ length: COURSE_LIMITS.numberSetCount }, (_, index) => index + 1);

export type VersionObstacles = {
  /** In both versions, with another position, direction or shape. */
  moved: Obstacle[];
  /** Missing from the other version. */
  exclusive: Obstacle[];
};

export type DesignDifferences = {
  obstacles: Record<ConflictChoice, VersionObstacles>;
  /** Also true for a shift that is too small to count as moved. */
  hasObstacleDifferences: boolean;
  setsWithOtherNumbers: number[];
  setsWithOtherPaths: number[];
  hasOtherRules: boolean;
  hasOtherUnderlay: boolean;
};

export function findDesignDifferences(mine: Course, server: Course): DesignDifferences {
  const obstacles: DesignDifferences['obstacles'] = {
    mine: { moved: [], exclusive: [] },
    server: { moved: [], exclusive: [] },
  };
  for (const change of compareCourses(server, mine).changes) {
    if (change.status === 'added') obstacles.mine.exclusive.push(change.target);
    else if (change.status === 'removed') obstacles.server.exclusive.push(change.source);
    else if (change.status !== 'unchanged') {
      obstacles.mine.moved.push(change.target);
      obstacles.server.moved.push(change.source);
    }
  }

  function isPartDifferent(selectPart: (course: Course) => unknown): boolean {
    return !isEqual(selectPart(mine), selectPart(server));
  }

  return {
    obstacles,
    hasObstacleDifferences: isPartDifferent((course) => course.obstacles),
    setsWithOtherNumbers: SET_NUMBERS.filter((setNo) =>
      isPartDifferent((course) => course.numberSets.find((numberSet) => numberSet.setNo === setNo)),
    ),
    setsWithOtherPaths: SET_NUMBERS.filter((setNo) =>
      isPartDifferent((course) =>
        course.paths.filter((path) => path.setNo === setNo && path.points.length > 0),
      ),
    ),
    hasOtherRules: isPartDifferent((course) => course.rules),
    hasOtherUnderlay: isPartDifferent((course) => course.underlayCourseId ?? null),
  };
}
