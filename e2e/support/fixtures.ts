import {
  expect,
  test as baseTest,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { registerAccount, type Account } from './api';
import { watchPolicyViolations } from './watchPolicyViolations';

type Fixtures = {
  /** A new account with no courses. */
  account: Account;
  /** Opens a page with its own storage, like a second device. */
  openClient: (options?: BrowserContextOptions) => Promise<Page>;
  /** Fails any test in which the site breaks its content security policy or calls another host. */
  policyViolations: string[];
};

export const test = baseTest.extend<Fixtures>({
  account: async ({}, provideFixture) => provideFixture(await registerAccount()),

  async policyViolations({}, provideFixture) {
    const violations: string[] = [];
    await provideFixture(violations);
    expect(violations).toEqual([]);
  },

  async context({ context, policyViolations }, provideFixture) {
    watchPolicyViolations(context, policyViolations);
    await provideFixture(context);
  },

  async openClient({ browser, policyViolations }, provideFixture) {
    const contexts: BrowserContext[] = [];
    await provideFixture(async (options) => {
      const context = await browser.newContext(options);
      watchPolicyViolations(context, policyViolations);
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
