import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import Button from '@/components/Button';
import { getFieldProps } from '@/components/getFieldProps';
import Notice from '@/components/Notice';
import PasswordField from '@/components/PasswordField';
import RequestErrorNotice from '@/components/RequestErrorNotice';
import SegmentedControl from '@/components/SegmentedControl';
import UnitsControl from '@/components/UnitsControl';
import { useRequestForm } from '@/components/useRequestForm';
import type { ScreenProps } from '@/config/routes';
import { SPACING } from '@/constants/theme';
import { useLanguage } from '@/context/LanguageContext';
import type { Units } from '@/domain/course/types';

import AuthLayout from './AuthLayout';
import {
  createCurrentPasswordSchema,
  createEmailSchema,
  createNewPasswordSchema,
  MIN_PASSWORD_LENGTH,
} from './credentialSchemas';
import EmailField from './EmailField';
import { useSession, useSessionActions } from './session/hooks';

type Mode = 'signIn' | 'register';
type FormValues = { email: string; password: string; units: Units };

const MODES: Mode[] = ['signIn', 'register'];

export default function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { expiredEmail } = useSession();
  const { signIn, register } = useSessionActions();
  const passwordInputRef = useRef<TextInput>(null);
  const [mode, setMode] = useState<Mode>('signIn');
  const isRegistering = mode === 'register';
  const shareToken = route.params?.shareToken;

  const { form, request } = useRequestForm<FormValues>({
    initialValues: { email: expiredEmail ?? '', password: '', units: 'm' },
    fieldSchemas: {
      email: createEmailSchema(t),
      password: isRegistering ? createNewPasswordSchema(t) : createCurrentPasswordSchema(t),
    },
    sendRequest: ({ email, password, units }) =>
      isRegistering ? register({ email, password, units, language }) : signIn({ email, password }),
    onSuccess: () => {
      if (shareToken) navigation.navigate('SharedCourse', { token: shareToken }, { pop: true });
    },
  });

  function changeMode(nextMode: Mode): void {
    setMode(nextMode);
    request.reset();
    form.resetForm({ values: form.values });
  }

  return (
    <AuthLayout pageTitle={t(`auth.modes.${mode}`)}>
      <SegmentedControl
        label={t('auth.modesLabel')}
        optionRole="tab"
        options={MODES.map((value) => ({ value, label: t(`auth.modes.${value}`) }))}
        value={mode}
        onChange={changeMode}
      />
      {expiredEmail && !isRegistering ? (
        <Notice tone="selection" message={t('auth.sessionExpired')} />
      ) : null}
      <EmailField
        {...getFieldProps(form, 'email')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInputRef.current?.focus()}
      />
      <PasswordField
        {...getFieldProps(form, 'password')}
        ref={passwordInputRef}
        label={t('auth.password')}
        hint={isRegistering ? t('auth.passwordHint', { min: MIN_PASSWORD_LENGTH }) : undefined}
        autoComplete={isRegistering ? 'new-password' : 'current-password'}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      {isRegistering && (
        <UnitsControl
          value={form.values.units}
          onChange={(units) => form.setFieldValue('units', units)}
        />
      )}
      <RequestErrorNotice error={request.error} />
      <Button
        label={isRegistering ? t('auth.createAccount') : t('auth.modes.signIn')}
        isLoading={request.isPending}
        onPress={form.submitForm}
        style={styles.submitButton}
      />
      {!isRegistering && (
        <Button
          label={t('auth.forgotPassword.title')}
          variant="link"
          onPress={() => navigation.navigate('ForgotPassword')}
        />
      )}
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  submitButton: { marginTop: SPACING.xs },
});
