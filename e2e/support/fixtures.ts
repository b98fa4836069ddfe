import {
  test as baseTest,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { registerAccount, type Account } from './api';

type Fixtures = {
  /** A new account with no courses. */
  account: Account;
  /** Opens a page with its own storage, like a second device. */
  openClient: (options?: BrowserContextOptions) => Promise<Page>;
};

export const test = baseTest.extend<Fixtures>({
  // Playwright reads a fixture's dependencies from its destructured first parameter.
  // eslint-disable-next-line no-empty-pattern
  account: async ({}, provideFixture) => provideFixture(await registerAccount()),

  async openClient({ browser }, provideFixture) {
    const contexts: BrowserContext[] = [];
    await provideFixture(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect } from '@playwright/test';
