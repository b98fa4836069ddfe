import { getEntries } from '@/domain/course/getEntries';
import type { Course, NumberEntry } from '@/domain/course/types';

/**
 * Stores `entries` in set `setNo`, numbered from 1 in array order, and creates the set if it is
 * missing. An unchanged entry, or a wholly unchanged course, keeps its identity.
 */
export function replaceEntries(
  course: Course,
  setNo: number,
  entries: readonly NumberEntry[],
): Course {
  const numberedEntries = entries.map((entry, index) =>
    entry.number === index + 1 ? entry : { ...entry, number: index + 1 },
  );
  const currentSet = course.numberSets.find((numberSet) => numberSet.setNo === setNo);
  const isUnchanged =
    currentSet?.entries.length === entries.length &&
    currentSet.entries.every((entry, index) => entry === numberedEntries[index]);
  if (isUnchanged) return course;

  const numberSets = [
    ...course.numberSets.filter((numberSet) => numberSet !== currentSet),
    { ...currentSet, setNo, entries: numberedEntries },
  ].sort((first, second) => first.setNo - second.setNo);
  return { ...course, numberSets };
}

export function setEntryField<Field extends 'position' | 'turnDirection'>(
  course: Course,
  setNo: number,
  number: number,
  field: Field,
  value: NumberEntry[Field],
): Course {
  const entries = getEntries(course, setNo).map((entry) =>
    entry.number === number && entry[field] !== value ? { ...entry, [field]: value } : entry,
  );
  return replaceEntries(course, setNo, entries);
}
