import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { FormattersContext } from '@/components/useFormatters';
import { LanguageContext } from '@/context/LanguageContext';
import { useServices } from '@/context/ServicesContext';
import { useStoredValue } from '@/context/useStoredValue';
import { createFormatters } from '@/domain/units/createFormatters';
import { createI18n } from '@/locales/createI18n';
import { resolveFormatLocale, resolveLanguage } from '@/locales/languages';
import type { LoadedTranslations } from '@/locales/translations';

const LANGUAGE_STORAGE_KEY = 'device/language';

type Props = { translations: LoadedTranslations; children: ReactNode };

/** Provides translations and formatters in the chosen language, which defaults to the device's. */
export default function LanguageProvider({ translations, children }: Props): ReactElement | null {
  const { getDeviceLocales, setPageLanguage } = useServices();
  const {
    value: language,
    setValue: setLanguage,
    isLoaded,
  } = useStoredValue(LANGUAGE_STORAGE_KEY, resolveLanguage(getDeviceLocales()));

  const translation = translations[language];
  const i18n = useMemo(() => createI18n(language, translation), [language, translation]);
  const formatters = useMemo(
    () => createFormatters(resolveFormatLocale(language, getDeviceLocales())),
    [language, getDeviceLocales],
  );

  useEffect(() => {
    if (isLoaded) setPageLanguage(language);
  }, [isLoaded, language, setPageLanguage]);

  if (!isLoaded) return null;
  return (
    <LanguageContext value={{ language, setLanguage }}>
      <I18nextProvider i18n={i18n}>
        <FormattersContext value={formatters}>{children}</FormattersContext>
      </I18nextProvider>
    </LanguageContext>
  );
}
