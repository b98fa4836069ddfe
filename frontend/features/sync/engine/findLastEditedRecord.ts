import type { CourseRecord } from '@/features/courses/store/courseRecord';

export function findLastEditedRecord(records: CourseRecord[]): CourseRecord | undefined {
  if (records.length === 0) return undefined;
  return records.reduce((lastRecord, record) =>
    (record.course.editedAt ?? '') > (lastRecord.course.editedAt ?? '') ? record : lastRecord,
  );
}
