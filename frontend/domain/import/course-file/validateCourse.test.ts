import {
  createCaseCourse,
  INVALID_COURSE_CASES,
  VALID_COURSE_CASES,
} from '@/dev/testing/courseValidationCases';
import { getImportRefusal } from '@/dev/testing/importFixtures';

import type { ImportRefusal } from '../types';
import { serializeCourseFile } from './serializeCourseFile';

function getCourseRefusal(overrides: object): ImportRefusal | null {
  return getImportRefusal(serializeCourseFile([createCaseCourse(overrides)]));
}

test.each(VALID_COURSE_CASES)('a course with %s is accepted', (_description, overrides) => {
  expect(getCourseRefusal(overrides)).toBeNull();
});

test.each(INVALID_COURSE_CASES)(
  'a course with %s is refused with its cause',
  (_description, overrides, expectedRefusal) => {
    expect(getCourseRefusal(overrides)).toEqual(expectedRefusal);
  },
);

test('a course without its optional fields is accepted', () => {
  const overrides = {
    rules: undefined,
    underlayCourseId: undefined,
    editedAt: undefined,
    deletedAt: undefined,
  };

  expect(getCourseRefusal(overrides)).toBeNull();
});

test('a course without a required field is refused with that field', () => {
  expect(getCourseRefusal({ grade: undefined })).toEqual({ code: 'invalidField', field: 'grade' });
});

test('a course over 1 MB is refused with the limit', () => {
  const paths = Array(20_000).fill({ setNo: 1, kind: 'judge', points: [], isManual: true });

  expect(getCourseRefusal({ paths })).toEqual({ code: 'courseTooLarge', limitMegabytes: 1 });
});
