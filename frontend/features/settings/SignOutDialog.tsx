import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from '@/components/ConfirmDialog';
import RequestErrorNotice from '@/components/RequestErrorNotice';
import { useSessionActions } from '@/features/auth/session/hooks';
import { useUnsyncedCourseCount } from '@/features/courses/store/hooks';

type Props = { onClose: () => void };

export default function SignOutDialog({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSessionActions();
  const request = useMutation({ mutationFn: signOut });
  const unsyncedCount = useUnsyncedCourseCount();

  return (
    <ConfirmDialog
      title={t('settings.signOut.title')}
      message={
        unsyncedCount > 0
          ? t('settings.signOut.unsynced', { count: unsyncedCount })
          : t('settings.signOut.allSynced')
      }
      confirmLabel={t('settings.signOut.confirm')}
      isLoading={request.isPending}
      onConfirm={() => request.mutate()}
      onClose={onClose}
    >
      <RequestErrorNotice error={request.error} />
    </ConfirmDialog>
  );
}
