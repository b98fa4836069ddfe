import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import PasswordField from '@/components/PasswordField';
import type { TextFieldProps } from '@/components/TextField';

import { MIN_PASSWORD_LENGTH } from './credentialSchemas';

export default function NewPasswordField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint', { min: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      enterKeyHint="done"
      {...props}
    />
  );
}
