import fc from 'fast-check';

import { findPlaces } from '@/functions/src/places/findPlaces';
import { getDistanceMeters } from '@/lib/geo';

function findBestName(query: string) {
  return findPlaces(query)[0]?.name;
}

test('locates a city at its centre', () => {
  const marketSquare = { lat: 51.3406, lng: 12.3747 };
  expect(getDistanceMeters(findPlaces('Leipzig')[0], marketSquare)).toBeLessThan(1000);
});

test.each([
  'MÜNCHEN',
  'muenchen',
  'Munchen',
  '  München ',
  'Mu\u0308nchen',
  'Munich',
  'München, Deutschland',
])('reads %j as München', (query) => expect(findBestName(query)).toBe('München'));

test.each([
  ['FFM', 'Frankfurt am Main'],
  ['frankfurt a.M.', 'Frankfurt am Main'],
  ['Frankfurt/Oder', 'Frankfurt (Oder)'],
  ['Frankfurt a. d. Oder', 'Frankfurt (Oder)'],
  ['Freiburg i. Br.', 'Freiburg im Breisgau'],
  ['St. Peter-Ording', 'Sankt Peter-Ording'],
  ['Leipzig Hbf', 'Hauptbahnhof, Leipzig'],
])('expands the abbreviation in %j', (query, expectedName) => {
  expect(findBestName(query)).toBe(expectedName);
});

test.each(['Marburg/Lahn', 'Marburg an der Lahn'])(
  'ignores the unofficial qualifier in %j',
  (query) => {
    expect(findBestName(query)).toBe('Marburg');
  },
);

test.each([
  ['Kreuzberg', 'Kreuzberg, Berlin'],
  ['Berlin-Mitte', 'Mitte, Berlin'],
  ['prenzlauerberg', 'Prenzlauer Berg, Berlin'],
  ['Ehrenfeld Bochum', 'Ehrenfeld, Bochum'],
  ['Schwabing', 'Schwabing, München'],
])('finds the district %j', (query, expectedName) => {
  expect(findBestName(query)).toBe(expectedName);
});

test.each(['Leipzg', 'Leipziig', 'Lepizig', 'Keipzig'])('corrects one letter in %j', (query) => {
  expect(findBestName(query)).toBe('Leipzig');
});

test('completes the beginning of a name', () => {
  expect(findBestName('Düss')).toBe('Düsseldorf');
});

test('does not pad a city with its own districts', () => {
  expect(findPlaces('Leipzig')).toHaveLength(1);
});

test('offers namesakes by size, with their state', () => {
  expect(findPlaces('Frankfurt').slice(0, 2)).toMatchObject([
    { label: 'Frankfurt am Main, Hessen' },
    { label: 'Frankfurt (Oder), Brandenburg' },
  ]);
});

test('narrows namesakes by a typed state', () => {
  expect(findBestName('Halle, NRW')).toBe('Halle (Westf.)');
});

test.each([
  '04109',
  'D-04109',
  '04109 Leipzig',
  'Hainstraße 9, 04109 Leipzig',
  'Berliner Str. 5a 04109',
])('resolves %j through its postcode', (query) =>
  expect(findBestName(query)).toBe('04109 Leipzig'),
);

test('offers both readings if the postcode contradicts the city', () => {
  expect(findPlaces('10115 Leipzig').map(({ name }) => name)).toEqual(['10115 Berlin', 'Leipzig']);
});

test.each([
  'Berliner Straße, Leipzig',
  'Dresdner Str. 12 Leipzig',
  'Leipzig, Münchner Straße 3',
  'Leipzig Rosa-Luxemburg-Straße',
  'Brühl Leipzig',
  'Hainstraße 9, 00000 Leipzig',
])('resolves %j through its city', (query) => expect(findBestName(query)).toBe('Leipzig'));

test.each([
  'Berliner Straße',
  'Leipziger Str. 5',
  'Bremer Platz',
  'Frankfurter Allee',
  'Potsdam Platz',
  'Am Hof',
  'Unter den Linden',
])('does not take the street %j for the place in its name', (query) =>
  expect(findPlaces(query)).toEqual([]),
);

test.each([
  '',
  ' , ',
  'x',
  '99999',
  'asdfgh',
  'Paris',
  'Wien',
  'Zürich',
  'constructor',
  'Leipzig '.repeat(50),
])('makes no guess for %j', (query) => expect(findPlaces(query)).toEqual([]));

test('returns at most ten distinct places for any text', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
      const labels = findPlaces(query).map(({ label }) => label);
      expect(labels).toEqual([...new Set(labels)].slice(0, 10));
    }),
    { seed: 1 },
  );
});
