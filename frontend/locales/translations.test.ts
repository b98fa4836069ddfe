import { flattenTranslation } from '@/dev/testing/flattenTranslation';

import { LANGUAGES, type Language } from './languages';
import { TRANSLATIONS } from './translations';

const ENGLISH_STRINGS = flattenTranslation(TRANSLATIONS.en);

/** Characters known to have a glyph in the bundled Nunito: Latin-1, œ and common punctuation. */
const FONT_CHARACTERS_PATTERN = /^[\x20-\x7E\xA0-\xFFœŒ–‘’“”„…]*$/;

/** Returns the English keys, with each plural expanded to the categories of `language`. */
function listExpectedKeys(language: Language): string[] {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return Object.keys(ENGLISH_STRINGS)
    .filter((key) => !key.endsWith('_one'))
    .flatMap((key) =>
      key.endsWith('_other')
        ? pluralCategories.map((category) => key.replace(/other$/, category))
        : [key],
    );
}

function listPlaceholders(text: string): string[] {
  return [...(text.match(/\{+[^{}]*\}+/g) ?? [])].sort();
}

describe.each(LANGUAGES)('language %s', (language) => {
  const strings = flattenTranslation(TRANSLATIONS[language]);
  const keys = Object.keys(strings);
  const expectedKeys = listExpectedKeys(language);

  test('has every English key in each of its plural categories', () => {
    expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
  });

  test('has no extra key', () => {
    expect(keys.filter((key) => !expectedKeys.includes(key))).toEqual([]);
  });

  test('has the placeholders of the English string in each string', () => {
    const mismatchedKeys = keys.filter((key) => {
      const englishString = ENGLISH_STRINGS[key.replace(/_many$/, '_other')] ?? '';
      return listPlaceholders(strings[key]).join() !== listPlaceholders(englishString).join();
    });

    expect(mismatchedKeys).toEqual([]);
  });

  test('has no empty string', () => {
    expect(keys.filter((key) => strings[key].trim() === '')).toEqual([]);
  });

  test('uses only characters of the bundled font', () => {
    expect(keys.filter((key) => !FONT_CHARACTERS_PATTERN.test(strings[key]))).toEqual([]);
  });
});
