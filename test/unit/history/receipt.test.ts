import { createReceipt } from '@/lib/history/receipt';
import { renderReceiptHtml } from '@/lib/history/receiptHtml';
import { markRefunded } from '@/lib/orderStates';
import { i18n } from '@/locales/i18n';
import { buildCafe, buildOrder, buildOrderLines, DEFAULT_NOW } from '@/test/support/builders';
import { buildCollectedOrder, TEN_PERCENT_OFF } from '@/test/support/pastOrders';
import type { Order } from '@/types/order';

const ENGLISH = { t: i18n.getFixedT('en'), language: 'en' as const };

function getValuesByLabel(order: Order) {
  const rows = createReceipt(order, ENGLISH).sections.flat();
  return Object.fromEntries(rows.map(({ label, values }) => [label, values]));
}

test('lists the number, date, lines, discount and VAT by rate', () => {
  expect(getValuesByLabel(buildCollectedOrder({ promotion: TEN_PERCENT_OFF }))).toEqual({
    'No.': ['order-1'],
    Date: ['7 Jan 2027, 07:46'],
    '1 × Flat White': ['€4.30'],
    '1 × Croissant': ['€2.10'],
    Subtotal: ['€6.40'],
    Discount: ['−€0.64'],
    Total: ['€5.76'],
    'Paid with PayPal': ['€5.76'],
    'VAT rate': ['19%', '7%'],
    Net: ['€3.25', '€1.77'],
    VAT: ['€0.62', '€0.12'],
    Gross: ['€3.87', '€1.89'],
    'Discount share': ['€0.43', '€0.21'],
  });
});

test('credit is a means of payment and does not reduce the VAT base', () => {
  expect(getValuesByLabel(buildCollectedOrder({ creditCents: 500 }))).toMatchObject({
    'Paid with credit': ['€5.00'],
    'Paid with PayPal': ['€1.40'],
    Gross: ['€4.30', '€2.10'],
  });
});

test('separates returned credit from the refund that PayPal still owes', () => {
  const order = markRefunded(
    buildOrder({ creditCents: 500 }),
    { reason: 'sold_out', message: '' },
    DEFAULT_NOW,
  );
  expect(getValuesByLabel(order)).toMatchObject({
    Refunded: ['−€5.00'],
    'Refund on its way': ['−€1.40'],
  });
});

test("the HTML document escapes the café's texts", () => {
  const markup = '<b>Bohne & Co</b>';
  const options = [{ label: markup, priceDeltaCents: 0, isDefault: false }];
  const lines = [{ ...buildOrderLines()[0], nameSnapshot: markup, options }];
  const order = buildCollectedOrder({ lines }, buildCafe({ name: markup, street: markup }));
  const html = renderReceiptHtml(createReceipt(order, ENGLISH));
  expect(html).toContain('&lt;b&gt;Bohne &amp; Co&lt;/b&gt;');
  expect(html).not.toContain('<b>');
});
