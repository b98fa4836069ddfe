import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { readResetLink } from './support/readResetLink';
import { signIn, submitCredentials } from './support/signIn';

const NEW_PASSWORD = 'changed-password';

let resetLink: string;

test.beforeEach(async ({ page, account }) => {
  await page.goto('/sign-in');
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await expect(page).toHaveURL('/forgot-password');
  await page.getByRole('textbox', { name: 'Email' }).fill(account.email);
  await page.getByRole('button', { name: 'Send the link' }).click();
  await expect.poll(() => readResetLink(account.email)).not.toBe('');
  resetLink = await readResetLink(account.email);
});

async function submitNewPassword(page: Page): Promise<void> {
  await page.goto(resetLink);
  await page.getByLabel('New password', { exact: true }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();
}

async function resetPassword(page: Page): Promise<void> {
  await submitNewPassword(page);
  await expect(page.getByText('Your password is changed')).toBeVisible();
}

test('the password chosen through the mailed link signs in', async ({ page, account }) => {
  await resetPassword(page);

  await page.getByRole('button', { name: 'Back to sign in' }).click();
  await submitCredentials(page, { email: account.email, password: NEW_PASSWORD });

  await expect(page.getByRole('heading', { name: 'My courses' })).toBeVisible();
});

test('the mailed link works only once', async ({ page }) => {
  await resetPassword(page);

  await submitNewPassword(page);

  await expect(page.getByText('This link has expired or was already used')).toBeVisible();
});

test('a reset signs out another client', async ({ page, account, openClient }) => {
  const secondPage = await openClient();
  await signIn(secondPage, account);

  await resetPassword(page);

  await expect(secondPage.getByText('Please sign in again')).toBeVisible();
});
