import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import MessageScreen from '@/components/MessageScreen';
import { useGoBack } from '@/components/useGoBack';

function CrashMessage({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <MessageScreen
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.back'), onPress: goBack }}
      secondaryAction={{ label: t('common.tryAgain'), onPress: resetErrorBoundary }}
    />
  );
}

type Props = { children: ReactNode };

/** Contains a render error to one screen. The course store lives above it, so no edit is lost. */
export default function ScreenErrorBoundary({ children }: Props): ReactElement {
  return <ErrorBoundary FallbackComponent={CrashMessage}>{children}</ErrorBoundary>;
}
