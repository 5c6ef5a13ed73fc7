import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';
import { createServer, type RequestListener, type Server } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { CommandError, failCommand, type ProcessOptions, startProcess } from '@/scripts/command';

import { getRunPath } from './environment';

const POLL_INTERVAL_MS = 200;
/** Long enough for the Firebase CLI to download the Firestore emulator on its first start. */
const START_TIMEOUT_MS = 10 * 60_000;

interface Service extends ProcessOptions {
  name: string;
  command: string;
  args: string[];
  /** The service is ready when its output contains this text. */
  readyText: string;
}

/** Starts a long-running process that logs to `<name>.log`. Its exit fails the whole command. */
export async function startService({ name, command, args, readyText, ...options }: Service) {
  const logPath = getRunPath(`${name}.log`);
  const logFile = openSync(logPath, 'w');
  startProcess(command, args, { ...options, stdio: ['ignore', logFile, logFile] })
    .on('error', failCommand)
    .on('exit', (exitCode, signal) =>
      failCommand(new CommandError(`${name} stopped: exit=${exitCode ?? signal}. See ${logPath}`)),
    );

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!readFileSync(logPath, 'utf8').includes(readyText)) {
    if (Date.now() > deadline) throw new CommandError(`${name} did not start. See ${logPath}`);
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Starts an HTTP server in this process. Port 0 selects a free port. */
export async function startHttpServer(
  listener: RequestListener,
  port: number,
  host: string,
): Promise<Server> {
  const server = createServer(listener).listen(port, host);
  // Closing an idle connection races with a client that reuses it.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  return server;
}
