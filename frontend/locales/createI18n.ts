import { createInstance, type i18n } from 'i18next';

import en from './en';
import { FALLBACK_LANGUAGE, type Language } from './languages';
import de from './translations/de.json';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: { en: { translation: en }, de: { translation: de } },
    initAsync: false,
    showSupportNotice: false,
    // React renders every string as text, so HTML escaping would show entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
