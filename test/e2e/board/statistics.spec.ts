import { readFileSync } from 'node:fs';

import { writeOrders } from '@/dev/demo/writeOrders';
import { DAY_MS } from '@/lib/berlinTime';
import { collectionPaths } from '@/lib/collectionPaths';
import { buildOrder, DEFAULT_NOW } from '@/test/support/builders';
import type { TestUser } from '@/test/support/seeder';

import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/locators';

let operator: TestUser;

function buildCollectedOrder(ageInDays: number) {
  return buildOrder({
    id: `order-${ageInDays}`,
    status: 'collected',
    pickupAt: DEFAULT_NOW - ageInDays * DAY_MS,
  });
}

function buildReview(stars: number, ageInDays: number) {
  const item = { itemName: 'Croissant', illustration: 'croissant' };
  return {
    ...item,
    id: `review-${ageInDays}`,
    stars,
    text: '',
    createdAt: DEFAULT_NOW - ageInDays * DAY_MS,
  };
}

test.beforeEach(async ({ server }) => {
  operator = (await server.createCafe()).operator;
  await writeOrders(server.db, [0, 3, 6, 7, 13, 40].map(buildCollectedOrder));
});

test('the revenue and its change follow the period', async ({ openApp }) => {
  const page = await openApp(operator, '/statistics');
  const revenue = page.getByRole('group', { name: 'Revenue', exact: true });
  await expect(revenue).toHaveText(/€19\.20.*\+50%/);
  await page.getByRole('radio', { name: '30 days' }).click();
  await expect(revenue).toHaveText(/€32\.00.*\+400%/);
  await page.getByRole('radio', { name: '90 days' }).click();
  await expect(revenue).toHaveText(/€38\.40.*No orders in the 90 days before/);
});

test('the average rating counts only the reviews of the period', async ({ server, openApp }) => {
  await server.seed(collectionPaths.publicReviews('cafe-1'), [
    buildReview(5, 0),
    buildReview(4, 6),
    buildReview(1, 7),
  ]);
  const page = await openApp(operator, '/statistics');
  await expect(page.getByRole('group', { name: 'Average rating' })).toHaveText(/4\.5.*2 reviews/);
});

test('last month’s statement downloads as CSV', async ({ openApp }) => {
  const page = await openApp(operator, '/statistics');
  await pressButton(page, 'Monthly statement');
  await pressButton(page, 'Previous month');
  await expect(page.getByText('Sat 26 Dec')).toBeVisible();
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export as CSV');
  expect(readFileSync(await (await download).path(), 'utf8')).toContain('2026-12-26;1;0;6,40');
});
