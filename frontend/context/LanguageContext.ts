import { createContext, useContext } from 'react';

import type { Language } from '@/locales/languages';

type LanguageSetting = { language: Language; setLanguage: (language: Language) => void };

export const LanguageContext = createContext<LanguageSetting | null>(null);

export function useLanguage(): LanguageSetting {
  const languageSetting = useContext(LanguageContext);
  if (!languageSetting) throw new Error('useLanguage requires a LanguageContext provider');
  return languageSetting;
}
