import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import OptionSheet from '@/components/OptionSheet';
import { useLanguage } from '@/context/LanguageContext';
import { useSessionActions } from '@/features/auth/session/hooks';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/locales/languages';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

type Props = { onClose: () => void };

export default function LanguageSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { language, setLanguage } = useLanguage();
  const { updatePreferences } = useSessionActions();

  function changeLanguage(nextLanguage: Language): void {
    setLanguage(nextLanguage);
    // The server writes mail in the account's language.
    updatePreferences({ language: nextLanguage });
  }

  return (
    <OptionSheet
      title={t('settings.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={changeLanguage}
      onClose={onClose}
    />
  );
}
