import fc from 'fast-check';

import { MAP_PAGE_SCRIPT } from '@/components/map/mapPageScript.generated';
import { sumBy } from '@/lib/arrays';
import { createOverview, decodeOverview } from '@/lib/discover/cafeCounts';
import { isInViewport } from '@/lib/discover/camera';
import { createClusterIndex, getClusterAction, getClusters } from '@/lib/discover/clusters';
import { createTiles } from '@/lib/discover/createTiles';
import { getFocusCamera, moveFocus } from '@/lib/discover/focus';
import { bundleMapPage } from '@/scripts/bundleMapPage';
import { buildCafe } from '@/test/support/builders';
import type { Camera, Focus } from '@/types/map';

const VIEWPORT = { width: 300, height: 300 };
const LEIPZIG = { lat: 51.34, lng: 12.37 };
const DEVICE_FOCUS: Focus = { kind: 'device', ...LEIPZIG, zoom: null };

function pressCluster(...latitudes: number[]) {
  const cafes = latitudes.map((lat, index) => buildCafe({ id: `cafe-${index}`, ...LEIPZIG, lat }));
  const index = createClusterIndex(cafes, []);
  const [cluster] = getClusters(index, { ...LEIPZIG, zoom: 10 }, VIEWPORT);
  return { index, action: getClusterAction(index, cluster, VIEWPORT) };
}

test('the counts in the view of the whole country add up to all cafés', () => {
  const position = fc.record({
    lat: fc.double({ min: 47.3, max: 55, noNaN: true }),
    lng: fc.double({ min: 5.9, max: 15, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(position, { maxLength: 200, size: 'max' }), (positions) => {
      const cafes = positions.map((coordinates, index) =>
        buildCafe({ id: `cafe-${index}`, ...coordinates }),
      );
      const index = createClusterIndex([], decodeOverview(createOverview(createTiles(cafes))));
      const clusters = getClusters(index, getFocusCamera(null, [], VIEWPORT), VIEWPORT);
      expect(sumBy(clusters, ({ count }) => count)).toBe(cafes.length);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('a press on a cluster zooms in until its cafés separate', () => {
  const { index, action } = pressCluster(51.34, 51.342);
  const { focus } = action as { focus: Camera };
  expect(
    getClusters(index, focus, VIEWPORT)
      .map(({ id }) => id)
      .sort(),
  ).toEqual(['cafe-0', 'cafe-1']);
});

test('a press on cafés at one spot lists them', () => {
  expect(pressCluster(51.34, 51.34).action).toMatchObject({
    type: 'listCafes',
    cards: { length: 2 },
  });
});

test('the first view includes the nearest café even if it is 9.9 km away', () => {
  const card = { ...LEIPZIG, lat: LEIPZIG.lat + 0.089 };
  expect(isInViewport(card, getFocusCamera(DEVICE_FOCUS, [{ card }], VIEWPORT), VIEWPORT)).toBe(
    true,
  );
});

test('zooming keeps the focus on the device', () => {
  expect(moveFocus(DEVICE_FOCUS, { ...LEIPZIG, zoom: 16 })).toEqual({ ...DEVICE_FOCUS, zoom: 16 });
});

test('panning moves the focus to the map', () => {
  const camera = { lat: 51.4, lng: 12.37, zoom: 14 };
  expect(moveFocus(DEVICE_FOCUS, camera)).toEqual({ kind: 'map', ...camera });
});

test('the generated page script is up to date (npm run generate:map)', () => {
  expect(MAP_PAGE_SCRIPT).toBe(bundleMapPage());
});
