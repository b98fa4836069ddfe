import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import { getFieldProps } from '@/components/getFieldProps';
import Notice from '@/components/Notice';
import SubmitButton from '@/components/SubmitButton';
import { useGoBack } from '@/components/useGoBack';
import { useRequestForm } from '@/components/useRequestForm';
import type { ScreenProps } from '@/config/routes';

import AuthLayout from './AuthLayout';
import { createNewPasswordSchema } from './credentialSchemas';
import NewPasswordField from './NewPasswordField';
import { useSessionActions } from './session/hooks';

export default function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { confirmPasswordReset } = useSessionActions();
  const { form, request } = useRequestForm({
    initialValues: { password: '' },
    fieldSchemas: { password: createNewPasswordSchema(t) },
    sendRequest: ({ password }) => confirmPasswordReset({ token: route.params.token, password }),
  });

  return (
    <AuthLayout pageTitle={t('auth.resetPassword.title')}>
      <AppText role="heading" variant="title">
        {t('auth.resetPassword.title')}
      </AppText>
      {request.isSuccess ? (
        <Notice tone="success" icon="checkmark-circle" message={t('auth.resetPassword.saved')} />
      ) : (
        <>
          <NewPasswordField
            {...getFieldProps(form, 'password')}
            onSubmitEditing={form.submitForm}
          />
          <SubmitButton
            label={t('auth.resetPassword.submit')}
            request={request}
            onPress={form.submitForm}
          />
        </>
      )}
      <Button
        label={t('auth.backToSignIn')}
        variant={request.isSuccess ? 'primary' : 'link'}
        onPress={goBack}
      />
    </AuthLayout>
  );
}
