import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import ConfirmDialog from '@/components/ConfirmDialog';
import RequestErrorNotice from '@/components/RequestErrorNotice';

import { useShareLinkMutations } from './shareLinkQueries';

type Props = { courseId: string; kind: Schemas['ShareKind']; onClose: () => void };

export default function RevokeLinkDialog({ courseId, kind, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { revocation } = useShareLinkMutations(courseId, kind);

  return (
    <ConfirmDialog
      title={t('sharing.revoke.title')}
      message={t('sharing.revoke.message')}
      confirmLabel={t('sharing.revoke.confirm')}
      isDestructive
      isLoading={revocation.isPending}
      onConfirm={() => revocation.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    >
      <RequestErrorNotice error={revocation.error} />
    </ConfirmDialog>
  );
}
