import { loadDemoData } from '@/dev/demo/loadDemoData';
import { DEMO_LOGINS } from '@/dev/demo/logins';
import { VIEWPORTS } from '@/test/support/appPage';

import { expect, test } from '../support/fixtures';
import { getDemoPaths, SIGNED_OUT_PATHS } from './demoPaths';
import { auditScreen } from './screenAudit';

const SMALL_GERMAN_PHONE = { viewport: VIEWPORTS.smallPhone, locale: 'de-DE' };

/** Loading each path directly also shows that a reload stays on the screen. */
async function auditPaths(page, paths: string[]) {
  for (const path of paths) {
    await page.goto(path);
    await auditScreen(page, path);
    expect.soft(new URL(page.url()).pathname).toBe(path);
  }
}

test('the signed-out screens are accessible at 320 points', async ({ openApp }) => {
  await auditPaths(await openApp(null, '/', SMALL_GERMAN_PHONE), SIGNED_OUT_PATHS);
});

for (const [role, login] of Object.entries(DEMO_LOGINS)) {
  test(`the ${role} screens are accessible at 320 points`, async ({ serverContext, openApp }) => {
    test.slow();
    await loadDemoData(serverContext, () => {});
    const paths = await getDemoPaths(serverContext.db);

    await auditPaths(await openApp(login, '/', SMALL_GERMAN_PHONE), paths[role]);
  });
}

test('the item sheet and a full checkout are accessible at 320 points', async ({
  server,
  openApp,
}) => {
  await server.createCafe();
  const page = await openApp(
    await server.createCustomer({ language: 'de' }),
    '/cafe/cafe-1',
    SMALL_GERMAN_PHONE,
  );

  await page.getByRole('button', { name: /^Flat White,/ }).click();
  await page.getByRole('radio', { name: /^Oat milk/ }).click();
  await auditScreen(page, 'the item sheet');

  await page.getByRole('dialog').getByRole('button', { name: /4,30/ }).click();
  await page.getByRole('button', { name: /Warenkorb/ }).click();
  await expect(page.getByRole('button', { name: 'Zahlungspflichtig bestellen' })).toBeEnabled();
  await auditScreen(page, 'the checkout');
});
