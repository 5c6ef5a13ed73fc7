import { findPlaces } from '@/functions/src/places/findPlaces';
import { geocodeAddress } from '@/functions/src/places/geocodeAddress';
import { getDistanceMeters } from '@/lib/geo';

test('returns the official city name and the state', () => {
  expect(geocodeAddress({ postcode: '50667', city: 'koeln' })).toMatchObject({
    city: 'Köln',
    state: 'NW',
  });
});

test('places an address in its postcode, not at the centre of the city', () => {
  const spandau = { lat: 52.535, lng: 13.2 };
  expect(
    getDistanceMeters(geocodeAddress({ postcode: '13597', city: 'Berlin' }), spandau),
  ).toBeLessThan(2500);
});

test('places an address at its village if several villages share the postcode', () => {
  const [{ lat, lng }] = findPlaces('Kronprinzenkoog');
  expect(geocodeAddress({ postcode: '25709', city: 'Kronprinzenkoog' })).toMatchObject({
    lat,
    lng,
  });
});

test('accepts a district for its city', () => {
  expect(geocodeAddress({ postcode: '10997', city: 'Berlin-Kreuzberg' }).city).toBe('Berlin');
});

test('accepts a rural postcode with a village that the table lacks', () => {
  expect(geocodeAddress({ postcode: '85598', city: 'Hinterbohnbach' }).city).toBe('Vaterstetten');
});

test('refuses an unknown postcode', () => {
  expect(() => geocodeAddress({ postcode: '00000', city: 'Leipzig' })).toThrow('postcode_unknown');
});

test.each(['Hamburg', 'Hinterbohnbach'])("names the postcode's city if it is not %s", (city) => {
  expect(() => geocodeAddress({ postcode: '04109', city })).toThrow(
    /postcode_city_mismatch.*Leipzig/,
  );
});
