import type { Page } from '@playwright/test';

import { getCafes } from '@/functions/src/core/collections';
import { VIEWPORTS } from '@/test/support/appPage';

import { expect, test } from '../support/fixtures';

const MAP_SCRIPT_PATTERN = /ymaps3/;
const ROESTWERK = { name: 'Röstwerk', lat: 51.3398, lng: 12.3776 };
const SPREESCHAUM = {
  name: 'Spreeschaum',
  postcode: '10117',
  city: 'Berlin',
  lat: 52.5207,
  lng: 13.3879,
};

function getRow(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name},`) });
}

function getMap(page: Page) {
  return page.getByTitle('Map of cafés').contentFrame();
}

async function submitSearch(page: Page, query: string) {
  await page.getByRole('searchbox').fill(query);
  await page.keyboard.press('Enter');
}

test('acceptance 1: without any café, Discover links to Recommend a Café', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createCustomer(), '/', { position: null });

  await expect(page.getByText('No café here yet')).toBeVisible();
  await page.getByRole('button', { name: 'Recommend a Café' }).click();
  await expect(page.getByLabel('City', { exact: true })).toBeVisible();
});

test('acceptance 3: with location denied, searching "Leipzig" recentres the map', async ({
  server,
  openApp,
}) => {
  await server.createCafe(ROESTWERK);
  const page = await openApp(await server.createCustomer({ mapConsent: true }), '/', {
    position: null,
  });
  await expect(page.getByText('Location is not shared')).toBeVisible();

  await submitSearch(page, 'Leipzig');

  const marker = getMap(page).getByRole('img', { name: 'Leipzig' });
  await expect(async () => {
    const { x, width } = (await marker.boundingBox())!;
    expect(x + width / 2).toBeCloseTo(VIEWPORTS.phone.width / 2, -1);
  }).toPass();
  await expect(getMap(page).getByRole('button', { name: 'Pin: Röstwerk' })).toBeInViewport();
  await expect(getRow(page, 'Röstwerk')).toBeVisible();
});

test('the map script is requested only after consent', async ({ server, openApp }) => {
  await server.createCafe(ROESTWERK);
  const page = await openApp(await server.createCustomer(), 'about:blank');
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Pin: Röstwerk' })).toBeVisible();
  expect(requestedUrls.join()).not.toMatch(MAP_SCRIPT_PATTERN);

  await page.getByRole('button', { name: 'Show map' }).click();

  await expect(getMap(page).getByRole('button', { name: 'Pin: Röstwerk' })).toBeVisible();
  expect(requestedUrls.join()).toMatch(MAP_SCRIPT_PATTERN);
});

test('pins lead from the whole country to one of two cafés at a spot', async ({
  server,
  openApp,
}) => {
  await server.createCafe(ROESTWERK);
  await server.createCafe({ ...ROESTWERK, name: 'Gleis Null' });
  const page = await openApp(await server.createCustomer({ mapConsent: true }), '/', {
    position: null,
  });
  const cluster = getMap(page).getByRole('button', { name: 'Pin: 2 cafés, Leipzig' });

  await cluster.click();
  await expect(getRow(page, 'Gleis Null')).toBeVisible();
  await cluster.click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Gleis Null,/ })
    .click();

  await expect(page.getByRole('heading', { name: 'Gleis Null' })).toBeVisible();
});

test('the list follows the map, and a button returns to the user', async ({ server, openApp }) => {
  await server.createCafe(ROESTWERK);
  const page = await openApp(await server.createCustomer({ mapConsent: true }));
  await expect(getMap(page).getByRole('button', { name: 'Pin: Röstwerk' })).toBeVisible();

  await page.mouse.move(60, 120);
  await page.mouse.down();
  await page.mouse.move(160, 220, { steps: 20 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'In this area' })).toBeVisible();
  await expect(getRow(page, 'Röstwerk')).not.toContainText('220 m');

  await page.getByRole('button', { name: 'Go to my location' }).click();
  await expect(getRow(page, 'Röstwerk')).toContainText('220 m');
});

test('a map that failed to load can be retried', async ({ server, openApp }) => {
  await server.createCafe(ROESTWERK);
  const page = await openApp(await server.createCustomer());
  await page.route(MAP_SCRIPT_PATTERN, (route) => route.abort(), { times: 1 });
  await page.getByRole('button', { name: 'Show map' }).click();
  await expect(page.getByText('The map did not load.')).toBeVisible();

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(getMap(page).getByRole('button', { name: 'Pin: Röstwerk' })).toBeVisible();
});

test('an unknown place is reported and the text is kept', async ({ server, openApp }) => {
  const page = await openApp(await server.createCustomer());
  await submitSearch(page, 'Atlantis');
  await expect(page.getByText('Place not found.')).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('Atlantis');
});

test('a city without cafés is filled into the recommendation', async ({ server, openApp }) => {
  await server.createCafe(ROESTWERK);
  const page = await openApp(await server.createCustomer());
  await submitSearch(page, 'Dresden');
  await page.getByRole('button', { name: 'Recommend a Café' }).click();
  await expect(page.getByLabel('City', { exact: true })).toHaveValue('Dresden');
});

test('someone abroad is one tap from a café', async ({ server, openApp }) => {
  await server.createCafe(ROESTWERK);
  const page = await openApp(await server.createCustomer(), '/', {
    position: { lat: 37.77, lng: -122.42 },
  });
  await getRow(page, 'Leipzig').click();
  await expect(getRow(page, 'Röstwerk')).toBeVisible();
});

test('the favourites filter includes a café in another city', async ({ server, openApp }) => {
  await server.createCafe(ROESTWERK);
  const { cafe } = await server.createCafe(SPREESCHAUM);
  const page = await openApp(await server.createCustomer({ favouriteCafeIds: [cafe.id] }));

  await page.getByRole('checkbox', { name: 'Favourites' }).click();

  await expect(getRow(page, 'Spreeschaum')).toBeVisible();
  await expect(getRow(page, 'Röstwerk')).toBeHidden();
});

test('a change to a café reaches the open list through the trigger', async ({
  server,
  openApp,
}) => {
  const { cafe } = await server.createCafe(ROESTWERK);
  const page = await openApp(await server.createCustomer());
  await expect(getRow(page, 'Röstwerk')).toContainText('Open until 18:00');

  await getCafes(server.db).doc(cafe.id).update({ acceptingOrders: false });

  await expect(getRow(page, 'Röstwerk')).toContainText('Not taking orders');
});

test('after a restart without the server, the saved cafés show under the banner', async ({
  server,
  openApp,
}) => {
  await server.createCafe(ROESTWERK);
  const page = await openApp(await server.createCustomer());
  await expect(getRow(page, 'Röstwerk')).toBeVisible();

  const appOrigin = new URL(page.url()).origin;
  await page.route(
    ({ origin }) => origin !== appOrigin,
    (route) => route.abort(),
  );
  await page.reload();

  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(getRow(page, 'Röstwerk')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pin: Röstwerk' })).toBeVisible();
});
