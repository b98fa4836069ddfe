import { resolveFormatLocale, resolveLanguage } from './languages';

test.each([
  [['de-AT'], 'de'],
  [['pt-BR'], 'pt'],
  [['ja-JP'], 'en'],
  [['sv-SE', 'da-DK'], 'da'],
  [[], 'en'],
])('device locales %j give language %s', (localeTags, expectedLanguage) => {
  expect(resolveLanguage(localeTags)).toBe(expectedLanguage);
});

test('formats take the region of the device locale in the same language', () => {
  expect(resolveFormatLocale('en', ['de-AT', 'en-GB'])).toBe('en-GB');
});

test('formats take no region from another language', () => {
  expect(resolveFormatLocale('fr', ['de-AT'])).toBe('fr');
});
