import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import MessageScreen from '@/components/MessageScreen';
import { useGoBack } from '@/components/useGoBack';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <MessageScreen
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
      action={{ label: t('common.notFound.action'), onPress: goBack }}
    />
  );
}
