import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

import { CommandError } from '@/scripts/command';

import type { Stack } from './stack';

const MIN_JAVA_VERSION = 17;

export function requireEmulatorTools(): void {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new CommandError('The Firebase CLI is missing. Run: npm install -g firebase-tools@14');
  }
  const { stderr } = spawnSync('java', ['-version'], { encoding: 'utf8' });
  const javaVersion = Number(/version "(\d+)/.exec(stderr ?? '')?.[1] ?? 0);
  if (javaVersion < MIN_JAVA_VERSION) {
    throw new CommandError(
      `The Firestore emulator needs Java ${MIN_JAVA_VERSION} or later on the PATH.`,
    );
  }
}

export async function requireFreePorts({ ports, bindHost }: Stack): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, bindHost);
    await once(server, 'listening').catch(() => {
      throw new CommandError(
        `Port ${port} (${name}) is in use. Stop its process, or set VORBOHNE_PORT_BASE.`,
      );
    });
    await once(server.close(), 'close');
  }
}
