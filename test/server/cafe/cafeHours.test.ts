import { collectionPaths } from '@/lib/collectionPaths';
import { buildDailyHours, buildOrder } from '@/test/support/builders';
import { setUpTestServer } from '@/test/support/testServer';
import { type Order, ticketSchema } from '@/types/order';

const server = setUpTestServer();

beforeEach(() => server.createCafe());

function saveHours(overrides: object) {
  const schedule = {
    openingHours: buildDailyHours('07:00', '18:00'),
    hoursExceptions: [],
    holidayPolicy: 'as_usual',
  };
  return server.call({ id: 'operator-1' }, 'saveCafeHours', { ...schedule, ...overrides });
}

/** The order's pickup is today at 08:15. */
function seedTicket(overrides: Partial<Order> = {}) {
  return server.seed(collectionPaths.tickets('cafe-1'), [
    ticketSchema.parse(buildOrder(overrides)),
  ]);
}

test('stores normalized and sorted windows', async () => {
  await saveHours({
    openingHours: [
      { weekday: 5, opens: '18', closes: '2' },
      { weekday: 5, opens: '07.30', closes: '12' },
    ],
  });
  expect((await server.readDocument('cafes/cafe-1')).openingHours).toEqual([
    { weekday: 5, opens: '07:30', closes: '12:00' },
    { weekday: 5, opens: '18:00', closes: '02:00' },
  ]);
});

test('drops exceptions before yesterday', async () => {
  const dates = ['2027-01-09', '2027-01-06', '2027-01-07'];
  const { cafe } = await saveHours({
    hoursExceptions: dates.map((date) => ({ date, windows: [] })),
  });
  expect(cafe.hoursExceptions.map(({ date }) => date)).toEqual(['2027-01-07', '2027-01-09']);
});

test.each([
  [
    'hours_overlap',
    [...buildDailyHours('08:00', '13:00', [1]), ...buildDailyHours('12:00', '18:00', [1])],
  ],
  [
    'hours_overlap_overnight',
    [...buildDailyHours('18:00', '07:00', [7]), ...buildDailyHours('06:00', '12:00', [1])],
  ],
  ['time_invalid', buildDailyHours('24:00', '02:00')],
  ['invalid_request', buildDailyHours('08:00', '12:00', [8])],
])('refuses a week with %s', async (reason, openingHours) => {
  await expect(saveHours({ openingHours })).rejects.toMatchObject({ reason });
});

test.each([
  ['a later opening', { openingHours: buildDailyHours('09:00', '18:00') }],
  ['closing today', { hoursExceptions: [{ date: '2027-01-08', windows: [] }] }],
])('warns before %s strands a paid order', async (_change, overrides) => {
  await seedTicket();
  await expect(saveHours(overrides)).rejects.toMatchObject({
    reason: 'orders_outside_hours',
    params: { orderCount: 1 },
  });
});

test('saves the hours once the warning is confirmed', async () => {
  await seedTicket();
  const openingHours = buildDailyHours('09:00', '18:00');
  await saveHours({ openingHours, confirmed: true });
  expect(await server.readDocument('cafes/cafe-1')).toMatchObject({ openingHours });
});

test('does not warn about a collected order', async () => {
  await seedTicket({ status: 'collected' });
  await expect(saveHours({ openingHours: [] })).resolves.toMatchObject({
    cafe: { openingHours: [] },
  });
});

test('does not warn about an order within the new hours', async () => {
  await seedTicket();
  const openingHours = buildDailyHours('08:00', '09:00');
  await expect(saveHours({ openingHours })).resolves.toMatchObject({ cafe: { openingHours } });
});
