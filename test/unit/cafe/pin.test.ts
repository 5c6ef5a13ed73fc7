import { resolvePin } from '@/lib/cafe/pin';
import { createProfileValues } from '@/lib/cafe/profileForm';
import { buildCafe } from '@/test/support/builders';

const cafe = buildCafe();
const values = createProfileValues(cafe, '');

test('the saved pin is kept while the postcode and city are the same', () => {
  expect(resolvePin(cafe, { ...values, city: ' leipzig' })).toEqual(values.pin);
});

test('the saved pin is dropped when the postcode changes', () => {
  expect(resolvePin(cafe, { ...values, postcode: '04275' })).toBeNull();
});

test('a newly placed pin is kept when the postcode changes', () => {
  const pin = { lat: 51.3231, lng: 12.3733 };
  expect(resolvePin(cafe, { ...values, postcode: '04275', pin })).toEqual(pin);
});
