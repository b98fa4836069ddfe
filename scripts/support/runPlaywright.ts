import { buildSite } from './buildSite';
import { SITE_DIRECTORY } from './paths';
import { runCommand } from './processes';
import { runWithTestServer } from './runWithTestServer';

/** Builds the site and runs Playwright against it, on a real server with a temporary database. */
export async function runPlaywright(playwrightArguments: string[]): Promise<void> {
  await buildSite();
  await runWithTestServer({ siteDirectory: SITE_DIRECTORY }, ({ baseUrl, mailDirectory }) =>
    runCommand('playwright', ['test', ...playwrightArguments], {
      env: { E2E_BASE_URL: baseUrl, E2E_API_URL: baseUrl, MAIL_DIRECTORY: mailDirectory },
    }),
  );
}
