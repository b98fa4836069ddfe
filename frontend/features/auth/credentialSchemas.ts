import type { TFunction } from 'i18next';
import { string, type StringSchema } from 'yup';

import { countCharacters } from '@/domain/text/countCharacters';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 1024;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export function createEmailSchema(t: TFunction): StringSchema<string> {
  return string()
    .trim()
    .required(t('auth.invalidEmail'))
    .matches(EMAIL_PATTERN, t('auth.invalidEmail'));
}

export function createCurrentPasswordSchema(t: TFunction): StringSchema<string> {
  return string().required(t('auth.passwordRequired'));
}

export function createNewPasswordSchema(t: TFunction): StringSchema {
  return string()
    .test(
      'minLength',
      t('auth.passwordTooShort', { min: MIN_PASSWORD_LENGTH }),
      (password = '') => countCharacters(password) >= MIN_PASSWORD_LENGTH,
    )
    .max(MAX_PASSWORD_LENGTH, t('common.textTooLong', { max: MAX_PASSWORD_LENGTH }));
}
