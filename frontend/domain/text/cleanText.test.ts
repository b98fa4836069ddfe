import { cleanText } from './cleanText';

test('line ends and repeated spaces become one space', () => {
  expect(cleanText('  Spring\r\n  Cup\u00A0')).toBe('Spring Cup');
});

test('NUL and lone surrogates are removed', () => {
  expect(cleanText('Cup\uD83D\u0000')).toBe('Cup');
});

test('a surrogate pair is kept', () => {
  expect(cleanText('Cup 🐕')).toBe('Cup 🐕');
});
