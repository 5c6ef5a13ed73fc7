// Writes the README's pictures. It needs `npm run dev` running with fresh demo data.
import { type Browser, chromium, type Page } from '@playwright/test';
import sharp from 'sharp';

import { getUsers } from '@/functions/src/core/collections';
import { addCleanup, runCommand } from '@/scripts/command';
import { getLaunchOptions } from '@/test/emulator/chromium';
import { selectStack } from '@/test/emulator/environment';
import { createDevice, VIEWPORTS } from '@/test/support/appPage';

import { connectToBackend } from './backend';
import { DEMO_LOGINS, type DemoLogin } from './demo/logins';

/** Long enough for images to load and animations to end. */
const SETTLE_MS = 2500;

async function openPage(
  browser: Browser,
  login: DemoLogin,
  viewport: { width: number; height: number },
): Promise<Page> {
  await getUsers(connectToBackend().db).doc(login.id).update({ language: 'en', mapConsent: true });
  const device = await createDevice(browser, login, { viewport, deviceScaleFactor: 1.5 });
  const page = await device.newPage();
  await page.goto('/');
  return page;
}

async function saveScreenshot(page: Page, name: string, expectedText: string): Promise<void> {
  await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
  await page.waitForTimeout(SETTLE_MS);
  await sharp(await page.screenshot())
    .webp({ quality: 85 })
    .toFile(`docs/screenshots/${name}.webp`);
}

function pressButton(page: Page, name: RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

async function saveCustomerScreens(page: Page): Promise<void> {
  await saveScreenshot(page, 'discover', 'Morgenmilch');
  await pressButton(page, /^Ready at/);
  await saveScreenshot(page, 'pickup', 'Ready for you');
  await pressButton(page, /^Back/);
  await pressButton(page, /^Röstwerk,/);
  await saveScreenshot(page, 'cafe', 'Cappuccino');
  await page.goto('/recommend');
  await saveScreenshot(page, 'recommend', 'Your recommendations');
}

runCommand(async () => {
  selectStack('dev');
  const browser = await chromium.launch(getLaunchOptions());
  addCleanup(() => browser.close());
  await saveCustomerScreens(await openPage(browser, DEMO_LOGINS.customer, VIEWPORTS.phone));
  const boardPage = await openPage(browser, DEMO_LOGINS.operator, VIEWPORTS.tablet);
  await saveScreenshot(boardPage, 'board', 'Hand over');
});
