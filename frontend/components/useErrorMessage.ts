import { useTranslation } from 'react-i18next';

import { ApiError, type ApiErrorCode } from '@/api/ApiError';
import { StorageWriteError } from '@/platform/StorageWriteError';

const MESSAGE_KEYS = {
  unreachable: 'errors.unreachable',
  unexpected_response: 'errors.serverProblem',
  service_unavailable: 'errors.serverProblem',
  not_found: 'errors.serverProblem',
  method_not_allowed: 'errors.serverProblem',
  validation_failed: 'errors.invalidValue',
  limit_exceeded: 'errors.invalidValue',
  request_too_large: 'errors.tooLarge',
  rate_limited: 'errors.rateLimited',
  email_taken: 'errors.emailTaken',
  invalid_credentials: 'errors.invalidCredentials',
  invalid_token: 'errors.signInExpired',
  invalid_reset_token: 'errors.invalidResetLink',
  wrong_password: 'errors.wrongPassword',
  course_not_found: 'errors.courseNotSynced',
  share_not_found: 'errors.shareNotFound',
  version_conflict: 'errors.unknown',
  invalid_thumbnail: 'errors.unknown',
  thumbnail_not_found: 'errors.unknown',
} as const satisfies Record<ApiErrorCode, string>;

/** Returns a function that describes any thrown value in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (error instanceof StorageWriteError) return t('errors.storageFull');
    if (!(error instanceof ApiError)) return t('errors.unknown');
    const { field, limit } = error.body;
    if (error.code === 'validation_failed' && field === 'email') return t('auth.invalidEmail');
    if (error.code === 'limit_exceeded' && limit) return t('errors.limitExceeded', { limit });
    // A newer server may send a code that this app does not know.
    return t(MESSAGE_KEYS[error.code] ?? 'errors.unknown');
  };
}
