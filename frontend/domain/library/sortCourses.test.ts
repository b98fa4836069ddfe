import { createCourseFixture } from '@/dev/testing/courseFixtures';
import type { Course } from '@/domain/course/types';

import { sortCourses, type SortOrder } from './sortCourses';

function sortValues<Field extends keyof Course>(
  fieldName: Field,
  values: Course[Field][],
  sortOrder: SortOrder,
): Course[Field][] {
  const courses = values.map((value) => createCourseFixture({ [fieldName]: value }));
  return sortCourses(courses, sortOrder).map((course) => course[fieldName]);
}

test('titles sort by number value, ignoring case and accents', () => {
  expect(sortValues('title', ['Round 10', 'round 2', 'Été'], 'title')).toEqual([
    'Été',
    'round 2',
    'Round 10',
  ]);
});

test('event dates sort latest first, with undated courses last', () => {
  expect(sortValues('eventDate', [null, '2027-02-01', '2027-04-17'], 'eventDate')).toEqual([
    '2027-04-17',
    '2027-02-01',
    null,
  ]);
});

test('the course edited last comes first', () => {
  const timestamps = ['2027-01-01T09:00:00.000Z', '2027-01-01T10:00:00.000Z'];

  expect(sortValues('editedAt', timestamps, 'lastEdit')[0]).toBe('2027-01-01T10:00:00.000Z');
});
