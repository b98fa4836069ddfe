import { buildSite } from './support/buildSite';
import { SITE_DIRECTORY } from './support/paths';
import { runCommand } from './support/processes';
import { runScript } from './support/runScript';
import { runWithTestServer } from './support/runWithTestServer';

runScript(async (playwrightArguments) => {
  await buildSite();
  await runWithTestServer({ siteDirectory: SITE_DIRECTORY }, ({ baseUrl, mailDirectory }) =>
    runCommand('playwright', ['test', ...playwrightArguments], {
      env: { E2E_BASE_URL: baseUrl, E2E_API_URL: baseUrl, MAIL_DIRECTORY: mailDirectory },
    }),
  );
});
