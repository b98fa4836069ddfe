import { createFormatters } from './createFormatters';

test('a distance keeps one decimal', () => {
  expect(createFormatters('en').formatDistance(5, 'm')).toBe('5.0 m');
});

test('a distance uses the decimal separator of the language', () => {
  expect(createFormatters('de').formatDistance(157.66, 'm')).toBe('157,7 m');
});

test('a ring size in feet shows the sides as typed', () => {
  expect(createFormatters('en').formatRingSize({ width: 30.48, length: 24.384 }, 'ft')).toBe(
    '100 × 80 ft',
  );
});

test('a height is shown in inches for a course in feet', () => {
  expect(createFormatters('en').formatHeight(60.96, 'ft')).toBe('24 in');
});

test.each([
  ['en-GB', '17 Apr 2027'],
  ['en-US', 'Apr 17, 2027'],
  ['fr', '17 avr. 2027'],
])('a calendar date follows locale %s', (locale, expectedText) => {
  expect(createFormatters(locale).formatDate('2027-04-17')).toBe(expectedText);
});
