import { createSmarterAgilityText, getImportRefusal } from '@/dev/testing/importFixtures';

import { parseCourseImport } from './parseCourseImport';

const UUID_PATTERN = /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;

test('the course and its obstacles get distinct UUIDs by default', () => {
  const [course] = parseCourseImport(createSmarterAgilityText()).courses;

  const ids = new Set([course.id, ...course.obstacles.map(({ id }) => id)]);

  expect([...ids]).toEqual(Array(4).fill(expect.stringMatching(UUID_PATTERN)));
});

test.each([
  ['blank text', ' \r\n', 'emptyText'],
  ['prose', 'See you on Saturday', 'unrecognizedFormat'],
  ['JSON of another app', '{"schemaVersion":1,"items":[]}', 'unrecognizedFormat'],
  ['a PNG', '\uFFFDPNG\r\n\u001A\n\0\0\0\rIHDR', 'unsupportedEncoding'],
])('%s is refused with its cause', (_description, text, expectedCode) => {
  expect(getImportRefusal(text)).toEqual({ code: expectedCode });
});

test('text over 100 MB is refused with the limit', () => {
  expect(getImportRefusal('x'.repeat(100_000_001))).toEqual({
    code: 'fileTooLarge',
    limitMegabytes: 100,
  });
});
