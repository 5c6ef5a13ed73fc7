import { getCafes } from '@/functions/src/core/collections';
import { getOverview, getTiles } from '@/functions/src/tiles/collections';
import { rebuildTiles } from '@/functions/src/tiles/rebuildTiles';
import { syncCafeTiles } from '@/functions/src/tiles/syncCafeTiles';
import { collectionPaths } from '@/lib/collectionPaths';
import { getTileCards } from '@/lib/discover/cafeCards';
import { decodeOverview } from '@/lib/discover/cafeCounts';
import { getTileId } from '@/lib/discover/tileGrid';
import { buildCafe, buildDailyHours } from '@/test/support/builders';
import { setUpTestServer } from '@/test/support/testServer';
import type { Cafe } from '@/types/cafe';
import type { Coordinates } from '@/types/geo';

const server = setUpTestServer();

const CAFE = buildCafe();
const BERLIN = { postcode: '10178', city: 'Berlin', lat: 52.52, lng: 13.405 };
const OFFER = {
  kind: 'percent',
  value: 10,
  startsAt: '2027-01-01',
  endsAt: '2027-01-31',
  requiresCode: true,
} as const;

async function saveCafe(overrides: Partial<Cafe> = {}) {
  const cafe = buildCafe(overrides);
  await server.seed(collectionPaths.cafes, [cafe]);
  await syncCafeTiles(server.db, cafe.id);
}

async function readCards(position: Coordinates = CAFE) {
  const tile = (await getTiles(server.db).doc(getTileId(position)).get()).data();
  return tile ? getTileCards(tile) : [];
}

async function readCounts() {
  return decodeOverview((await getOverview(server.db).get()).data()!);
}

test.each<Partial<Cafe>>([
  { name: 'Neubohne' },
  { openingHours: buildDailyHours('10:00', '12:00') },
  { avgRating: 4.5, ratingCount: 2 },
  { acceptingOrders: false },
  { offers: [OFFER] },
])('the card follows the change %j', async (change) => {
  await saveCafe();
  await saveCafe(change);
  expect(await readCards()).toMatchObject([change]);
});

test('a café that moves changes its tile', async () => {
  await saveCafe();
  await saveCafe(BERLIN);
  expect([await readCards(), await readCards(BERLIN)]).toMatchObject([[], [{ id: CAFE.id }]]);
});

test('a café that moves is counted only in its new city', async () => {
  await saveCafe();
  await saveCafe(BERLIN);
  expect(await readCounts()).toMatchObject([{ city: 'Berlin', count: 1 }]);
});

test.each([{ suspended: true }, { ownerId: null }])(
  'a café with %j leaves its tile',
  async (change) => {
    await saveCafe({ id: 'neighbour' });
    await saveCafe();
    await saveCafe(change);
    expect(await readCards()).toMatchObject([{ id: 'neighbour' }]);
  },
);

test('a suspended café stays in the index', async () => {
  await saveCafe({ name: 'Café Müller', suspended: true });
  expect(await server.readCollection(collectionPaths.cafeIndex)).toMatchObject([
    { nameWords: ['cafe', 'muller'], cityId: 'leipzig-sn', tileId: null },
  ]);
});

test('a deleted café leaves nothing behind', async () => {
  await saveCafe();
  await getCafes(server.db).doc(CAFE.id).delete();
  await syncCafeTiles(server.db, CAFE.id);
  expect([
    await readCards(),
    await readCounts(),
    await server.readCollection(collectionPaths.cafeIndex),
  ]).toEqual([[], [], []]);
});

test('a repeated event counts a café once', async () => {
  await saveCafe();
  await syncCafeTiles(server.db, CAFE.id);
  expect(await readCounts()).toMatchObject([{ count: 1 }]);
});

test('cafés that join one tile at the same time are all counted', async () => {
  await Promise.all(['a', 'b', 'c'].map((id) => saveCafe({ id })));
  expect(await readCounts()).toMatchObject([{ count: 3 }]);
});

test('a rebuild restores what the trigger wrote and removes stale tiles', async () => {
  await saveCafe();
  await saveCafe({ id: 'berlin', ...BERLIN });
  await saveCafe({ id: 'suspended', suspended: true });
  const readDerivedData = () =>
    Promise.all(
      [collectionPaths.tiles, collectionPaths.cafeIndex].map((path) => server.readCollection(path)),
    );
  const expectedData = await readDerivedData();
  await server.db.recursiveDelete(server.db.collection(collectionPaths.tiles));
  await server.db.recursiveDelete(server.db.collection(collectionPaths.cafeIndex));
  await server.seed(collectionPaths.tiles, [{ id: '1_1' }]);

  await rebuildTiles(server.db);

  expect(await readDerivedData()).toEqual(expectedData);
});
