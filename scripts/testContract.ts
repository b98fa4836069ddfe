import { FRONTEND_DIRECTORY } from './support/paths';
import { runCommand } from './support/processes';
import { runScript } from './support/runScript';
import { runWithTestServer } from './support/runWithTestServer';

runScript((jestArguments) =>
  runWithTestServer({}, ({ baseUrl }) =>
    runCommand('jest', [...jestArguments, '--selectProjects', 'contract'], {
      cwd: FRONTEND_DIRECTORY,
      env: { CONTRACT_API_URL: baseUrl },
    }),
  ),
);
