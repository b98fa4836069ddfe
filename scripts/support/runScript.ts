import { existsSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths';

const ENV_FILE = path.join(ROOT_DIRECTORY, '.env');

/** Loads `.env`, calls `main` with the command-line arguments, and reports a failure in one line. */
export function runScript(main: (scriptArguments: string[]) => Promise<void>): void {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  // The project uses none of Expo's hosted services, so its commands also work with no internet.
  process.env.EXPO_OFFLINE ??= '1';
  process.env.EXPO_NO_TELEMETRY ??= '1';

  main(process.argv.slice(2)).catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
