import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import LoadingState from '@/components/LoadingState';

const ADVICE_DELAY_MS = 5000;

/** Takes the place of a screen whose chunk has not loaded yet. */
export default function PendingScreen(): ReactElement {
  const { t } = useTranslation();
  const [isDelayed, setIsDelayed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsDelayed(true), ADVICE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return <LoadingState message={t(isDelayed ? 'common.stillLoading' : 'common.loading')} />;
}
