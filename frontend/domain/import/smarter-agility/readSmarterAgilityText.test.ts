import { createSmarterAgilityText, getImportRefusal } from '@/dev/testing/importFixtures';

import { parseCourseImport } from '../parseCourseImport';

const TEXT = createSmarterAgilityText();
const CONSTANT_ID_OPTIONS = { createId: () => 'id', fallbackTitle: 'Untitled' };

function wrapLines(text: string, lineLength: number, separator: string): string {
  return text.replace(new RegExp(`.{${lineLength}}`, 'g'), (line) => line + separator);
}

test.each([
  ['a BOM', `\uFEFF${TEXT}`],
  ['words before and after', `Hi Anna, 1+1 = SAD?\n${TEXT}\nSent from my phone`],
  ['CRLF line breaks', wrapLines(TEXT, 76, '\r\n')],
  ['line breaks inside the markers', wrapLines(TEXT, 4, '\n')],
  ['reply quotes', wrapLines(TEXT, 72, '\n> > ')],
  ['reply bars', wrapLines(TEXT, 72, '\n| ')],
  ['typographic quotes around it', `“${TEXT}”`],
  ['direction marks', wrapLines(TEXT, 72, '\u202C\u2069\n\u2066\u202A')],
  ['a quoted copy of itself', `${TEXT}\nAnna wrote:\n> ${wrapLines(TEXT, 72, '\n> ')}`],
  ['zero-width and non-breaking spaces', wrapLines(TEXT, 30, '\u200B\u00A0')],
  [
    'quoted-printable escapes',
    wrapLines(TEXT, 75, '\n').replaceAll('=', '=3D').replaceAll('\n', '=\r\n'),
  ],
])('text with %s imports like the clean text', (_description, text) => {
  expect(parseCourseImport(text, CONSTANT_ID_OPTIONS)).toEqual(
    parseCourseImport(TEXT, CONSTANT_ID_OPTIONS),
  );
});

test('each export in one message becomes a course', () => {
  const text = `${TEXT}\nand the final:\n${createSmarterAgilityText({ title: 'Final' })}`;

  expect(parseCourseImport(text).courses).toMatchObject([
    { title: 'Friday league' },
    { title: 'Final' },
  ]);
});

test.each([
  ['first export has no start', `${TEXT.slice(200)}\n${TEXT}`, 1, 'missingStart'],
  ['first export has no end', `${TEXT.slice(0, 200)}\n${TEXT}`, 1, 'missingEnd'],
  ['second export has no start', `${TEXT}\n${TEXT.slice(200)}`, 2, 'missingStart'],
  ['second export has no end', `${TEXT}\n${TEXT.slice(0, 200)}`, 2, 'missingEnd'],
])('a message whose %s reports that course', (_description, text, courseNumber, code) => {
  expect(parseCourseImport(text)).toMatchObject({
    courses: [{ title: 'Friday league' }],
    warnings: [{ code: 'courseSkipped', courseNumber, refusal: { code } }],
  });
});

test.each([
  ['without its end', TEXT.slice(0, 200), 'missingEnd'],
  ['without its start', TEXT.slice(200), 'missingStart'],
  ['without its middle', TEXT.slice(0, 101) + TEXT.slice(300), 'corruptData'],
  ['with characters outside Base64', `${TEXT.slice(0, 100)}…${TEXT.slice(100)}`, 'corruptData'],
  ['over 1 MB', createSmarterAgilityText({ info: 'x'.repeat(800_000) }), 'courseTooLarge'],
])('text %s is refused with its cause', (_description, text, expectedCode) => {
  expect(getImportRefusal(text)?.code).toBe(expectedCode);
});
