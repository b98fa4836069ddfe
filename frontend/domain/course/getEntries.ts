import type { Course, NumberEntry } from './types';

const NO_ENTRIES: NumberEntry[] = [];

/** Returns the entries of set `setNo`, or a stable empty array if the set does not exist. */
export function getEntries(course: Pick<Course, 'numberSets'>, setNo: number): NumberEntry[] {
  return course.numberSets.find((numberSet) => numberSet.setNo === setNo)?.entries ?? NO_ENTRIES;
}
