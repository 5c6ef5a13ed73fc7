import { resolveCity } from '@/functions/src/places/resolveCity';

test.each([' muenchen ', 'Munich', '80331', 'Schwabing'])('resolves %j to München', (city) => {
  expect(resolveCity({ city }).cityId).toBe('muenchen-by');
});

test.each([
  ['Frankfurt a.M.', 'frankfurt-am-main-he'],
  ['Frankfurt (Oder)', 'frankfurt-oder-bb'],
])('tells %j from its namesake', (city, expectedId) => {
  expect(resolveCity({ city }).cityId).toBe(expectedId);
});

test('prefers a city that is far larger than its namesakes', () => {
  expect(resolveCity({ city: 'Münster' }).state).toBe('NW');
});

test('refuses a name that several comparable cities share', () => {
  expect(() => resolveCity({ city: 'Frankfurt' })).toThrow('city_ambiguous');
});

test('a chosen suggestion settles an ambiguous name', () => {
  expect(resolveCity({ city: 'Frankfurt', cityId: 'frankfurt-oder-bb' }).state).toBe('BB');
});

test('refuses an unknown city', () => {
  expect(() => resolveCity({ city: 'Atlantis' })).toThrow('city_unknown');
});
