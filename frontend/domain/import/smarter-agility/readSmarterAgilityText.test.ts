import { createSmarterAgilityText, getImportRefusal } from '@/dev/testing/importFixtures';
import { parseCourseImport } from '@/domain/import/parseCourseImport';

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
  ['without its end', TEXT.slice(0, 200), 'missingEnd'],
  ['without its start', TEXT.slice(200), 'missingStart'],
  ['without its middle', TEXT.slice(0, 101) + TEXT.slice(300), 'corruptData'],
  ['with characters outside Base64', `${TEXT.slice(0, 100)}…${TEXT.slice(100)}`, 'corruptData'],
  ['over 1 MB', createSmarterAgilityText({ info: 'x'.repeat(800_000) }), 'courseTooLarge'],
])('text %s is refused with its cause', (_description, text, expectedCode) => {
  expect(getImportRefusal(text)?.code).toBe(expectedCode);
});
