import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFieldProps } from '@/components/getFieldProps';
import Notice from '@/components/Notice';
import PasswordField from '@/components/PasswordField';
import Sheet from '@/components/Sheet';
import SubmitButton from '@/components/SubmitButton';
import { useRequestForm } from '@/components/useRequestForm';
import { useToast } from '@/components/useToast';
import {
  createCurrentPasswordSchema,
  createNewPasswordSchema,
} from '@/features/auth/credentialSchemas';
import NewPasswordField from '@/features/auth/NewPasswordField';
import { useSessionActions } from '@/features/auth/session/hooks';

type Props = { onClose: () => void };

export default function ChangePasswordSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { changePassword } = useSessionActions();

  const { form, request } = useRequestForm({
    initialValues: { currentPassword: '', newPassword: '' },
    fieldSchemas: {
      currentPassword: createCurrentPasswordSchema(t),
      newPassword: createNewPasswordSchema(t),
    },
    sendRequest: changePassword,
    onSuccess: () => {
      onClose();
      showToast(t('settings.changePassword.saved'));
    },
  });

  const footer = (
    <SubmitButton
      label={t('auth.resetPassword.submit')}
      request={request}
      onPress={form.submitForm}
    />
  );

  return (
    <Sheet title={t('settings.changePassword.title')} onClose={onClose} footer={footer}>
      <PasswordField
        {...getFieldProps(form, 'currentPassword')}
        label={t('settings.changePassword.currentPassword')}
        autoComplete="current-password"
      />
      <NewPasswordField {...getFieldProps(form, 'newPassword')} onSubmitEditing={form.submitForm} />
      <Notice message={t('settings.changePassword.otherDevices')} />
    </Sheet>
  );
}
