import { SYNC_STATES, type CourseRecord } from './courseRecord';

/** When CourseRecord changes, increase this and convert the older format in `parseRecord`. */
const FORMAT_VERSION = 1;

type StoredRecord = { formatVersion: number; record: CourseRecord };

/** Checks only the top level, because start-up parses every record. */
function hasRecordStructure({ course, ...record }: CourseRecord): boolean {
  const texts = [
    record.revisionId,
    course.title,
    course.grade,
    course.club,
    course.event,
    course.judge,
  ];
  const lists = [
    record.ancestorRevisionIds,
    record.unacknowledgedRevisionIds,
    course.obstacles,
    course.numberSets,
    course.paths,
    course.labels,
  ];
  return (
    SYNC_STATES.includes(record.syncState) &&
    texts.every((text) => typeof text === 'string') &&
    lists.every(Array.isArray) &&
    course.width > 0 &&
    course.length > 0
  );
}

export function serializeRecord(record: CourseRecord): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, record } satisfies StoredRecord);
}

/** Returns null if `value` is damaged, has an unknown format, or holds another course. */
export function parseRecord(courseId: string, value: string): CourseRecord | null {
  try {
    const { formatVersion, record } = JSON.parse(value) as StoredRecord;
    const isReadable =
      formatVersion === FORMAT_VERSION &&
      record.course.id === courseId &&
      hasRecordStructure(record);
    return isReadable ? record : null;
  } catch {
    return null;
  }
}
