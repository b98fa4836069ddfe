import { spawn, type StdioOptions } from 'node:child_process';

import { ROOT_DIRECTORY } from './paths';

const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

export type ProcessOptions = {
  cwd?: string;
  /** Added to this process's environment. */
  env?: Record<string, string | undefined>;
  stdio?: StdioOptions;
};

export type RunningProcess = {
  /** Resolves with the exit code, or with null if the process was stopped. */
  exit: Promise<number | null>;
  stop: () => Promise<void>;
};

/** Starts `command`, and stops it when this process receives a termination signal. */
export function startProcess(
  command: string,
  commandArguments: string[],
  { cwd = ROOT_DIRECTORY, env, stdio = 'inherit' }: ProcessOptions = {},
): RunningProcess {
  const child = spawn(command, commandArguments, { cwd, stdio, env: { ...process.env, ...env } });

  function terminateChild(): void {
    child.kill('SIGTERM');
  }

  TERMINATION_SIGNALS.forEach((signal) => process.on(signal, terminateChild));
  const exit = new Promise<number | null>((resolve, reject) => {
    child.on('error', (error) => reject(new Error(`Cannot run ${command}: ${error.message}`)));
    child.on('exit', (exitCode) => resolve(child.killed ? null : (exitCode ?? 1)));
  }).finally(() => TERMINATION_SIGNALS.forEach((signal) => process.off(signal, terminateChild)));

  return {
    exit,
    async stop() {
      terminateChild();
      await exit;
    },
  };
}

/** Runs `command` to its end, and rejects unless it succeeds. */
export async function runCommand(
  command: string,
  commandArguments: string[],
  options?: ProcessOptions,
): Promise<void> {
  const exitCode = await startProcess(command, commandArguments, options).exit;
  const commandLine = [command, ...commandArguments].join(' ');
  if (exitCode === null) throw new Error(`${commandLine} was stopped`);
  if (exitCode !== 0) throw new Error(`${commandLine} exited with code ${exitCode}`);
}
