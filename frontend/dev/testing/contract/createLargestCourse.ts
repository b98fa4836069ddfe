import { randomUUID } from 'node:crypto';

import { COURSE_LIMITS } from '@/domain/course/limits';
import type { Course, CoursePath, PathKind } from '@/domain/course/types';

import { createCourseFixture, createObstacleFixture } from '../courseFixtures';

/** Millimetre precision with two integer digits is the longest coordinate that an edit stores. */
const POINT = { x: 23.456, y: 12.345 };
/** Four bytes in UTF-8. */
const WIDEST_CHARACTER = '🐕';

function createList<Item>(length: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length }, (_, index) => createItem(index));
}

function createPaths(setNo: number, kind: PathKind, pointsPerPath: number): CoursePath[] {
  const points = createList(pointsPerPath, () => POINT);
  return createList(Math.floor(COURSE_LIMITS.pointsPerPathKind / pointsPerPath), () => ({
    setNo,
    kind,
    points,
    isManual: true,
  }));
}

/** A course at every count and text limit. The shorter its strokes, the longer its JSON. */
export function createLargestCourse(pointsPerStroke: number): Course {
  const text = WIDEST_CHARACTER.repeat(COURSE_LIMITS.textLength);
  const setNumbers = createList(COURSE_LIMITS.numberSetCount, (index) => index + 1);
  const obstacles = createList(COURSE_LIMITS.obstacleCount, () =>
    createObstacleFixture({
      ...POINT,
      id: randomUUID(),
      kind: 'tunnel',
      rotation: 123.456,
      length: 5.125,
      curve: -123.456,
    }),
  );
  const entries = createList(COURSE_LIMITS.entriesPerSet, (index) => ({
    number: index + 1,
    obstacleId: obstacles[index].id,
    position: 'center' as const,
    turnDirection: 'right' as const,
  }));
  return createCourseFixture({
    id: randomUUID(),
    ...{ title: text, grade: text, club: text, event: text, judge: text },
    labels: createList(COURSE_LIMITS.labelCount, () =>
      WIDEST_CHARACTER.repeat(COURSE_LIMITS.labelLength),
    ),
    obstacles,
    numberSets: setNumbers.map((setNo) => ({ setNo, entries })),
    paths: setNumbers.flatMap((setNo) => [
      ...createPaths(setNo, 'dog', COURSE_LIMITS.pointsPerPathKind),
      ...createPaths(setNo, 'judge', pointsPerStroke),
      ...createPaths(setNo, 'handler', pointsPerStroke),
    ]),
  });
}
