import type { Page } from '@playwright/test';

import type { Credentials } from './api';

/** Fills in and submits the sign-in form, in any language. */
export async function submitCredentials(
  page: Page,
  { email, password }: Credentials,
): Promise<void> {
  await page.locator('input[type="email"]').fill(email);
  await page.locator('input[type="password"]').fill(password);
  await page.keyboard.press('Enter');
}

/** Signs in through the form and waits for the course list. */
export async function signIn(page: Page, credentials: Credentials): Promise<void> {
  await page.goto('/sign-in');
  await submitCredentials(page, credentials);
  await page.waitForURL((url) => url.pathname === '/');
}
