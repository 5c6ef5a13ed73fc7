import { getLaunchOptions } from '@/test/emulator/chromium';
import { getRunPath } from '@/test/emulator/environment';

import { expect, test } from '../support/fixtures';
import { createReadyOrder } from '../support/orders';
import { pressButton } from '../support/locators';
import { readStatus } from './boardSteps';

/** Chromium plays a single JPEG with this extension as the camera's video. */
const CAMERA_FRAME_PATH = getRunPath('camera-frame.mjpeg');

test.use({
  launchOptions: getLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${CAMERA_FRAME_PATH}`,
  ]),
});

test('the camera reads the QR code on the customer’s screen', async ({ server, openApp }) => {
  const { operator } = await server.createCafe();
  const customer = await server.createCustomer();
  const order = await createReadyOrder(server);
  const phone = await openApp(customer, `/order/${order.id}`);
  await expect(phone.getByRole('img', { name: 'QR code for pickup' })).toBeVisible();
  await phone.screenshot({ type: 'jpeg', path: CAMERA_FRAME_PATH });

  const board = await openApp(operator, '/board', { permissions: ['camera'] });
  await pressButton(board, 'Scan or enter code');

  await expect(board.getByText('Code matches. Hand it over!')).toBeVisible();
  expect(await readStatus(server, order)).toBe('collected');
});
