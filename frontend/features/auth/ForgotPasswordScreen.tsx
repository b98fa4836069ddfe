import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import { getFieldProps } from '@/components/getFieldProps';
import Notice from '@/components/Notice';
import SubmitButton from '@/components/SubmitButton';
import { useGoBack } from '@/components/useGoBack';
import { useRequestForm } from '@/components/useRequestForm';

import AuthLayout from './AuthLayout';
import { createEmailSchema } from './credentialSchemas';
import EmailField from './EmailField';
import { useSessionActions } from './session/hooks';

export default function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { requestPasswordReset } = useSessionActions();
  const { form, request } = useRequestForm({
    initialValues: { email: '' },
    fieldSchemas: { email: createEmailSchema(t) },
    sendRequest: ({ email }) => requestPasswordReset({ email: email.trim() }),
  });

  return (
    <AuthLayout pageTitle={t('auth.forgotPassword.title')}>
      <AppText role="heading" variant="title">
        {t('auth.forgotPassword.title')}
      </AppText>
      {request.isSuccess ? (
        <Notice
          tone="success"
          icon="mail"
          message={t('auth.forgotPassword.sent', { email: request.variables.email.trim() })}
        />
      ) : (
        <>
          <AppText color="textSecondary">{t('auth.forgotPassword.instructions')}</AppText>
          <EmailField
            {...getFieldProps(form, 'email')}
            enterKeyHint="send"
            onSubmitEditing={form.submitForm}
          />
          <SubmitButton
            label={t('auth.forgotPassword.submit')}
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
