import { parseDecimal } from './parseDecimal';

test.each(['20.5', '20,5', ' 20,5 ', '20, 5', '+20.50', '\u00A020.5\n', '２０．５'])(
  '%j parses as 20.5',
  (text) => {
    expect(parseDecimal(text)).toBe(20.5);
  },
);

test('a typographic minus sign parses as a negative number', () => {
  expect(parseDecimal('−15')).toBe(-15);
});

test.each(['', ' ', ',', 'abc', '1,2,3', '1.000,5', '2 0', '1e3', '0x10', 'Infinity'])(
  '%j is not a number',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);
