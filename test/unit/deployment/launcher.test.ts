import { spawnSync } from 'node:child_process';
import type { AddressInfo } from 'node:net';

import { ROOT_DIRECTORY } from '@/test/emulator/environment';
import { requireFreePorts } from '@/test/emulator/prerequisites';
import { startHttpServer } from '@/test/emulator/service';
import { describeStack, LOOPBACK_HOST } from '@/test/emulator/stack';

test('a missing Firebase CLI stops `npm run dev` with one line', () => {
  const { status, stderr } = spawnSync(process.execPath, ['--import', 'tsx', 'dev/run.ts'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, PATH: '' },
    encoding: 'utf8',
  });
  expect({ status, stderr }).toEqual({
    status: 1,
    stderr: 'The Firebase CLI is missing. Run: npm install -g firebase-tools@14\n',
  });
});

test('a port in use is named', async () => {
  const server = await startHttpServer(() => {}, 0, LOOPBACK_HOST);
  const { port } = server.address() as AddressInfo;
  const check = requireFreePorts(describeStack(`http://${LOOPBACK_HOST}:${port}`));
  await expect(check.finally(() => server.close())).rejects.toThrow(`Port ${port} (app) is in use`);
});
