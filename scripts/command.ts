import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';
import path from 'node:path';

/** A failure that the message explains completely; it is printed without a stack trace. */
export class CommandError extends Error {}

/** `env` holds additions to the environment of this process. */
export type ProcessOptions = Pick<SpawnOptions, 'cwd' | 'stdio'> & {
  env?: Record<string, string | undefined>;
};

const cleanups: (() => unknown)[] = [];
let isExiting = false;

/** Registers work for the end of the command. Cleanups run in reverse order. */
export function addCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

async function exitCommand(exitCode: number): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    await Promise.resolve().then(cleanup).catch(console.error);
  }
  process.exit(exitCode);
}

export function failCommand(error: unknown): void {
  if (!isExiting) console.error(error instanceof CommandError ? error.message : error);
  void exitCommand(1);
}

/** Runs a command-line entry point, then its cleanups, also after an error or a signal. */
export function runCommand(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => void exitCommand(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', failCommand);
  main().then(() => exitCommand(0), failCommand);
}

/** Starts a child process that is terminated when the command ends. */
export function startProcess(
  command: string,
  args: string[],
  options: ProcessOptions,
): ChildProcess {
  const child = spawn(command, args, { ...options, env: { ...process.env, ...options.env } });
  addCleanup(async () => {
    if (child.kill('SIGTERM')) await once(child, 'exit');
  });
  return child;
}

/** Runs a child process to its end, and rejects unless its exit code is 0. */
export async function runProcess(
  command: string,
  args: string[],
  options: ProcessOptions = {},
): Promise<void> {
  const child = startProcess(command, args, { stdio: 'inherit', ...options });
  const [exitCode, signal] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new CommandError(`${path.basename(command)} failed: exit=${exitCode ?? signal}`);
  }
}

/** Returns the path of an installed package's executable. */
export function getBinaryPath(name: string): string {
  return path.resolve(__dirname, '../node_modules/.bin', name);
}
