import fc from 'fast-check';
import { computeDestinationPoint } from 'geolib';

import { getTileCards } from '@/lib/discover/cafeCards';
import {
  findCafesByName,
  listByDistance,
  listNearbyCafes,
  sortByRating,
} from '@/lib/discover/cafeList';
import { createTiles } from '@/lib/discover/createTiles';
import { getNearbyTileIds } from '@/lib/discover/tileGrid';
import { getDistanceMeters } from '@/lib/geo';
import { buildCafe } from '@/test/support/builders';

const ORIGIN = { lat: 51.34, lng: 12.37 };

/** Steps of 0.01° put many origins exactly on a cell's border or corner. */
const originInGermany = fc.record({
  lat: fc.integer({ min: 4720, max: 5510 }).map((value) => value / 100),
  lng: fc.integer({ min: 580, max: 1510 }).map((value) => value / 100),
});

const offset = fc.record({
  meters: fc.oneof(fc.integer({ min: 0, max: 15_000 }), fc.integer({ min: 9950, max: 10_050 })),
  bearing: fc.integer({ min: 0, max: 359 }),
});

test('the nearby tiles give every café within 10 km, in the order of a brute-force sort', () => {
  fc.assert(
    fc.property(
      originInGermany,
      fc.array(offset, { minLength: 60, maxLength: 100 }),
      (origin, offsets) => {
        const cafes = offsets.map(({ meters, bearing }, index) => {
          const { latitude, longitude } = computeDestinationPoint(origin, meters, bearing);
          return buildCafe({
            id: `cafe-${index}`,
            lat: latitude,
            lng: longitude,
            ratingCount: 100 - index,
          });
        });
        const expectedIds = cafes
          .filter((cafe) => getDistanceMeters(origin, cafe) <= 10_000)
          .sort((left, right) => getDistanceMeters(origin, left) - getDistanceMeters(origin, right))
          .map(({ id }) => id);

        const tileIds = getNearbyTileIds(origin);
        const cards = createTiles(cafes)
          .filter(({ id }) => tileIds.includes(id))
          .flatMap(getTileCards);

        expect(listNearbyCafes(cards, origin).map(({ card }) => card.id)).toEqual(expectedIds);
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

test('sorts by rating, then by the number of reviews, with unrated cafés last', () => {
  const cafes = listByDistance(
    [
      buildCafe({ id: 'unrated', avgRating: 0, ratingCount: 0 }),
      buildCafe({ id: 'few', avgRating: 4.5, ratingCount: 2 }),
      buildCafe({ id: 'many', avgRating: 4.5, ratingCount: 90, lat: 51.36 }),
      buildCafe({ id: 'best', avgRating: 4.9, ratingCount: 10, lat: 51.38 }),
    ],
    ORIGIN,
  );
  expect(sortByRating(cafes).map(({ card }) => card.id)).toEqual([
    'best',
    'many',
    'few',
    'unrated',
  ]);
});

describe('search by name', () => {
  const cafes = listByDistance(
    [buildCafe({ name: 'Krümel & Kanne' }), buildCafe({ name: 'Röstwerk' })],
    ORIGIN,
  );

  test.each(['kruemel', 'KRUMEL', 'kanne krü'])('matches %j', (query) => {
    expect(findCafesByName(cafes, query).map(({ card }) => card.name)).toEqual(['Krümel & Kanne']);
  });

  test('matches nothing for punctuation alone', () => {
    expect(findCafesByName(cafes, '??')).toEqual([]);
  });
});
