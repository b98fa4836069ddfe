import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '@/components/Notice';

export default function StaleCourseNotice(): ReactElement {
  const { t } = useTranslation();
  return <Notice icon="cloud-offline-outline" message={t('sharing.page.stale')} />;
}
