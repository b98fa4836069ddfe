import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import TextField, { type TextFieldProps } from '@/components/TextField';

export default function EmailField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      {...props}
    />
  );
}
