import { formatAccountExport } from '@/lib/account/formatAccountExport';
import { buildOrder, buildPromotion, buildUser, DEFAULT_NOW } from '@/test/support/builders';

const exported = JSON.parse(
  formatAccountExport({
    exportedAt: DEFAULT_NOW,
    user: buildUser(),
    records: { orders: [buildOrder()], promotions: [{ ...buildPromotion() }] },
  }),
);

test('writes instants as ISO 8601', () => {
  expect(exported.exportedAt).toBe('2027-01-08T07:00:00.000Z');
  expect(exported.orders[0]).toMatchObject({
    pickupAt: '2027-01-08T07:15:00.000Z',
    statusTimes: { paid: '2027-01-08T07:01:00.000Z' },
  });
});

test('leaves amounts, nulls and calendar dates unchanged', () => {
  expect(exported.orders[0]).toMatchObject({ totalCents: 640, notCollectedAt: null });
  expect(exported.promotions[0].endsAt).toBe('2099-12-31');
});
