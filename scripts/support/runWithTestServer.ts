import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startApi } from './backend';
import { findFreePort } from './network';

type TestServer = { baseUrl: string; mailDirectory: string };

/**
 * Runs `task` against the real server, on a free port and a database that is dropped afterwards.
 * With `siteDirectory`, the server also serves that built site with its production headers.
 */
export async function runWithTestServer(
  { siteDirectory }: { siteDirectory?: string },
  task: (server: TestServer) => Promise<void>,
): Promise<void> {
  const port = await findFreePort();
  const baseUrl = `http://127.0.0.1:${port}`;
  const mailDirectory = mkdtempSync(path.join(tmpdir(), 'pawcours-mail-'));
  process.once('exit', () => rmSync(mailDirectory, { recursive: true }));
  const api = await startApi(port, ['--temporary-database'], {
    env: {
      API_HOST: '127.0.0.1',
      PUBLIC_BASE_URL: baseUrl,
      MAIL_DIRECTORY: mailDirectory,
      WEB_DIRECTORY: siteDirectory,
    },
    // The access log goes to standard output, and errors go to standard error.
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  try {
    await task({ baseUrl, mailDirectory });
  } finally {
    await api.stop();
  }
}
