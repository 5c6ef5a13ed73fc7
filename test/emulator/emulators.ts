import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { addCleanup } from '@/scripts/command';

import { getRunPath, ROOT_DIRECTORY } from './environment';
import { startService } from './service';
import { LOOPBACK_HOST, PROJECT_ID, type Stack } from './stack';

/** Not in `.run`: the emulator's file watcher ignores every path inside a dot directory. */
export function getFunctionsDirectory(): string {
  return path.join(ROOT_DIRECTORY, 'dev/functions/dist', path.basename(getRunPath()));
}

function writeRunFile(relativePath: string, content: object): void {
  mkdirSync(path.dirname(getRunPath(relativePath)), { recursive: true });
  writeFileSync(getRunPath(relativePath), JSON.stringify(content, null, 2));
}

function buildFirebaseConfig({ ports, bindHost }: Stack) {
  return {
    // The CLI refuses a relative path that leaves the configuration's directory.
    firestore: { rules: path.join(ROOT_DIRECTORY, 'firestore.rules') },
    functions: {
      source: path.relative(getRunPath(), getFunctionsDirectory()),
      runtime: 'nodejs22',
    },
    emulators: {
      auth: { host: bindHost, port: ports.auth },
      firestore: { host: bindHost, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host: bindHost, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      // Each server test file has its own project.
      singleProjectMode: false,
    },
  };
}

/** Starts the Auth and Firestore emulators and, optionally, the Functions emulator. */
export async function startEmulators(stack: Stack, { withFunctions }: { withFunctions: boolean }) {
  writeRunFile('firebase.json', buildFirebaseConfig(stack));
  // A fresh `motd` stops the CLI from fetching its message of the day.
  writeRunFile('config/configstore/firebase-tools.json', {
    motd: { fetched: Date.now() },
    usage: false,
  });
  // The CLI keeps one locator file per project ID in TMPDIR, and its Unix sockets, whose paths
  // must be short.
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'vorbohne-'));
  addCleanup(() => rmSync(temporaryDirectory, { recursive: true, force: true }));

  // `--inspect-functions` runs all functions in one process instead of one process each.
  const selection = withFunctions
    ? ['--only', 'auth,firestore,functions', '--inspect-functions', `${stack.ports.inspector}`]
    : ['--only', 'auth,firestore'];
  await startService({
    name: 'emulators',
    command: 'firebase',
    args: ['emulators:start', '--project', PROJECT_ID, '--non-interactive', ...selection],
    readyText: 'All emulators ready',
    cwd: getRunPath(),
    env: {
      TMPDIR: temporaryDirectory,
      XDG_CONFIG_HOME: getRunPath('config'),
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      JAVA_TOOL_OPTIONS: '-Xmx1536m -XX:+UseSerialGC',
      // Lists the functions through a file instead of a server on a random port.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
  });
}
