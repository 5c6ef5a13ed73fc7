import type { CallableInput } from '@/lib/api/callables';
import { setUpTestServer } from '@/test/support/testServer';

const server = setUpTestServer();

const LEIPZIG_CAFE = {
  street: 'Bohnenstraße 4',
  postcode: '04229',
  city: 'Leipzig',
  lat: 51.331,
  lng: 12.335,
};
const BERLIN_CAFE = {
  street: 'Bohnenstr. 90',
  postcode: '10178',
  city: 'Berlin',
  lat: 52.52,
  lng: 13.405,
};

async function searchPlaces(request: CallableInput<'searchPlaces'>) {
  return (await server.call(await server.createCustomer(), 'searchPlaces', request)).places;
}

test('locates a street at a partner café on it', async () => {
  await server.createCafe(LEIPZIG_CAFE);
  expect(await searchPlaces({ query: 'bohnenstr. 17' })).toMatchObject([
    { kind: 'street', name: 'Bohnenstraße, Leipzig', lat: 51.331, lng: 12.335 },
  ]);
});

test("lists the street in the user's city first", async () => {
  await server.createCafe(BERLIN_CAFE);
  await server.createCafe(LEIPZIG_CAFE);
  const places = await searchPlaces({ query: 'Bohnenstraße', near: { lat: 51.34, lng: 12.37 } });
  expect(places.map(({ city }) => city)).toEqual(['Leipzig', 'Berlin']);
});

test('falls back to the typed city if the street has a café only elsewhere', async () => {
  await server.createCafe(BERLIN_CAFE);
  expect(await searchPlaces({ query: 'Bohnenstraße, Leipzig' })).toMatchObject([
    { name: 'Leipzig' },
  ]);
});

test('falls back to the typed postcode if the street has a café only in another one', async () => {
  await server.createCafe(BERLIN_CAFE);
  expect(await searchPlaces({ query: 'Bohnenstraße 1, 13597 Berlin' })).toMatchObject([
    { name: '13597 Berlin' },
  ]);
});

test('does not reveal the street of a café that is not listed', async () => {
  await server.createCafe({ ...LEIPZIG_CAFE, suspended: true });
  expect(await searchPlaces({ query: 'Bohnenstraße' })).toEqual([]);
});

test('returns the city of a district in cities-only mode', async () => {
  expect(await searchPlaces({ query: 'Plagwitz', citiesOnly: true })).toMatchObject([
    { kind: 'city', cityId: 'leipzig-sn', state: 'SN' },
  ]);
});

test('refuses an overlong query', async () => {
  await expect(searchPlaces({ query: 'x'.repeat(161) })).rejects.toThrow('place_query_too_long');
});

test('refuses a position that is not on Earth', async () => {
  await expect(searchPlaces({ query: 'Leipzig', near: { lat: 91, lng: 0 } })).rejects.toThrow(
    'invalid_request',
  );
});

test('refuses a signed-out caller', async () => {
  await expect(server.call(null, 'searchPlaces', { query: 'Leipzig' })).rejects.toThrow(
    'unauthenticated',
  );
});
