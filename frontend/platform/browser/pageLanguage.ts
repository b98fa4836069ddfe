const LANGUAGE_KEY = 'pawcours.language';

/** Also records `language` for the other tabs, which show a page without running the app. */
export function setPageLanguage(language: string): void {
  document.documentElement.lang = language;
  try {
    localStorage.setItem(LANGUAGE_KEY, language);
  } catch {
    // Storage is blocked or full, so the other tabs use the browser's languages.
  }
}

/** Returns the language that the app last used in any tab, then the browser's languages. */
export function getPageLocales(): string[] {
  try {
    const language = localStorage.getItem(LANGUAGE_KEY);
    return language ? [language, ...navigator.languages] : [...navigator.languages];
  } catch {
    return [...navigator.languages];
  }
}
