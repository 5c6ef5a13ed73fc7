import { collectionPaths } from '@/lib/collectionPaths';
import { getDistanceMeters } from '@/lib/geo';
import { buildOrder } from '@/test/support/builders';
import type { TestCaller } from '@/test/support/testProject';
import { setUpTestServer } from '@/test/support/testServer';
import { ticketSchema } from '@/types/order';

const server = setUpTestServer();

const ENTRANCE = { lat: 51.3398, lng: 12.3776 };
const PROFILE = {
  name: 'Röstwerk',
  street: 'Grimmaische Straße 14',
  postcode: '04109',
  city: 'Leipzig',
  pin: null,
  prepMinutes: 10,
  slotCapacity: null,
  invitationCode: '',
};

function saveProfile(caller: TestCaller, overrides: object = {}) {
  return server.call(caller, 'saveCafeProfile', { ...PROFILE, ...overrides });
}

describe('creating a café', () => {
  test('links it to its operator under an id of its own', async () => {
    const operator = await server.createOperator();
    const { cafe } = await saveProfile(operator);
    expect(cafe.id).not.toBe(operator.id);
    expect(await server.readDocument(`users/${operator.id}`)).toMatchObject({ cafeId: cafe.id });
    expect(await server.readDocument(`cafes/${cafe.id}`)).toEqual({
      ...cafe,
      ownerId: operator.id,
    });
  });

  test('geocodes an address as people type it', async () => {
    const { cafe } = await saveProfile(await server.createOperator(), {
      postcode: ' D-80331',
      city: 'muenchen ',
    });
    expect(cafe).toMatchObject({ postcode: '80331', city: 'München', state: 'BY' });
    expect(getDistanceMeters(cafe, { lat: 48.1374, lng: 11.5755 })).toBeLessThan(1500);
  });

  test('stores the pin that the operator placed', async () => {
    const { cafe } = await saveProfile(await server.createOperator(), { pin: ENTRANCE });
    expect(cafe).toMatchObject(ENTRANCE);
  });

  test('creates one café for concurrent requests', async () => {
    const operator = await server.createOperator();
    await Promise.all([saveProfile(operator), saveProfile(operator)]);
    expect(await server.readCollection('cafes')).toHaveLength(1);
  });

  test('ignores fields that only the server writes', async () => {
    const overrides = { avgRating: 5, ratingCount: 99, ownerId: 'other' };
    const { cafe } = await saveProfile(await server.createOperator(), overrides);
    expect(cafe).toMatchObject({ avgRating: 0, ratingCount: 0, ownerId: 'operator-1' });
  });

  test('records the invitation code on its lead', async () => {
    const { referral } = await server.call(await server.createCustomer(), 'submitReferral', {
      cafeName: 'Röstwerk',
      city: 'Leipzig',
    });
    const { cafe } = await saveProfile(await server.createOperator(), {
      invitationCode: referral?.invitationCode,
    });
    expect(await server.readCollection('leads')).toMatchObject([{ invitedCafeIds: [cafe.id] }]);
  });

  test.each([
    [{ name: '  ' }, 'cafe_profile_name_missing'],
    [{ street: 'x'.repeat(81) }, 'cafe_text_too_long'],
    [{ postcode: '4109' }, 'postcode_invalid'],
    [{ postcode: '00000' }, 'postcode_unknown'],
    [{ city: 'Dresden' }, 'postcode_city_mismatch'],
    [{ pin: { lat: 52.52, lng: 13.4 } }, 'pin_too_far'],
    [{ prepMinutes: 0 }, 'invalid_request'],
    [{ invitationCode: 'AAAA-2222' }, 'invitation_unknown'],
  ])('refuses %j with %s and stores nothing', async (overrides, reason) => {
    await expect(saveProfile(await server.createOperator(), overrides)).rejects.toMatchObject({
      reason,
    });
    expect(await server.readCollection('cafes')).toEqual([]);
  });

  test('is forbidden for a customer', async () => {
    await expect(saveProfile(await server.createCustomer())).rejects.toMatchObject({
      reason: 'forbidden',
    });
  });
});

describe('updating a café', () => {
  async function createCafeWithPaidOrder() {
    const { cafe, operator } = await server.createCafe();
    await server.seed(collectionPaths.tickets(cafe.id), [ticketSchema.parse(buildOrder())]);
    return operator;
  }

  test('changes only the profile fields', async () => {
    const { cafe, operator } = await server.createCafe({ avgRating: 4.5, suspended: true });
    const changes = { name: 'Neuwerk', prepMinutes: 5, slotCapacity: 3 };
    await saveProfile(operator, { ...changes, pin: ENTRANCE });
    expect(await server.readDocument(`cafes/${cafe.id}`)).toEqual({ ...cafe, ...changes });
  });

  test('warns before a new address strands a paid order', async () => {
    await expect(
      saveProfile(await createCafeWithPaidOrder(), { street: 'Hainstraße 9' }),
    ).rejects.toMatchObject({
      reason: 'orders_at_old_address',
      params: { orderCount: 1 },
    });
  });

  test('saves the new address once the warning is confirmed', async () => {
    const { cafe } = await saveProfile(await createCafeWithPaidOrder(), {
      street: 'Hainstraße 9',
      confirmed: true,
    });
    expect(cafe.street).toBe('Hainstraße 9');
  });

  test('does not warn about a new name', async () => {
    const { cafe } = await saveProfile(await createCafeWithPaidOrder(), { name: 'Neuwerk' });
    expect(cafe.name).toBe('Neuwerk');
  });
});
