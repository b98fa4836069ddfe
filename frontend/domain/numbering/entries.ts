import { getEntries } from '@/domain/course/getEntries';
import type { Course } from '@/domain/course/types';
import { assertWithinLimit, EditRefusedError } from '@/domain/editing/EditRefusedError';
import { findObstacle } from '@/domain/editing/findObstacles';
import { isNumberable } from '@/domain/obstacles/obstacleSpecs';
import { chooseEntryPosition } from '@/domain/path/chooseEntryPosition';
import { extendManualDogPath } from '@/domain/path/manualDogPath';

import { replaceEntries, setEntryField } from './replaceEntries';

/** Stores the end with the shorter line for `number`, unless its entry already has a fixed end. */
function resolveEntryPosition(course: Course, setNo: number, number: number): Course {
  if (getEntries(course, setNo)[number - 1]?.position !== 'center') return course;
  const position = chooseEntryPosition(course, setNo, number - 1);
  return setEntryField(course, setNo, number, 'position', position);
}

/** Gives the obstacle `number`, from 1 to the entry count plus 1, and renumbers the following entries. */
export function insertNumber(
  course: Course,
  setNo: number,
  number: number,
  obstacleId: string,
): Course {
  const obstacle = findObstacle(course, obstacleId);
  if (!obstacle) return course;
  if (!isNumberable(obstacle.kind)) throw new EditRefusedError('notNumberable');

  const entries = [...getEntries(course, setNo)];
  entries.splice(number - 1, 0, { number, obstacleId, position: 'center', turnDirection: 'auto' });
  assertWithinLimit('entriesPerSet', entries.length);

  let numberedCourse = replaceEntries(course, setNo, entries);
  // A neighbour has no fixed end yet if it was the only entry.
  for (const unresolvedNumber of [number - 1, number, number + 1]) {
    numberedCourse = resolveEntryPosition(numberedCourse, setNo, unresolvedNumber);
  }
  return number === entries.length ? extendManualDogPath(numberedCourse, setNo) : numberedCourse;
}

/** Removes one entry and renumbers the following ones. The obstacle stays in the ring. */
export function removeNumber(course: Course, setNo: number, number: number): Course {
  const entries = getEntries(course, setNo).filter((entry) => entry.number !== number);
  return replaceEntries(course, setNo, entries);
}
