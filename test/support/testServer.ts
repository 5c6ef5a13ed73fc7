import { randomBytes } from 'node:crypto';

import type { ServerContext } from '@/functions/src/core/context';
import type { MailMessage } from '@/types/mail';
import type { PushMessage } from '@/types/push';

import { connectAdminClients } from '../emulator/adminClients';
import { clearProject } from '../emulator/emulatorApi';
import { recordIndexUsage } from '../emulator/indexCoverage';
import { DEFAULT_NOW } from './builders';
import { startPayPalStandIn } from './paypalStandIn';
import { createTestProject } from './testProject';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The server's handlers on a project of their own, with a clock that moves only on request. */
export async function startTestServer() {
  const projectId = `demo-${randomBytes(6).toString('hex')}`;
  const { db, auth, disconnect } = connectAdminClients(projectId);
  const pushes: (PushMessage & { userId: string })[] = [];
  const mails: MailMessage[] = [];
  let time = DEFAULT_NOW;
  const paypal = await startPayPalStandIn(() => time);

  const context: ServerContext = {
    db,
    auth,
    paypal: paypal.createGateway(),
    push: { send: async (userId, message) => void pushes.push({ userId, ...message }) },
    mail: { send: async (message) => void mails.push(message) },
    now: () => time,
    functionsUrl: 'https://functions.vorbohne.example',
    webAppUrl: 'https://vorbohne.example',
  };
  const project = createTestProject(context);

  return {
    ...project,
    projectId,
    paypal: paypal.controls,
    pushes,
    mails,
    setTime: (newTime: number) => void (time = newTime),
    advanceTime: (durationMs: number) => void (time += durationMs),
    async reset() {
      await clearProject(projectId);
      project.resetIds();
      paypal.reset();
      context.paypal = paypal.createGateway();
      pushes.length = 0;
      mails.length = 0;
      time = DEFAULT_NOW;
    },
    async stop() {
      await clearProject(projectId);
      await disconnect();
      paypal.stop();
    },
  };
}

/** Gives a Jest file its own server. Its members exist only inside tests and hooks. */
export function setUpTestServer({ resetsBeforeEach = true } = {}): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer()));
  if (resetsBeforeEach) beforeEach(() => server.reset());
  afterAll(async () => {
    await recordIndexUsage(server.projectId);
    await server.stop();
  });
  return server;
}
