import { runPlaywright } from './support/runPlaywright';
import { runScript } from './support/runScript';

// Arguments select a subset, for example `npm run screenshots -- editor --project de`.
runScript((playwrightArguments) =>
  runPlaywright(['--config', 'e2e/screenshots', ...playwrightArguments]),
);
