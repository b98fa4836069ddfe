import { spawnSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

import { ROOT_DIRECTORY } from './paths';
import { startProcess, type ProcessOptions, type RunningProcess } from './processes';

const HEALTH_POLL_INTERVAL_MS = 200;
const STARTUP_TIMEOUT_MS = 120_000;

export const POETRY_RUN_ARGUMENTS = ['-C', 'backend', 'run'];

export function assertServerPackagesInstalled(): void {
  const { error, status } = spawnSync(
    'poetry',
    [...POETRY_RUN_ARGUMENTS, 'python', '-c', 'import uvicorn, psycopg'],
    { cwd: ROOT_DIRECTORY },
  );
  if (error) {
    throw new Error(
      'Poetry is missing: run `pipx install poetry`, then `poetry -C backend install`.',
    );
  }
  if (status !== 0) {
    throw new Error("The server's packages are missing: run `poetry -C backend install`.");
  }
}

async function isApiHealthy(port: number): Promise<boolean> {
  const response = await fetch(`http://127.0.0.1:${port}/health`).catch(() => null);
  return response?.ok ?? false;
}

/**
 * Starts the API's development entry point and resolves when it answers on `port`. If the API exits
 * first, it has printed the cause, and this process exits with the same code.
 */
export async function startApi(
  port: number,
  apiArguments: string[],
  options: ProcessOptions,
): Promise<RunningProcess> {
  assertServerPackagesInstalled();
  const api = startProcess(
    'poetry',
    [...POETRY_RUN_ARGUMENTS, 'python', '-m', 'dev', ...apiArguments],
    {
      ...options,
      env: { ...options.env, API_PORT: String(port) },
    },
  );

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const exitCode = await Promise.race([api.exit, sleep(HEALTH_POLL_INTERVAL_MS, undefined)]);
    if (exitCode !== undefined) process.exit(exitCode || 1);
    if (await isApiHealthy(port)) return api;
  }
  await api.stop();
  throw new Error(`The API did not answer on port ${port} within ${STARTUP_TIMEOUT_MS} ms`);
}
