import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/useToast';

import { useSyncActions } from './hooks';

/** A sync that the user asks for. Unlike a background sync, it reports its outcome. */
export function useManualSync(): { startSync: () => void; isSyncing: boolean } {
  const { t } = useTranslation();
  const showToast = useToast();
  const { syncNow } = useSyncActions();
  const { mutate, isPending } = useMutation({
    mutationFn: () => syncNow(),
    onSuccess: (isSuccessful) =>
      showToast(isSuccessful ? t('courses.list.syncFinished') : t('courses.list.syncFailed'), {
        isError: !isSuccessful,
      }),
  });
  return { startSync: () => mutate(), isSyncing: isPending };
}
