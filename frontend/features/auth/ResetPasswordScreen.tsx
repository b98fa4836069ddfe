import { useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import { getFieldProps } from '@/components/getFieldProps';
import Notice from '@/components/Notice';
import { useGoBack } from '@/components/useGoBack';
import type { ScreenProps } from '@/config/routes';

import AuthLayout from './AuthLayout';
import { createNewPasswordSchema } from './credentialSchemas';
import NewPasswordField from './NewPasswordField';
import RequestErrorNotice from './RequestErrorNotice';
import { useSessionActions } from './session/hooks';

export default function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { confirmPasswordReset } = useSessionActions();
  const request = useMutation({
    mutationFn: (password: string) => confirmPasswordReset({ token: route.params.token, password }),
  });
  const form = useFormik({
    initialValues: { password: '' },
    validationSchema: object({ password: createNewPasswordSchema(t) }),
    onSubmit: ({ password }) => request.mutate(password),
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
          <RequestErrorNotice error={request.error} />
          <Button
            label={t('auth.resetPassword.submit')}
            isLoading={request.isPending}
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
