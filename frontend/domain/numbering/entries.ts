import { findObstacle } from '@/domain/course/findObstacles';
import { getEntries } from '@/domain/course/getEntries';
import type { Course, NumberEntry } from '@/domain/course/types';
import { assertWithinLimit, EditRefusedError } from '@/domain/editing/EditRefusedError';
import { isNumberable } from '@/domain/obstacles/obstacleSpecs';
import { chooseEntryPosition } from '@/domain/path/chooseEntryPosition';
import { extendManualDogPath, resetDogPath } from '@/domain/path/manualDogPath';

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

/**
 * Removes the entries that match `predicate` and renumbers the following ones. The only remaining
 * entry loses the end that its neighbour determined, and an emptied set loses its manual dog path.
 */
export function removeEntries(
  course: Course,
  setNo: number,
  predicate: (entry: NumberEntry) => boolean,
): Course {
  const entries = getEntries(course, setNo);
  const remainingEntries = entries.filter((entry) => !predicate(entry));
  if (remainingEntries.length === entries.length) return course;

  const updatedCourse = replaceEntries(course, setNo, remainingEntries);
  if (remainingEntries.length === 0) return resetDogPath(updatedCourse, setNo);
  if (remainingEntries.length > 1) return updatedCourse;
  const position = chooseEntryPosition(updatedCourse, setNo, 0);
  return setEntryField(updatedCourse, setNo, 1, 'position', position);
}

/** Removes one entry. Its obstacle stays in the ring. */
export function removeNumber(course: Course, setNo: number, number: number): Course {
  return removeEntries(course, setNo, (entry) => entry.number === number);
}
