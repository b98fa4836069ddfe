import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import ConfirmDialog from '@/components/ConfirmDialog';
import RequestErrorNotice from '@/features/auth/RequestErrorNotice';

type Props = { revocation: UseMutationResult<void, Error, void> };

/** The parent unmounts this, and with it the dialog, once the link is revoked. */
export default function RevokeLinkButton({ revocation }: Props): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function openDialog(): void {
    revocation.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button label={t('sharing.revoke.open')} variant="link" onPress={openDialog} />
      {isConfirming && (
        <ConfirmDialog
          title={t('sharing.revoke.title')}
          message={t('sharing.revoke.message')}
          confirmLabel={t('sharing.revoke.confirm')}
          isDestructive
          isLoading={revocation.isPending}
          onConfirm={revocation.mutate}
          onClose={() => setIsConfirming(false)}
        >
          <RequestErrorNotice error={revocation.error} />
        </ConfirmDialog>
      )}
    </>
  );
}
