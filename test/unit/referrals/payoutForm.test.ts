import { createPayoutFormSchema } from '@/lib/referrals/formSchemas';

function parseAmount(text: string) {
  return createPayoutFormSchema(1430).safeParse({
    amountCents: text,
    receiverEmail: 'mia@example.org',
  });
}

test.each([
  ['12,50', 1250],
  ['12.5', 1250],
  [' € 10 ', 1000],
  ['10,-', 1000],
  ['14,30 €', 1430],
])('reads "%s" as %i cents', (text, expectedCents) => {
  expect(parseAmount(text).data?.amountCents).toBe(expectedCents);
});

test.each([
  ['', 'euro_amount_invalid'],
  ['ten', 'euro_amount_invalid'],
  ['9,99', 'payout_below_minimum'],
  ['14,31', 'payout_above_balance'],
])('refuses "%s" with %s', (text, reason) => {
  expect(parseAmount(text).error?.issues).toMatchObject([{ message: reason }]);
});
