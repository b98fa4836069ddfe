import { createI18n } from './createI18n';
import { TRANSLATIONS } from './translations';

const PLURAL_CASES = [
  ['en', 0, '0 obstacles'],
  ['de', 1, '1 Hindernis'],
  ['de', 2, '2 Hindernisse'],
  ['da', 1000, '1000 forhindringer'],
  ['fr', 0, '0 obstacle'],
  ['fr', 2, '2 obstacles'],
  ['it', 1_000_000, '1000000 ostacoli'],
  ['pt', 0, '0 obstáculos'],
  ['pt', 1, '1 obstáculo'],
] as const;

test.each(PLURAL_CASES)('in %s a count of %d reads "%s"', (language, count, expectedText) => {
  expect(
    createI18n(language, TRANSLATIONS[language]).t('editor.inspector.groupTitle', { count }),
  ).toBe(expectedText);
});

describe('with the polyfill on an engine that lacks Intl.PluralRules', () => {
  const { PluralRules } = Intl;

  beforeAll(() => {
    Reflect.deleteProperty(Intl, 'PluralRules');
    jest.requireActual('intl-pluralrules');
  });

  afterAll(() => {
    Object.assign(Intl, { PluralRules });
  });

  test.each(PLURAL_CASES)('in %s a count of %d reads "%s"', (language, count, expectedText) => {
    expect(
      createI18n(language, TRANSLATIONS[language]).t('editor.inspector.groupTitle', { count }),
    ).toBe(expectedText);
  });
});
