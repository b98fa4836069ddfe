import { createCredentials } from '../support/api';
import { submitCredentials } from '../support/signIn';
import { stallRequests } from './support/faults';
import { test } from './support/fixtures';

test('sign-in', async ({ app, page, context }) => {
  await page.goto('/sign-in');
  await app.captureState('auth-sign-in', 'auth.email');
  await app.captureModal('auth-language', 'auth.languagePicker');
  await submitCredentials(page, createCredentials());
  await app.captureState('auth-wrong-password', 'errors.invalidCredentials');
  await app.pressControl('auth.modes.register');
  await submitCredentials(page, { email: 'judge', password: 'short' });
  await app.captureState('auth-register-invalid', 'auth.invalidEmail');
  await context.setOffline(true);
  await submitCredentials(page, createCredentials());
  await app.captureState('auth-offline', 'errors.unreachable');
  await context.setOffline(false);
  await stallRequests(page, /\/auth\/register/);
  await submitCredentials(page, createCredentials());
  await app.captureState('auth-loading');
});

test('password reset', async ({ app, page }) => {
  await page.goto('/forgot-password');
  await app.captureState('auth-forgot-password', 'auth.forgotPassword.instructions');
  await app.getField('auth.email').fill(createCredentials().email);
  await app.pressControl('auth.forgotPassword.submit');
  await app.captureState('auth-link-sent', 'auth.forgotPassword.sent');
  await page.goto('/reset-password/expired-token');
  await app.captureState('auth-reset-password', 'auth.resetPassword.title');
  await page.locator('input[type="password"]').fill('long-password');
  await app.pressControl('auth.resetPassword.submit');
  await app.captureState('auth-link-expired', 'errors.invalidResetLink');
});
