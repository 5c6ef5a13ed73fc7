import { createRange } from '@/lib/arrays';
import { getTileCards } from '@/lib/discover/cafeCards';
import { createOverview, decodeOverview, sumCountsByCity } from '@/lib/discover/cafeCounts';
import { createTiles } from '@/lib/discover/createTiles';
import { MAX_SAVED_CHARACTERS, mergeSavedTiles } from '@/lib/discover/savedTiles';
import { createTileWatcher } from '@/lib/discover/tileWatcher';
import { buildCafe } from '@/test/support/builders';
import type { Cafe } from '@/types/cafe';

describe('cards', () => {
  test('a decoded card equals its café', () => {
    const cafe = buildCafe({
      avgRating: 4.5,
      ratingCount: 2,
      hoursExceptions: [{ date: '2027-12-24', windows: [] }],
    });
    expect(cafe).toMatchObject(getTileCards(createTiles([cafe])[0])[0]);
  });

  test('a tile with 1,000 cafés takes less than a third of a document', () => {
    const [tile] = createTiles(
      createRange(1000).map((index) => buildCafe({ id: String(index).padStart(20, 'x') })),
    );
    expect(Buffer.byteLength(Object.entries(tile.cards).join())).toBeLessThan(2 ** 20 / 3);
  });
});

describe('counts by city', () => {
  const countByCity = (cafes: Cafe[]) =>
    sumCountsByCity(decodeOverview(createOverview(createTiles(cafes))));

  test("adds up a city's tiles", () => {
    const cafes = [buildCafe({ id: 'a', lat: 51.34 }), buildCafe({ id: 'b', lat: 51.41 })];
    expect(countByCity(cafes)).toMatchObject([{ city: 'Leipzig', count: 2 }]);
  });

  test('keeps distant namesakes apart', () => {
    const cafes = [49.3, 54.1].map((lat) =>
      buildCafe({ id: `cafe-${lat}`, city: 'Neustadt', lat }),
    );
    expect(countByCity(cafes)).toMatchObject([{ count: 1 }, { count: 1 }]);
  });
});

describe('saved tiles', () => {
  const buildTile = (id: string, size = 1) => ({ id, cards: { cafe: 'x'.repeat(size) } });
  const halfLimit = MAX_SAVED_CHARACTERS / 2;

  test('a received tile replaces its saved version', () => {
    expect(mergeSavedTiles([buildTile('a')], [{ id: 'a', cards: {} }], new Set(['a']))).toEqual([
      { id: 'a', cards: {} },
    ]);
  });

  test('the oldest tile is dropped at the size limit', () => {
    const savedTiles = [buildTile('newer', halfLimit), buildTile('older', halfLimit)];
    const tiles = mergeSavedTiles(savedTiles, [buildTile('received')], new Set(['received']));
    expect(tiles.map(({ id }) => id)).toEqual(['received', 'newer']);
  });

  test('a watched tile is never dropped', () => {
    const tiles = mergeSavedTiles(
      [buildTile('a', MAX_SAVED_CHARACTERS)],
      [buildTile('b')],
      new Set(['a', 'b']),
    );
    expect(tiles).toHaveLength(2);
  });
});

describe('the tile watcher', () => {
  function watchInTurn(...tileIdLists: string[][]) {
    const log: string[] = [];
    const watcher = createTileWatcher((tileIds) => {
      log.push(`start ${tileIds}`);
      return () => log.push(`stop ${tileIds}`);
    });
    tileIdLists.forEach(watcher.watchTiles);
    return log;
  }

  test('reads only the new tiles after a pan', () => {
    expect(watchInTurn(['0_0', '0_1'], ['0_1', '0_2'])).toEqual(['start 0_0,0_1', 'start 0_2']);
  });

  test('reads the new tiles of a diagonal pan as filled rectangles', () => {
    const log = watchInTurn(['0_0', '0_1', '1_0', '1_1'], ['1_1', '1_2', '2_1', '2_2']);
    expect(log).toEqual(['start 0_0,0_1,1_0,1_1', 'start 1_2,2_2', 'start 2_1']);
  });

  test('stops a listener once all its tiles are out of range', () => {
    expect(watchInTurn(['0_0'], ['9_9'])).toEqual(['start 0_0', 'stop 0_0', 'start 9_9']);
  });
});
