import { createCourseFixture } from '@/dev/testing/courseFixtures';

import { EMPTY_FACET_SELECTION, type FacetSelection, filterCourses } from './filterCourses';

const COURSES = [
  createCourseFixture({
    id: 'a',
    title: 'Coupe d’été',
    grade: 'A2',
    labels: ['Trial'],
    height: 60,
  }),
  createCourseFixture({
    id: 'b',
    club: 'Hørsholm',
    type: 'jumping',
    grade: 'a2',
    labels: ['training'],
  }),
  createCourseFixture({ id: 'c', event: 'Großer Preis', judge: 'Müller', type: 'hooper' }),
];

function findCourseIds(query: string, selection: Partial<FacetSelection> = {}): string[] {
  return filterCourses(COURSES, query, { ...EMPTY_FACET_SELECTION, ...selection }).map(
    (course) => course.id,
  );
}

test.each([
  ["D'ETE", 'a'],
  ['horsholm', 'b'],
  ['grosser', 'c'],
  ['MULLER', 'c'],
])('search for %j ignores case and accents', (query, expectedId) => {
  expect(findCourseIds(query)).toEqual([expectedId]);
});

test('the words of a search may match different properties', () => {
  expect(findCourseIds(' müller  spring ')).toEqual(['c']);
});

test('a filter matches regardless of case', () => {
  expect(findCourseIds('', { grade: ['a2'] })).toEqual(['a', 'b']);
});

test('two values of one filter match either', () => {
  expect(findCourseIds('', { type: ['jumping', 'hooper'] })).toEqual(['b', 'c']);
});

test('two filters must both match', () => {
  expect(findCourseIds('', { grade: ['a2'], height: ['60'] })).toEqual(['a']);
});
