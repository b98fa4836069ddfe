import { assertServerPackagesInstalled, POETRY_RUN_ARGUMENTS } from './support/backend';
import { runCommand } from './support/processes';
import { runScript } from './support/runScript';

runScript(async (pytestArguments) => {
  assertServerPackagesInstalled();
  await runCommand('poetry', [...POETRY_RUN_ARGUMENTS, 'pytest', ...pytestArguments]);
});
