import { createInstance, type i18n } from 'i18next';

import en from './en';
import { FALLBACK_LANGUAGE, type Language } from './languages';
import type { Translation } from './translations';

/** Without `translation`, every string is English. */
export function createI18n(language: Language, translation: Translation = {}): i18n {
  // The plural rule of `pt` makes 0 singular. That of `pt-PT` reads correctly in Brazil too.
  const locale = language === 'pt' ? 'pt-PT' : language;
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: {
      [locale]: { translation },
      [FALLBACK_LANGUAGE]: { translation: en },
    },
    initAsync: false,
    showSupportNotice: false,
    // React renders every string as text, so HTML escaping would show entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
