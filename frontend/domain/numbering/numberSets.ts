import { getEntries } from '@/domain/course/getEntries';
import { COURSE_LIMITS } from '@/domain/course/limits';
import type { Course } from '@/domain/course/types';
import { assertWithinLimit } from '@/domain/editing/EditRefusedError';

import { removeEntries } from './entries';
import { reverseEntry } from './passageOptions';
import { replaceEntries } from './replaceEntries';

/** Returns the set numbers in ascending order. The active set counts even if it is not stored yet. */
export function listSetNumbers(course: Course): number[] {
  const setNumbers = new Set([course.activeSet, ...course.numberSets.map(({ setNo }) => setNo)]);
  return [...setNumbers].sort((first, second) => first - second);
}

/** Returns `setNo`, or the active set if `course` has no such set, as after a sync deleted it. */
export function resolveSetNo(course: Course, setNo: number): number {
  return listSetNumbers(course).includes(setNo) ? setNo : course.activeSet;
}

export function canAddNumberSet(course: Course): boolean {
  return listSetNumbers(course).length < COURSE_LIMITS.numberSetCount;
}

/** Adds an empty set under the lowest free number and makes it active. */
export function addNumberSet(course: Course): Course {
  const setNumbers = listSetNumbers(course);
  assertWithinLimit('numberSetCount', setNumbers.length + 1);
  let setNo = 1;
  while (setNumbers.includes(setNo)) setNo++;

  // The active set may not be stored yet, and would disappear once another one is active.
  const { numberSets } = replaceEntries(
    course,
    course.activeSet,
    getEntries(course, course.activeSet),
  );
  const paths = course.paths.filter((path) => path.setNo !== setNo);
  return replaceEntries({ ...course, numberSets, paths, activeSet: setNo }, setNo, []);
}

/** Adds a set with the entries and paths of `sourceSetNo` and makes it active. */
export function copyNumberSet(course: Course, sourceSetNo: number): Course {
  const extendedCourse = addNumberSet(course);
  const setNo = extendedCourse.activeSet;
  const copiedPaths = course.paths
    .filter((path) => path.setNo === sourceSetNo)
    .map((path) => ({ ...path, setNo }));
  const paths = [...extendedCourse.paths, ...copiedPaths];
  return replaceEntries({ ...extendedCourse, paths }, setNo, getEntries(course, sourceSetNo));
}

/** Reverses the order of the entries and of the set's paths. One-way obstacles stay forward. */
export function reverseNumberSet(course: Course, setNo: number): Course {
  const entries = getEntries(course, setNo).map((entry) => reverseEntry(course, entry));
  const paths = course.paths.map((path) =>
    path.setNo === setNo ? { ...path, points: [...path.points].reverse() } : path,
  );
  return replaceEntries({ ...course, paths }, setNo, entries.reverse());
}

/** Removes the entries and the dog path. Judge and handler strokes stay. */
export function clearNumberSet(course: Course, setNo: number): Course {
  return removeEntries(course, setNo, () => true);
}

/** Removes a set with its paths, unless it is the only one. The other sets keep their numbers. */
export function deleteNumberSet(course: Course, setNo: number): Course {
  const remainingSetNumbers = listSetNumbers(course).filter((candidate) => candidate !== setNo);
  if (remainingSetNumbers.length === 0) return course;

  const precedingSetNo = remainingSetNumbers.filter((candidate) => candidate < setNo).pop();
  const fallbackSetNo = precedingSetNo ?? remainingSetNumbers[0];
  return {
    ...course,
    activeSet: course.activeSet === setNo ? fallbackSetNo : course.activeSet,
    numberSets: course.numberSets.filter((numberSet) => numberSet.setNo !== setNo),
    paths: course.paths.filter((path) => path.setNo !== setNo),
  };
}
