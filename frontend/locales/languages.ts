import type { components } from '@/api/schema.generated';

export type Language = components['schemas']['Language'];

export const FALLBACK_LANGUAGE: Language = 'en';

/** Each language under its own name. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  da: 'Dansk',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  nl: 'Nederlands',
  pt: 'Português',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

function findLanguage(localeTag: string): Language | undefined {
  const languageSubtag = localeTag.toLowerCase().split(/[-_]/)[0];
  return LANGUAGES.find((language) => language === languageSubtag);
}

/** Returns the first supported language among `localeTags`, or English. */
export function resolveLanguage(localeTags: string[]): Language {
  return localeTags.map(findLanguage).find(Boolean) ?? FALLBACK_LANGUAGE;
}

/** Returns the tag for dates and numbers: `language`, with the device's region for it if any. */
export function resolveFormatLocale(language: string, deviceLocaleTags: string[]): string {
  const deviceTag = deviceLocaleTags.find((tag) => findLanguage(tag) === language);
  const region = deviceTag?.match(/[-_]([A-Z]{2})\b/)?.[1];
  return region ? `${language}-${region}` : language;
}
