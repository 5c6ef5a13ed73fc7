import { CITY_ALIASES } from '@/functions/src/places/aliases';
import { findNearestCity } from '@/functions/src/places/findNearestCity';
import { getPlaceTable } from '@/functions/src/places/placeTable';
import { toStreetKey } from '@/functions/src/places/streets';

const { cities, postcodes } = getPlaceTable();

test('every postcode belongs to a city', () => {
  expect([...postcodes].filter(([, postcode]) => postcode.cities.length === 0)).toEqual([]);
});

test('no two cities share a label', () => {
  expect(new Set([...cities.values()].map(({ place }) => place.label)).size).toBe(cities.size);
});

test('every alias refers to a city in the table', () => {
  expect(Object.keys(CITY_ALIASES).filter((cityId) => !cities.has(cityId))).toEqual([]);
});

test('a postcode in an exclave does not create a second city', () => {
  expect(cities.get('bremen-hb')?.postcodes).toContain('27568');
});

test('a municipality at a state border is in its own state', () => {
  expect(postcodes.get('89275')?.cities[0].place).toMatchObject({ name: 'Elchingen', state: 'BY' });
});

test('the outskirts of a large city belong to it', () => {
  expect(findNearestCity({ lat: 52.535, lng: 13.2 })?.name).toBe('Berlin');
});

test('a position abroad is in no city', () => {
  expect(findNearestCity({ lat: 48.85, lng: 2.35 })).toBeNull();
});

test.each([
  'Karl-Heine-Str. 12a',
  'karl heine strasse',
  'Karl-Heine-Str.12-14',
  'Karl-Heine-Straße 5 (Hof)',
])('%j has the key of its street', (street) =>
  expect(toStreetKey(street)).toBe('karlheinestrasse'),
);

test('a date in a street name is not taken for the house number', () => {
  expect(toStreetKey('Straße des 17. Juni 100')).toBe('strassedes17juni');
});
