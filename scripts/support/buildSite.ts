import { FRONTEND_DIRECTORY, SITE_DIRECTORY } from './paths';
import { runCommand } from './processes';

export function buildSite(): Promise<void> {
  return runCommand('expo', ['export', '--platform', 'web', '--output-dir', SITE_DIRECTORY], {
    cwd: FRONTEND_DIRECTORY,
  });
}
