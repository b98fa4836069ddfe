import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from '@/components/ConfirmDialog';
import { getFieldProps } from '@/components/getFieldProps';
import PasswordField from '@/components/PasswordField';
import RequestErrorNotice from '@/components/RequestErrorNotice';
import { useRequestForm } from '@/components/useRequestForm';
import { createCurrentPasswordSchema } from '@/features/auth/credentialSchemas';
import { useSessionActions } from '@/features/auth/session/hooks';

type Props = { onClose: () => void };

export default function DeleteAccountDialog({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { deleteAccount } = useSessionActions();
  const { form, request } = useRequestForm({
    initialValues: { password: '' },
    fieldSchemas: { password: createCurrentPasswordSchema(t) },
    sendRequest: deleteAccount,
  });

  return (
    <ConfirmDialog
      title={t('settings.deleteAccount.title')}
      message={t('settings.deleteAccount.message')}
      confirmLabel={t('settings.deleteAccount.confirm')}
      isDestructive
      isLoading={request.isPending}
      onConfirm={form.submitForm}
      onClose={onClose}
    >
      <PasswordField
        {...getFieldProps(form, 'password')}
        label={t('auth.password')}
        autoComplete="current-password"
      />
      <RequestErrorNotice error={request.error} />
    </ConfirmDialog>
  );
}
