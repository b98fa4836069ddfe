import { createSafeFileName } from './createSafeFileName';

test.each([
  ['keeps spaces and accents', 'Coupe d’été Århus', 'Coupe d’été Århus.png'],
  ['removes quotation marks', 'The "Big" One', 'The Big One.png'],
  ['replaces separators and wildcards', 'A1/A2: final? 100%', 'A1 A2 final 100.png'],
  ['names no parent directory', '../../Finals', 'Finals.png'],
  ['ends in no dot', 'Round 2...', 'Round 2.png'],
  ['avoids a Windows device name', 'Aux', 'Aux_.png'],
  ['falls back to the app name', '???', 'Pawcours.png'],
])('the file name %s', (_description, title, expectedName) => {
  expect(createSafeFileName(title, 'png')).toBe(expectedName);
});

test('a title of 80 emoji fits in 255 bytes', () => {
  expect(createSafeFileName('🐕'.repeat(80), 'json')).toBe(`${'🐕'.repeat(40)}.json`);
});
