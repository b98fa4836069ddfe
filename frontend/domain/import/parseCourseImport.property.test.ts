import fc from 'fast-check';

import courseFileV1 from '@/dev/testing/course-file-v1.json';
import { courseArbitrary } from '@/dev/testing/courseArbitrary';
import {
  createSmarterAgilityText,
  getImportRefusal,
  SMARTER_AGILITY_FIELDS,
  SMARTER_AGILITY_SETTINGS,
} from '@/dev/testing/importFixtures';

import { serializeCourseFile } from './course-file/serializeCourseFile';
import { validateCourse } from './course-file/validateCourse';
import { parseCourseImport } from './parseCourseImport';

const SEED = 20270305;
const MUTATION_PARAMETERS = { seed: SEED, numRuns: 1000 };

const replacementArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.integer({ min: -1000, max: 1000 }),
  fc.constantFrom(undefined, 1e308, -1e-9, 359.999, '\0', '\uD800', 'constructor', 'x'.repeat(200)),
);

/** Generates copies of `document` in which one value, at any depth, is replaced or removed. */
function createMutationArbitrary(document: object): fc.Arbitrary<Record<string, unknown>> {
  const json = JSON.stringify(document);
  const valueCount = json.split(/[,[{]/).length;
  return fc.tuple(fc.nat(valueCount), replacementArbitrary).map(([targetIndex, replacement]) => {
    let valueIndex = 0;
    return JSON.parse(json, (key, value) =>
      key !== '' && valueIndex++ === targetIndex ? replacement : value,
    );
  });
}

function expectRefusalOrValidCourses(text: string): void {
  if (getImportRefusal(text)) return;
  const { courses } = parseCourseImport(text);
  expect(courses.map(validateCourse)).toEqual(courses);
}

test('export then import keeps the content of every course', () => {
  fc.assert(
    fc.property(fc.array(courseArbitrary, { minLength: 1, maxLength: 3 }), (courses) => {
      const courseImport = parseCourseImport(serializeCourseFile(courses));

      expect(courseImport).toEqual({
        courses: courses.map((course) => ({ ...course, id: expect.any(String) })),
        warnings: [],
      });
    }),
    { seed: SEED },
  );
});

test.each([
  ['a course file', JSON.stringify(courseFileV1)],
  ['a Smarter Agility text', createSmarterAgilityText()],
])('%s with spliced characters gives valid courses or a refusal', (_description, text) => {
  fc.assert(
    fc.property(
      fc.nat(text.length),
      fc.nat(4),
      fc.string({ maxLength: 4 }),
      (index, deleteCount, insertion) =>
        expectRefusalOrValidCourses(
          text.slice(0, index) + insertion + text.slice(index + deleteCount),
        ),
    ),
    MUTATION_PARAMETERS,
  );
});

test.each([
  ['a course file', createMutationArbitrary(courseFileV1).map((file) => JSON.stringify(file))],
  [
    'Smarter Agility fields',
    createMutationArbitrary(SMARTER_AGILITY_FIELDS).map((fields) =>
      createSmarterAgilityText(fields),
    ),
  ],
  [
    'Smarter Agility settings',
    createMutationArbitrary(SMARTER_AGILITY_SETTINGS).map((settings) =>
      createSmarterAgilityText({}, settings),
    ),
  ],
])('a mutated value in %s gives valid courses or a refusal', (_description, textArbitrary) => {
  fc.assert(fc.property(textArbitrary, expectRefusalOrValidCourses), MUTATION_PARAMETERS);
});
